import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { joinDetails } from "../../i18n/formatters";
import type { DraftView } from "../../offline/view/types";
import { useItemView } from "../../store/workspace";
import { spacing } from "../../theme";
import { RemarkThumbnail } from "../remark/RemarkThumbnail";
import { SeverityPill } from "../remark/SeverityPill";
import { Button, commonStyles, Text } from "../ui";

export type PinnedRemark = Pick<
  DraftView,
  | "itemId"
  | "text"
  | "severity"
  | "sequenceNumber"
  | "photoIds"
  | "planX"
  | "planY"
>;

interface PinnedRemarkCardProps {
  inspectionId: string;
  remark: PinnedRemark;
  onDone: () => void;
}

/** The remark whose pin is being placed or shown. */
export function PinnedRemarkCard({
  inspectionId,
  remark,
  onDone,
}: PinnedRemarkCardProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const item = useItemView(inspectionId, remark.itemId);
  const { text, severity, sequenceNumber, photoIds } = remark;
  return (
    <View style={[commonStyles.card, styles.card]}>
      {!isCompact && (
        <RemarkThumbnail inspectionId={inspectionId} photoId={photoIds[0]} />
      )}
      <View style={styles.content}>
        <View style={commonStyles.row}>
          <SeverityPill severity={severity} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={commonStyles.shrink}
          >
            {joinDetails(
              t("remark.pin.number", { number: sequenceNumber }),
              !isCompact &&
                photoIds.length > 0 &&
                t("remark.photos.count", { count: photoIds.length }),
            )}
          </Text>
        </View>
        <Text weight="semibold" numberOfLines={1}>
          {text.trim() || item?.text}
        </Text>
      </View>
      <Button label={t("remark.plan.done")} size="small" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderWidth: 0,
  },
  content: { flex: 1, gap: spacing.xs },
});
