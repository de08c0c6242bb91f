import { countGridColumns, type Unit } from "@novosel/domain";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";

export const FLOOR_LABEL_WIDTH = 42;
export const CELL_GAP = 6;

/** A cell fits this price, whose text is longer in Russian than in English. */
const SAMPLE_PRICE = 88_880_000;
const PRICE_CHARACTER_WIDTH = 7.5;

export function useGridMetrics(units: Unit[]) {
  const { formatShortPrice } = useFormatters();
  const { contentWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();

  const marginWidth = FLOOR_LABEL_WIDTH + spacing.gutter;
  const minColumnWidth =
    formatShortPrice(SAMPLE_PRICE).length * PRICE_CHARACTER_WIDTH * fontScale +
    spacing.md +
    CELL_GAP;
  const visibleColumnCount = Math.max(
    1,
    Math.floor((contentWidth - marginWidth) / minColumnWidth),
  );
  const columnCount = useMemo(
    () => countGridColumns(units, visibleColumnCount),
    [units, visibleColumnCount],
  );
  const columnWidth = Math.max(
    minColumnWidth,
    (contentWidth - marginWidth) / columnCount,
  );

  return {
    columnCount,
    cellWidth: columnWidth - CELL_GAP,
    gridWidth: marginWidth + columnCount * columnWidth,
  };
}
