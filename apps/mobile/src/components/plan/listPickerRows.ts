import { normalizeSearchText, type TemplateSection } from "@novosel/domain";

interface PickerRow {
  kind: "section" | "item";
  id: string;
  text: string;
}

/** Lists the items whose text or section title contains query, each section under its heading. */
export function listPickerRows(
  sections: readonly TemplateSection[],
  query: string,
): PickerRow[] {
  const normalizedQuery = normalizeSearchText(query);
  return sections.flatMap((section) => {
    const itemRows = section.items
      .filter(({ text }) =>
        normalizeSearchText(`${section.title} ${text}`).includes(
          normalizedQuery,
        ),
      )
      .map(({ id, text }): PickerRow => ({ kind: "item", id, text }));
    if (itemRows.length === 0) return [];
    return [
      { kind: "section", id: section.id, text: section.title },
      ...itemRows,
    ];
  });
}
