import type { ChecklistTemplate } from "@novosel/domain";
import type { Projection } from "./projection";
import type { ItemView, Progress, SyncOutcome } from "./types";

export function buildChecklistView(
  template: ChecklistTemplate,
  { statesByItemId, remarksById }: Projection,
  getItemOutcome: (itemId: string) => SyncOutcome,
) {
  const itemsById: Record<string, ItemView> = {};
  const sections = template.sections.map((section) => ({
    id: section.id,
    items: section.items.map((item): ItemView => ({
      ...item,
      sectionId: section.id,
      state: statesByItemId.get(item.id) ?? "unchecked",
      ...getItemOutcome(item.id),
      remarkIds: [],
    })),
  }));
  const items = sections.flatMap((section) => section.items);
  for (const item of items) itemsById[item.id] = item;
  for (const remark of remarksById.values())
    itemsById[remark.itemId]?.remarkIds.push(remark.id);

  return {
    itemsById,
    progress: countProgress(items),
    sectionProgressById: Object.fromEntries(
      sections.map((section) => [section.id, countProgress(section.items)]),
    ),
  };
}

function countProgress(items: ItemView[]): Progress {
  const okCount = items.filter((item) => item.state === "ok").length;
  const defectCount = items.filter((item) => item.state === "defect").length;
  return {
    itemCount: items.length,
    checkedCount: okCount + defectCount,
    okCount,
    defectCount,
    remarkCount: items.reduce((sum, item) => sum + item.remarkIds.length, 0),
  };
}
