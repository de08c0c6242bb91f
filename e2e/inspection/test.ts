import { test as remarkTest } from "../remark/test.ts";
import { InspectionDriver } from "./inspectionDriver.ts";

export { expect } from "../support/test.ts";

/** Units of the demo inspector, by the number on the door. */
export const UNIT_NUMBERS = {
  inProgress: "214",
  notStarted: "37",
  readyToComplete: "5",
  completed: "208",
};

/** The first two items of the apartment checklist. */
export const GLASS_ITEM = "Glass has no scratches or chips";
export const SASHES_ITEM = "Sashes open and close smoothly";

export const test = remarkTest.extend<{ inspector: InspectionDriver }>({
  inspector: ({ page, t }, use) => use(new InspectionDriver(page, t)),
});
