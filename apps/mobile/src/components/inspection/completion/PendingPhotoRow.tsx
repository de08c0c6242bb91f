import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { PhotoView } from "../../../offline/view/types";
import { usePhotoStatus, useRemarkView } from "../../../store/workspace";
import { colors, radii, sizes, spacing } from "../../../theme";
import { RemarkPhoto } from "../../remark/RemarkPhoto";
import { commonStyles, IconButton, Text } from "../../ui";
import { formatPhotoTitle } from "../syncQueue/queueEntryTitle";

interface PendingPhotoRowProps {
  inspectionId: string;
  photo: PhotoView;
  onRetry: () => void;
  onRemove: () => void;
}

export function PendingPhotoRow({
  inspectionId,
  photo,
  onRetry,
  onRemove,
}: PendingPhotoRowProps) {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const { isCompact } = useWindowLayout();
  const { uploadState, errorCode } = usePhotoStatus(inspectionId, photo.id);
  const remark = useRemarkView(inspectionId, photo.remarkId);
  const title = formatPhotoTitle(remark?.sequenceNumber ?? null, t);

  function formatStatus(): string {
    if (!photo.isLocal) return t("inspection.completion.photoOnOtherPhone");
    if (uploadState === "failed") return formatErrorCode(errorCode);
    return t(
      uploadState === "uploading"
        ? "syncQueue.status.uploading"
        : "syncQueue.status.waiting",
    );
  }

  return (
    <View style={styles.row}>
      <RemarkPhoto
        inspectionId={inspectionId}
        photoId={photo.id}
        style={[styles.photo, isCompact && styles.compactPhoto]}
      />
      <View style={styles.texts}>
        <Text variant="metadata" weight="semibold">
          {title}
        </Text>
        <Text
          variant="caption"
          color={uploadState === "failed" ? "error" : "textSecondary"}
        >
          {formatStatus()}
        </Text>
      </View>
      {photo.isLocal && (
        <IconButton
          icon="refresh"
          iconSize={22}
          label={`${t("common.retry")}: ${title}`}
          onPress={onRetry}
        />
      )}
      {(photo.isLocal || remark?.isEditable) && (
        <IconButton
          icon="trash-outline"
          iconSize={22}
          color="error"
          label={`${t("inspection.completion.removePhoto")}: ${title}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs + 2,
    paddingRight: 0,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  photo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  compactPhoto: { width: 36, height: 36 },
  texts: { ...commonStyles.fill, paddingLeft: spacing.sm },
});
