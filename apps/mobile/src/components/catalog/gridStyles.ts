import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

/** A list of cells in one or more columns: the list and each cell supply half of the gutter. */
export const gridStyles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter / 2 },
  cell: { paddingHorizontal: spacing.gutter / 2 },
});
