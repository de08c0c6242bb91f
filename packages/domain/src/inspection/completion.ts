import type { ItemResult, TemplateSection } from "../contract/inspection.ts";

export interface CompletionInput {
  sections: readonly TemplateSection[];
  itemResults: readonly ItemResult[];
  /** Remarks that are not deleted. */
  remarks: readonly { itemId: string }[];
  pendingPhotoCount: number;
}

export interface CompletionBlockers {
  uncheckedItemIds: string[];
  defectItemIdsWithoutRemark: string[];
  pendingPhotoCount: number;
}

/** Item ids are returned in checklist order. */
export function findCompletionBlockers(
  input: CompletionInput,
): CompletionBlockers {
  const stateByItemId = new Map(
    input.itemResults.map(({ itemId, state }) => [itemId, state]),
  );
  const itemIdsWithRemark = new Set(
    input.remarks.map((remark) => remark.itemId),
  );
  const itemIds = input.sections.flatMap((section) =>
    section.items.map((item) => item.id),
  );

  return {
    uncheckedItemIds: itemIds.filter(
      (id) => (stateByItemId.get(id) ?? "unchecked") === "unchecked",
    ),
    defectItemIdsWithoutRemark: itemIds.filter(
      (id) => stateByItemId.get(id) === "defect" && !itemIdsWithRemark.has(id),
    ),
    pendingPhotoCount: input.pendingPhotoCount,
  };
}

/** Returns the error code of the first blocker, or null when the inspection can be completed. */
export function getCompletionErrorCode(blockers: CompletionBlockers) {
  if (blockers.uncheckedItemIds.length > 0) return "unchecked_items";
  if (blockers.defectItemIdsWithoutRemark.length > 0)
    return "defect_without_remark";
  if (blockers.pendingPhotoCount > 0) return "photos_pending";
  return null;
}
