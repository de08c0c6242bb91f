import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { HighlightedRow } from "../../../hooks/catalog/useComparisonRows";
import { joinDetails, NO_VALUE } from "../../../i18n/formatters";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Icon, Text } from "../../ui";
import { PinnedLabel } from "../HorizontalScrollArea";
import { columnStyles } from "./columnLayout";

interface ComparisonRowViewProps {
  row: HighlightedRow;
  /** The title of each column's unit, for screen readers. */
  unitTitles: string[];
  columnWidth: number;
}

export function ComparisonRowView({
  row,
  unitTitles,
  columnWidth,
}: ComparisonRowViewProps) {
  const { t } = useTranslation();

  function renderValue(value: string | null, index: number) {
    const isBest = row.bestIndexes?.includes(index) ?? false;
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={joinDetails(
          unitTitles[index],
          `${row.label}: ${value ?? NO_VALUE}`,
          isBest && t("catalog.compared.best"),
        )}
        style={{ width: columnWidth }}
      >
        <View style={[styles.value, isBest && styles.bestValue]}>
          <Text weight="semibold" color={isBest ? "success" : "text"}>
            {value ?? NO_VALUE}
          </Text>
          {isBest && (
            <View style={styles.bestCaption}>
              <Icon name="checkmark-circle" size={14} color="success" />
              <Text
                variant="caption"
                weight="medium"
                color="success"
                style={commonStyles.shrink}
              >
                {t("catalog.compared.best")}
              </Text>
            </View>
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={[commonStyles.dividerBelow, styles.row]}>
      <PinnedLabel style={styles.label}>
        <Text variant="caption" color="textSecondary">
          {row.label}
        </Text>
      </PinnedLabel>
      <View style={columnStyles.columns}>{row.values.map(renderValue)}</View>
    </View>
  );
}

const HIGHLIGHT_OUTSET = 6;

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.xs + 2,
  },
  label: { alignSelf: "flex-start" },
  // The highlight extends outwards, so that its text lines up with the rest of the column.
  value: {
    marginLeft: -HIGHLIGHT_OUTSET,
    paddingLeft: HIGHLIGHT_OUTSET,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  bestValue: { backgroundColor: colors.successTint },
  bestCaption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
