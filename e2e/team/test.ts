import { test as remarkTest } from "../remark/test.ts";
import { TeamDriver } from "./teamDriver.ts";

export { expect } from "../support/test.ts";

export const test = remarkTest.extend<{ team: TeamDriver }>({
  team: ({ page, app, t }, use) => use(new TeamDriver(page, app, t)),
});
