import type { RewardSummary } from "@novosel/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { NO_VALUE } from "../../i18n/formatters";
import { colors, radii, spacing } from "../../theme";
import { Text } from "../ui";

interface RewardCardProps {
  header: ReactNode;
  rewardLabel: string;
  /** Undefined while the month is not loaded. */
  summary: RewardSummary | undefined;
}

export function RewardCard({ header, rewardLabel, summary }: RewardCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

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
        <View accessible style={styles.reward}>
          <Text variant="metadata" color="textInverseSecondary">
            {rewardLabel}
          </Text>
          <Text
            variant={summary?.reward === null ? "header" : "hero"}
            color="textInverse"
            style={summary?.reward === null && styles.missingRate}
          >
            {formatReward()}
          </Text>
        </View>
        <View style={styles.counts}>
          <Count label={t("team.completed")} value={summary?.completedCount} />
          <Count label={t("team.remarks")} value={summary?.remarkCount} />
        </View>
      </View>
    </View>
  );
}

function Count({ label, value }: { label: string; value: number | undefined }) {
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={styles.count}>
      <Text variant="metadata" color="textInverseSecondary">
        {label}
      </Text>
      <Text variant="price" color="textInverse" style={styles.countValue}>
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
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reward: { flexGrow: 1 },
  // Smaller figures keep the height and the baseline of the reward.
  missingRate: { paddingTop: 8, paddingBottom: 2 },
  countValue: { paddingTop: 7 },
  counts: { flexDirection: "row", gap: spacing.lg },
  count: { alignItems: "flex-end" },
});
