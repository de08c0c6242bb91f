import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useInspectionValue } from "../../../store/workspace";
import { spacing } from "../../../theme";
import { commonStyles, ProgressBar, Text } from "../../ui";
import { CheckedCount } from "../CheckedCount";

export function ChecklistProgress({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const progress = useInspectionValue(inspectionId, (view) => view.progress);
  if (!progress) return null;

  const { itemCount, checkedCount, okCount, defectCount } = progress;
  const divisor = Math.max(itemCount, 1);
  return (
    <View style={styles.progress}>
      <View style={[commonStyles.spacedRow, styles.counts]}>
        <CheckedCount checkedCount={checkedCount} itemCount={itemCount} />
        <View style={commonStyles.row}>
          {okCount > 0 && (
            <Text variant="metadata" weight="semibold" color="success">
              {t("inspection.checklist.okCount", { okCount })}
            </Text>
          )}
          {defectCount > 0 && (
            <Text variant="metadata" weight="semibold" color="error">
              {t("inspection.checklist.defectCount", { count: defectCount })}
            </Text>
          )}
        </View>
      </View>
      <ProgressBar
        height={8}
        segments={[
          { fraction: okCount / divisor, color: "successFill" },
          { fraction: defectCount / divisor, color: "errorFill" },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  counts: { flexWrap: "wrap", rowGap: 0 },
});
