import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../i18n/formatters";
import { useRemarkView } from "../../store/workspace";
import { spacing } from "../../theme";
import { Icon, StatusLabel, Text, Touchable } from "../ui";
import { getRemarkStatus } from "./remarkStatus";
import { RemarkThumbnail } from "./RemarkThumbnail";
import { SeverityPill } from "./SeverityPill";
import { useRemarkNavigation } from "./useRemarkNavigation";

interface RemarkRowProps {
  inspectionId: string;
  remarkId: string;
}

export const RemarkRow = memo(function RemarkRow({
  inspectionId,
  remarkId,
}: RemarkRowProps) {
  const { t } = useTranslation();
  const remark = useRemarkView(inspectionId, remarkId);
  const { openRemark } = useRemarkNavigation(inspectionId);
  if (!remark) return null;

  const { sequenceNumber: number, text, severity, photos } = remark;
  const title = t("remark.title", { number });
  const details = joinDetails(
    remark.planX === null
      ? t("remark.number", { number })
      : t("remark.pin.number", { number }),
    photos.length > 0 && t("remark.photos.count", { count: photos.length }),
  );
  const status = getRemarkStatus(remark, t);

  return (
    <Touchable
      aria-label={`${title}: ${joinDetails(text, t(`common.severity.${severity}`), details, status?.label)}`}
      style={styles.row}
      onPress={() => openRemark(remarkId)}
    >
      <RemarkThumbnail inspectionId={inspectionId} photoId={photos[0]?.id} />
      <View style={styles.content}>
        <Text weight="medium" numberOfLines={2}>
          {text}
        </Text>
        <View style={styles.details}>
          <SeverityPill severity={severity} />
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
        {status && <StatusLabel {...status} />}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
