import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";

const COLUMN_COUNTS = {
  compact: { small: 3, large: 2 },
  phone: { small: 4, large: 2 },
  tablet: { small: 5, large: 3 },
};

const ColumnCountContext = createContext(1);

interface PhotoGridProps {
  hasLargeCells: boolean;
  children: ReactNode;
}

export function PhotoGrid({ hasLargeCells, children }: PhotoGridProps) {
  const { isTablet, isCompact } = useWindowLayout();
  const phoneSize = isCompact ? "compact" : "phone";
  const columnCounts = COLUMN_COUNTS[isTablet ? "tablet" : phoneSize];
  return (
    <ColumnCountContext value={columnCounts[hasLargeCells ? "large" : "small"]}>
      <View style={styles.grid}>{children}</View>
    </ColumnCountContext>
  );
}

export function PhotoCell({ children }: { children: ReactNode }) {
  const columnCount = use(ColumnCountContext);
  // Rounded down, because three times 33.33…% may exceed the row and wrap.
  const widthPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View style={[styles.cell, { width: `${widthPercent}%` }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
