import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { commonStyles } from "../../ui";

interface EditorColumnsProps {
  textFields: ReactNode;
  mediaFields: ReactNode;
}

/** Side by side on a tablet, and one below the other on a phone. */
export function EditorColumns({ textFields, mediaFields }: EditorColumnsProps) {
  const { isTablet } = useWindowLayout();
  const columnStyle = [styles.column, isTablet && commonStyles.fill];
  return (
    <View style={[styles.columns, isTablet && styles.sideBySide]}>
      <View style={columnStyle}>{textFields}</View>
      <View style={columnStyle}>{mediaFields}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    rowGap: spacing.lg,
    columnGap: spacing.xxl,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  sideBySide: { flexDirection: "row" },
  column: { gap: spacing.lg },
});
