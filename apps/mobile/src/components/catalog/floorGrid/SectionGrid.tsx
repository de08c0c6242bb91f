import { buildFloorGrid, type FloorGridRow, type Unit } from "@novosel/domain";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { spacing } from "../../../theme";
import { NO_POSITION_ANCHORING } from "../gridLayout";
import { HorizontalScrollArea } from "../HorizontalScrollArea";
import { FloorRow } from "./FloorRow";
import { useGridMetrics } from "./gridMetrics";
import { UnitPreview } from "./UnitPreview";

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
  const pullToRefresh = usePullToRefresh(onRefresh);
  const rows = useMemo(
    () => buildFloorGrid(units, columnCount),
    [units, columnCount],
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUnit = units.find(({ id }) => id === selectedId);

  return (
    <>
      <HorizontalScrollArea contentWidth={gridWidth}>
        <FlashList
          testID="floor-grid"
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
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
          maintainVisibleContentPosition={NO_POSITION_ANCHORING}
          contentContainerStyle={styles.grid}
          {...pullToRefresh}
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
