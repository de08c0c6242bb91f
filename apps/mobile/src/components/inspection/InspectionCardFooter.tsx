import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import type { AssignedInspection } from "../../store/workspace";
import { spacing } from "../../theme";
import { commonStyles, ProgressBar, Text } from "../ui";
import { CheckedCount } from "./CheckedCount";
import { StatusLabel } from "./StatusLabel";
import type { InspectionSummary } from "@novosel/domain";

/** Room for the card's Download button, which lies over the footer. */
const DOWNLOAD_BUTTON_WIDTH = 124;

interface InspectionCardFooterProps {
  inspection: InspectionSummary;
  offlineState?: AssignedInspection["offlineState"];
}

export function InspectionCardFooter({
  inspection,
  offlineState,
}: InspectionCardFooterProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { checkedItemCount, itemCount, remarkCount, completedAt } = inspection;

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
          isEmphasized
        />
        {offlineState === "ready" && (
          <StatusLabel
            label={t("inspection.card.ready")}
            icon="checkmark-circle"
            color="success"
          />
        )}
        {offlineState === "downloading" && (
          <StatusLabel
            label={t("inspection.card.downloading")}
            icon="sync-outline"
            color="textSecondary"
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
