import { test as baseTest } from "../support/test.ts";
import { PlanDriver } from "./planDriver.ts";
import { RemarkDriver } from "./remarkDriver.ts";

/** A defect in Apartment 214, which has five remarks. Numbers 3 and 4 belong to this item. */
export const SURFACES_ITEM = "Surfaces are free of cracks and stains";

export const test = baseTest.extend<{ editor: RemarkDriver; plan: PlanDriver }>(
  {
    editor: ({ page, t }, use) => use(new RemarkDriver(page, t)),
    plan: ({ page, t }, use) => use(new PlanDriver(page, t)),
  },
);

export { expect } from "../support/test.ts";
