import { mergeTests } from "@playwright/test";
import { test as catalogTest } from "../catalog/catalogDriver.ts";
import { test as remarkTest } from "../remark/test.ts";
import { TeamDriver } from "./teamDriver.ts";

export { expect } from "../support/test.ts";

export const test = mergeTests(catalogTest, remarkTest).extend<{
  team: TeamDriver;
}>({
  team: ({ page, t }, use) => use(new TeamDriver(page, t)),
});
