import { buildFloorGrid, type FloorGridRow, type Unit } from "@novosel/domain";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { NO_POSITION_ANCHORING } from "../gridLayout";
import { CELL_GAP, FLOOR_LABEL_WIDTH, FloorRow } from "./FloorRow";
import { UnitPreview } from "./UnitPreview";

/** A cell fits this price, whose text is longer in Russian than in English. */
const SAMPLE_PRICE = 88_880_000;
const PRICE_CHARACTER_WIDTH = 7.5;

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
  const { columnCount, cellWidth } = useCellLayout();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const rows = useMemo(
    () => buildFloorGrid(units, columnCount),
    [units, columnCount],
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUnit = units.find(({ id }) => id === selectedId);

  return (
    <>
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
              row.units.some(({ id }) => id === selectedId) ? selectedId : null
            }
            onSelect={setSelectedId}
          />
        )}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        contentContainerStyle={styles.grid}
        {...pullToRefresh}
      />
      {selectedUnit && <UnitPreview unit={selectedUnit} />}
    </>
  );
}

function useCellLayout() {
  const { formatShortPrice } = useFormatters();
  const { contentWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const minCellWidth =
    formatShortPrice(SAMPLE_PRICE).length * PRICE_CHARACTER_WIDTH * fontScale +
    spacing.md;
  const rowWidth = contentWidth - 2 * spacing.gutter - FLOOR_LABEL_WIDTH;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (minCellWidth + CELL_GAP)),
  );
  return { columnCount, cellWidth: rowWidth / columnCount - CELL_GAP };
}

function getRowKey({ floor, lineIndex }: FloorGridRow): string {
  return `${floor}/${lineIndex}`;
}

function getRowType({ units }: FloorGridRow): string {
  return units.length === 0 ? "empty" : "cells";
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
