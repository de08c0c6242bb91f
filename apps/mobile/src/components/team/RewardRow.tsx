import type { StaffReward } from "@novosel/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { joinDetails, NO_VALUE } from "../../i18n/formatters";
import { spacing } from "../../theme";
import { commonStyles, ProgressBar, Text, Touchable } from "../ui";

interface RewardRowProps {
  row: StaffReward;
  /** The team's highest reward, which fills the bar. */
  maxReward: number;
}

export const RewardRow = memo(function RewardRow({
  row,
  maxReward,
}: RewardRowProps) {
  const { staff, month, completedCount, remarkCount, reward } = row;
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const { isCompact } = useWindowLayout();
  const columns = useColumnStyles();

  const details = [
    t(`common.role.${staff.role}`),
    t("inspection.remarkCount", { count: remarkCount }),
  ];
  // Voice control needs the visible text in the label unbroken, so the bare count comes last.
  const label = joinDetails(
    staff.name,
    ...details,
    !staff.active && t("team.deactivated"),
    reward !== null && formatPrice(reward),
    t("team.completedCountLabel", { completedCount }),
  );

  return (
    <Touchable
      aria-label={label}
      style={[commonStyles.row, commonStyles.dividerBelow, styles.row]}
      onPress={() =>
        navigation.navigate("EmployeeDetail", { staffId: staff.id, month })
      }
    >
      {isCompact && (
        <Text weight="semibold" style={styles.fullWidthName}>
          {staff.name}
        </Text>
      )}
      <View style={commonStyles.fill}>
        {!isCompact && <Text weight="semibold">{staff.name}</Text>}
        <Text variant="metadata" color="textSecondary">
          {isCompact ? details.join("\n") : joinDetails(...details)}
        </Text>
        {!staff.active && (
          <Text variant="caption" weight="medium" color="warning">
            {t("team.deactivated")}
          </Text>
        )}
      </View>
      <View style={[commonStyles.row, styles.figures]}>
        <View style={[styles.reward, columns.reward]}>
          <Text
            variant="control"
            weight="bold"
            color={reward ? "navy" : "textSecondary"}
            align="right"
          >
            {reward === null ? NO_VALUE : formatPrice(reward)}
          </Text>
          {reward !== null && maxReward > 0 && (
            <ProgressBar
              trackColor="tintStrong"
              segments={[{ fraction: reward / maxReward, color: "accent" }]}
            />
          )}
        </View>
        <Text
          variant="control"
          weight="semibold"
          align="center"
          style={columns.completed}
        >
          {formatNumber(completedCount)}
        </Text>
      </View>
    </Touchable>
  );
});

/** Hidden from screen readers, because each row's label names its figures. */
export function RewardTableHeader() {
  const { t } = useTranslation();
  const columns = useColumnStyles();
  const textProps = {
    variant: "caption",
    color: "textSecondary",
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <View
      aria-hidden
      style={[commonStyles.row, commonStyles.dividerBelow, styles.header]}
    >
      <Text {...textProps} style={commonStyles.fill}>
        {t("team.nameAndRole")}
      </Text>
      <Text {...textProps} align="center" style={columns.completed}>
        {t("team.completed")}
      </Text>
      <Text {...textProps} align="right" style={columns.reward}>
        {t("team.reward")}
      </Text>
    </View>
  );
}

/** The reward column grows with a long amount rather than cutting it. */
function useColumnStyles() {
  const { isCompact } = useWindowLayout();
  return isCompact ? compactColumns : regularColumns;
}

const regularColumns = StyleSheet.create({
  completed: { width: 68 },
  reward: { minWidth: 88 },
});
const compactColumns = StyleSheet.create({
  completed: { width: 64 },
  reward: { minWidth: 76 },
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs + 2 },
  row: {
    minHeight: 56,
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
    paddingVertical: spacing.sm,
  },
  fullWidthName: { width: "100%" },
  figures: { flexDirection: "row-reverse" },
  reward: { gap: spacing.xs },
});
