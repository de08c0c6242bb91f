import type { RewardSummary } from "@novosel/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { NO_VALUE } from "../../i18n/formatters";
import { colors, radii, spacing } from "../../theme";
import { commonStyles, Text } from "../ui";

interface RewardCardProps {
  header: ReactNode;
  rewardLabel: string;
  /** Undefined while the month is not loaded. */
  summary: RewardSummary | undefined;
}

export function RewardCard({ header, rewardLabel, summary }: RewardCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { isCompact } = useWindowLayout();
  const isRateMissing = summary?.reward === null;
  const missingRateVariant = isCompact ? "body" : "header";

  function formatReward(): string {
    if (summary === undefined) return NO_VALUE;
    return summary.reward === null
      ? t("team.rateNotSet")
      : formatPrice(summary.reward);
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>{header}</View>
      <View style={styles.figures}>
        <View accessible>
          <Text variant="metadata" color="textInverseSecondary">
            {rewardLabel}
          </Text>
          <Text
            variant={isRateMissing ? missingRateVariant : "hero"}
            weight="bold"
            color="textInverse"
            style={isRateMissing && styles.missingRate}
          >
            {formatReward()}
          </Text>
        </View>
        <View style={isCompact ? styles.stackedCounts : styles.counts}>
          <Count label={t("team.completed")} value={summary?.completedCount} />
          <Count label={t("team.remarks")} value={summary?.remarkCount} />
        </View>
      </View>
    </View>
  );
}

function Count({ label, value }: { label: string; value: number | undefined }) {
  const { formatNumber } = useFormatters();
  const { isCompact } = useWindowLayout();
  return (
    <View accessible style={isCompact ? commonStyles.spacedRow : styles.count}>
      <Text variant="metadata" color="textInverseSecondary">
        {label}
      </Text>
      <Text
        variant={isCompact ? "control" : "price"}
        weight="bold"
        color="textInverse"
        style={!isCompact && styles.countValue}
      >
        {value === undefined ? NO_VALUE : formatNumber(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.navy },
  header: {
    minHeight: 48,
    justifyContent: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.accent,
  },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Smaller figures keep the height and the baseline of the reward.
  missingRate: { paddingTop: 8, paddingBottom: 2 },
  countValue: { paddingTop: 7 },
  counts: { flexDirection: "row", gap: spacing.lg },
  stackedCounts: { justifyContent: "space-evenly" },
  count: { alignItems: "flex-end" },
});
