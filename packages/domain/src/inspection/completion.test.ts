import { expect, it } from "vitest";
import {
  type CompletionInput,
  findCompletionBlockers,
  getCompletionErrorCode,
} from "./completion.ts";

function findBlockers(overrides: Partial<CompletionInput>) {
  const items = ["walls", "windows"].map((id) => ({ id, text: id }));
  return findCompletionBlockers({
    sections: [{ id: "room", title: "Room", items }],
    itemResults: [
      { itemId: "walls", state: "defect" },
      { itemId: "windows", state: "ok" },
    ],
    remarks: [{ itemId: "walls" }],
    pendingPhotoCount: 0,
    ...overrides,
  });
}

it("allows completion when every item is marked and every defect has a remark", () => {
  expect(getCompletionErrorCode(findBlockers({}))).toBeNull();
});

it("lists unchecked items and items without a result in checklist order", () => {
  const blockers = findBlockers({
    itemResults: [{ itemId: "windows", state: "unchecked" }],
  });

  expect(blockers.uncheckedItemIds).toEqual(["walls", "windows"]);
});

it("does not count another item's remark for a defect", () => {
  const blockers = findBlockers({ remarks: [{ itemId: "windows" }] });

  expect(blockers.defectItemIdsWithoutRemark).toEqual(["walls"]);
});

it.each([
  ["unchecked_items", { itemResults: [], pendingPhotoCount: 1 }],
  ["defect_without_remark", { remarks: [], pendingPhotoCount: 1 }],
  ["photos_pending", { pendingPhotoCount: 1 }],
])("reports %s when it is the first blocker", (code, overrides) => {
  expect(getCompletionErrorCode(findBlockers(overrides))).toBe(code);
});
