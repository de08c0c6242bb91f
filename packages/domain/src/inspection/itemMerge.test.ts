import { expect, it } from "vitest";
import { mergeItemState } from "./itemMerge.ts";

const phoneFlag = { staffId: "inspector", deviceId: "phone", revision: 5 };
const fromPhone = { ...phoneFlag, revision: 6, baseRevision: 1 };
const fromTablet = { ...fromPhone, deviceId: "tablet" };

it("lets a device correct its own defect", () => {
  expect(mergeItemState([phoneFlag], { ...fromPhone, state: "ok" })).toEqual({
    state: "ok",
    defectFlags: [],
  });
});

it.each(["ok", "unchecked"] as const)(
  "keeps a defect that the sender of %s had not seen",
  (state) => {
    expect(mergeItemState([phoneFlag], { ...fromTablet, state }).state).toBe(
      "defect",
    );
  },
);

it("clears a defect that the sender had seen", () => {
  const change = { ...fromTablet, state: "ok", baseRevision: 5 } as const;

  expect(mergeItemState([phoneFlag], change).state).toBe("ok");
});

it("treats another staff member on the same device as another sender", () => {
  const change = { ...fromPhone, staffId: "head", state: "ok" } as const;

  expect(mergeItemState([phoneFlag], change).state).toBe("defect");
});

it("keeps one flag per sender", () => {
  const merged = mergeItemState([phoneFlag], { ...fromPhone, state: "defect" });

  expect(merged.defectFlags).toEqual([{ ...phoneFlag, revision: 6 }]);
});

it("withdraws the sender's flag even when another flag keeps the defect", () => {
  const tabletFlag = { ...phoneFlag, deviceId: "tablet" };

  const merged = mergeItemState([phoneFlag, tabletFlag], {
    ...fromPhone,
    state: "ok",
  });

  expect(merged).toEqual({ state: "defect", defectFlags: [tabletFlag] });
});
