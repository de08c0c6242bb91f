import type { InspectionSummary } from "@novosel/domain";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import type { Formatters } from "../../i18n/formatters";
import type { AssignedInspection } from "../../store/workspace";
import { spacing } from "../../theme";
import { commonStyles, ProgressBar, StatusLabel, Text } from "../ui";
import { CheckedCount, formatCheckedCount } from "./CheckedCount";

/** Room for the card's Download button, which lies over the footer. */
const DOWNLOAD_BUTTON_WIDTH = 124;

const OFFLINE_STATE_APPEARANCES = {
  ready: { icon: "checkmark-circle", color: "success" },
  downloading: { icon: "sync-outline", color: "textSecondary" },
} as const;

type FooterInspection = InspectionSummary &
  Partial<Pick<AssignedInspection, "offlineState">>;

/** The footer's texts in their visible order, for the card's accessible name. */
export function listFooterTexts(
  inspection: FooterInspection,
  t: TFunction,
  { formatDate }: Formatters,
): string[] {
  const {
    checkedItemCount: checkedCount,
    itemCount,
    remarkCount,
    completedAt,
    offlineState,
  } = inspection;
  if (completedAt !== null)
    return [
      formatDate(completedAt),
      t("inspection.remarkCount", { count: remarkCount }),
    ];

  const progress = formatCheckedCount(
    { checkedCount, itemCount, remarkCount },
    t,
  );
  return offlineState && offlineState !== "missing"
    ? [progress, t(`inspection.card.${offlineState}`)]
    : [progress];
}

export function InspectionCardFooter({
  inspection,
}: {
  inspection: FooterInspection;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const {
    checkedItemCount,
    itemCount,
    remarkCount,
    completedAt,
    offlineState,
  } = inspection;

  if (completedAt !== null) {
    return (
      <View style={styles.row}>
        <StatusLabel
          label={formatDate(completedAt)}
          icon="calendar-clear-outline"
          color="textSecondary"
        />
        <Text variant="metadata" weight="semibold">
          {t("inspection.remarkCount", { count: remarkCount })}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <ProgressBar
        segments={[
          {
            fraction: checkedItemCount / Math.max(itemCount, 1),
            color: "accent",
          },
        ]}
      />
      <View
        style={[styles.row, offlineState === "missing" && styles.besideButton]}
      >
        <CheckedCount
          checkedCount={checkedItemCount}
          itemCount={itemCount}
          remarkCount={remarkCount}
        />
        {offlineState && offlineState !== "missing" && (
          <StatusLabel
            label={t(`inspection.card.${offlineState}`)}
            {...OFFLINE_STATE_APPEARANCES[offlineState]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  row: { ...commonStyles.spacedRow, flexWrap: "wrap", rowGap: spacing.xs },
  besideButton: { paddingRight: DOWNLOAD_BUTTON_WIDTH },
});
