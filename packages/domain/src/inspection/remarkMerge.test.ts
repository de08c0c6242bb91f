import { expect, it } from "vitest";
import { capAtReceiptTime, shouldApplyRemarkEdit } from "./remarkMerge.ts";

const [earlier, noon, later] = ["11", "12", "13"].map(
  (hour) => new Date(`2026-05-04T${hour}:00:00Z`),
);
const stored = { revision: 5, deviceId: "phone", updatedAt: noon };
const staleEdit = { baseRevision: 4, deviceId: "tablet", updatedAt: earlier };

it("refuses a conflicting edit that is older", () => {
  expect(shouldApplyRemarkEdit(stored, staleEdit)).toBe(false);
});

it.each([
  ["conflicts but is newer", { updatedAt: later }],
  ["is based on the stored remark", { baseRevision: 5 }],
  ["follows the same device's edit", { deviceId: "phone" }],
])("applies an edit that %s", (_title, overrides) => {
  expect(shouldApplyRemarkEdit(stored, { ...staleEdit, ...overrides })).toBe(
    true,
  );
});

it("caps a time from the future at the time of receipt", () => {
  expect(capAtReceiptTime(later, noon)).toBe(noon);
});

it("keeps a time from the past", () => {
  expect(capAtReceiptTime(earlier, noon)).toBe(earlier);
});
