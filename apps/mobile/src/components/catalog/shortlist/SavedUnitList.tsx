import { useMemo } from "react";
import type { ComplexById } from "../../../hooks/catalog/useComplexById";
import { useUndoableRemoval } from "../../../hooks/catalog/useUndoableRemoval";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { ShortlistEntry } from "../../../store/catalog/shortlist";
import { List } from "../../ui";
import { gridStyles } from "../gridStyles";
import { UnitRow } from "../UnitRow";

interface SavedUnitListProps {
  entries: ShortlistEntry[];
  complexById: ComplexById;
  onRefresh: () => Promise<unknown>;
}

export function SavedUnitList({
  entries,
  complexById,
  onRefresh,
}: SavedUnitListProps) {
  const { columnCount } = useWindowLayout();
  const removeEntries = useUndoableRemoval("saved");
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);

  return (
    <List
      data={newestFirst}
      keyExtractor={({ unit }) => unit.id}
      renderItem={({ item: entry }) => (
        <UnitRow
          unit={entry.unit}
          fetchedAt={entry.fetchedAt}
          complexName={complexById.get(entry.unit.complexId)?.name}
          savedPrice={entry.addedPrice}
          onUnsave={() => removeEntries([entry])}
        />
      )}
      numColumns={columnCount}
      contentContainerStyle={gridStyles.list}
      onRefresh={onRefresh}
    />
  );
}
