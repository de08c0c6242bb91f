import { buildFloorGrid, type FloorGridRow, type Unit } from "@novosel/domain";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";
import { List } from "../../ui";
import { HorizontalScrollArea } from "../HorizontalScrollArea";
import { FloorRow } from "./FloorRow";
import { useGridMetrics } from "./gridMetrics";
import { UnitPreview } from "./UnitPreview";

/** About two floors beyond each edge. */
const DRAW_DISTANCE = 110;

interface SectionGridProps {
  units: Unit[];
  isFiltered: boolean;
  onRefresh: () => Promise<unknown>;
}

export function SectionGrid({
  units,
  isFiltered,
  onRefresh,
}: SectionGridProps) {
  const { columnCount, cellWidth, gridWidth } = useGridMetrics(units);
  const rows = useMemo(
    () => buildFloorGrid(units, columnCount),
    [units, columnCount],
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUnit = units.find(({ id }) => id === selectedId);

  return (
    <>
      <HorizontalScrollArea contentWidth={gridWidth}>
        <List
          testID="floor-grid"
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          drawDistance={DRAW_DISTANCE}
          renderItem={({ item: row }) => (
            <FloorRow
              row={row}
              cellWidth={cellWidth}
              isFiltered={isFiltered}
              selectedId={
                row.units.some(({ id }) => id === selectedId)
                  ? selectedId
                  : null
              }
              onSelect={setSelectedId}
            />
          )}
          contentContainerStyle={styles.grid}
          onRefresh={onRefresh}
        />
      </HorizontalScrollArea>
      {selectedUnit && <UnitPreview unit={selectedUnit} />}
    </>
  );
}

function getRowKey({ floor, lineIndex }: FloorGridRow): string {
  return `${floor}/${lineIndex}`;
}

function getRowType({ units }: FloorGridRow): string {
  return units.length === 0 ? "empty" : "cells";
}

const styles = StyleSheet.create({
  grid: { paddingRight: spacing.gutter, paddingVertical: spacing.xs },
});
