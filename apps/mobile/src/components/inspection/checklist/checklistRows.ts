import type { TemplateSection } from "@novosel/domain";
import type { InspectionView, ItemView } from "../../../offline/view/types";

export type ChecklistRow =
  | { kind: "section"; key: string; section: TemplateSection }
  | { kind: "item"; key: string; itemId: string };

export function buildChecklistRows(
  sections: readonly TemplateSection[],
  collapsedSectionIds: ReadonlySet<string>,
): ChecklistRow[] {
  return sections.flatMap((section): ChecklistRow[] => {
    const shownItems = collapsedSectionIds.has(section.id) ? [] : section.items;
    return [
      { kind: "section", key: `section/${section.id}`, section },
      ...shownItems.map(({ id }): ChecklistRow => ({
        kind: "item",
        key: `item/${id}`,
        itemId: id,
      })),
    ];
  });
}

/** Returns the items that block completion, in checklist order. */
export function listBlockingItems({
  template,
  itemsById,
  blockers,
}: InspectionView): ItemView[] {
  const blockingIds = new Set([
    ...blockers.uncheckedItemIds,
    ...blockers.defectItemIdsWithoutRemark,
  ]);
  return template.sections
    .flatMap((section) => section.items)
    .filter(({ id }) => blockingIds.has(id))
    .flatMap(({ id }) => itemsById[id] ?? []);
}

function hasFailure(item: ItemView, { remarksById }: InspectionView): boolean {
  const remarks = item.remarkIds.flatMap((id) => remarksById[id] ?? []);
  return (
    [item, ...remarks].some(({ syncState }) => syncState === "failed") ||
    remarks.some(({ photos }) =>
      photos.some(({ uploadState }) => uploadState === "failed"),
    )
  );
}

/** Finished sections start collapsed, so that the screen opens on the remaining work, if there is any. */
export function findInitiallyCollapsedSectionIds(
  view: InspectionView,
): Set<string> {
  const blockingItems = listBlockingItems(view);
  if (!view.isEditable || blockingItems.length === 0) return new Set();

  const failedItems = Object.values(view.itemsById).filter((item) =>
    hasFailure(item, view),
  );
  const expandedIds = new Set(
    [...blockingItems, ...failedItems].map(({ sectionId }) => sectionId),
  );
  return new Set(
    view.template.sections
      .map(({ id }) => id)
      .filter((id) => !expandedIds.has(id)),
  );
}
