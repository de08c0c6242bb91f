import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";

export function PhotoGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

export function PhotoCell({ children }: { children: ReactNode }) {
  const columnCount = useWindowLayout().isCompact ? 3 : 4;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
