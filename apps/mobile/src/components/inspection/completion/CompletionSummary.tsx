import { SEVERITIES } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import type { InspectionView } from "../../../offline/view/types";
import { severityColors, spacing } from "../../../theme";
import { Pill, StatTiles } from "../../ui";

const DESCENDING_SEVERITIES = [...SEVERITIES].reverse();

export function CompletionSummary({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { okCount, defectCount, remarkCount } = view.progress;
  const severityCounts = DESCENDING_SEVERITIES.map((severity) => ({
    severity,
    count: view.remarks.filter((remark) => remark.severity === severity).length,
  })).filter(({ count }) => count > 0);

  return (
    <View style={styles.summary}>
      <StatTiles
        tiles={[
          {
            label: t("inspection.completion.itemsOk", { count: okCount }),
            value: formatNumber(okCount),
          },
          {
            label: t("inspection.completion.defects", { count: defectCount }),
            value: formatNumber(defectCount),
          },
          {
            label: t("inspection.completion.remarks", { count: remarkCount }),
            value: formatNumber(remarkCount),
          },
        ]}
      />
      {remarkCount > 0 && (
        <View style={styles.severities}>
          {severityCounts.map(({ severity, count }) => (
            <Pill
              key={severity}
              label={t(`inspection.completion.severityCount.${severity}`, {
                count,
              })}
              tone={severityColors[severity].tone}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  severities: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
