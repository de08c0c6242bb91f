import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  spacedRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  centered: { alignItems: "center", justifyContent: "center" },
  gutter: { paddingHorizontal: spacing.gutter },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  dividerBelow: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
