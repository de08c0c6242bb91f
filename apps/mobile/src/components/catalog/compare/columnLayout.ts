import { StyleSheet, useWindowDimensions } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";

const MIN_COLUMN_WIDTH = 114;
const COLUMN_GAP = spacing.sm;

/** The columns share the screen's width. Where that would be too narrow, the table scrolls sideways. */
export function useColumnLayout(columnCount: number) {
  const { contentWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const spacingWidth = 2 * spacing.gutter + (columnCount - 1) * COLUMN_GAP;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH * fontScale,
    (contentWidth - spacingWidth) / columnCount,
  );
  return { columnWidth, tableWidth: columnCount * columnWidth + spacingWidth };
}

export const columnStyles = StyleSheet.create({
  columns: { flexDirection: "row", gap: COLUMN_GAP },
});
