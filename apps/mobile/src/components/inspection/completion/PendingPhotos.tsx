import { useNavigation } from "@react-navigation/native";

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import type { InspectionView } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";
import { colors, radii, spacing } from "../../../theme";
import {
  commonStyles,
  ConfirmationSheet,
  Icon,
  ProgressBar,
  Text,
  TextButton,
  useConfirmation,
} from "../../ui";
import { PendingPhotoRow } from "./PendingPhotoRow";

/** The sync queue lists the rest. */
const MAX_LISTED_PHOTO_COUNT = 3;

export function PendingPhotos({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();

  const inspectionId = view.inspection.id;
  const { photoCount, pendingPhotoCount } = view.progress;
  const sentCount = photoCount - pendingPhotoCount;
  const photos = Object.values(view.photosById);
  const listedPhotos = [
    ...photos.filter(({ uploadState }) => uploadState === "failed"),
    ...photos.filter(({ uploadState }) => uploadState === "pending"),
  ].slice(0, MAX_LISTED_PHOTO_COUNT);
  const unlistedCount = pendingPhotoCount - listedPhotos.length;

  const removalConfirmation = useConfirmation((photoId: string) =>
    runEdit(workspace.removePhoto(inspectionId, photoId)),
  );

  return (
    <View style={styles.card}>
      <View style={commonStyles.row}>
        <Icon name="cloud-upload-outline" size={22} color="warning" />
        <Text
          role="heading"
          variant="control"
          weight="semibold"
          color="warning"
          style={commonStyles.fill}
        >
          {t("errors.photos_pending")}
        </Text>
      </View>
      <Text variant="metadata" color="warning">
        {t("inspection.completion.photoProgress", { sentCount, photoCount })}
      </Text>
      <ProgressBar
        segments={[{ fraction: sentCount / photoCount, color: "warning" }]}
        trackColor="surface"
      />
      {listedPhotos.map((photo) => (
        <PendingPhotoRow
          key={photo.id}
          inspectionId={inspectionId}
          photo={photo}
          onRetry={() => runEdit(workspace.retryPhoto(inspectionId, photo.id))}
          onRemove={() => removalConfirmation.requestConfirmation(photo.id)}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="metadata" color="warning">
          {t("inspection.completion.morePhotos", { count: unlistedCount })}
        </Text>
      )}
      <TextButton
        label={t("inspection.completion.openQueue")}
        icon="list-outline"
        color="warning"
        onPress={() => navigation.navigate("SyncQueue")}
        style={styles.queueButton}
      />
      <ConfirmationSheet
        {...removalConfirmation.sheetProps}
        title={t("inspection.completion.removePhotoTitle")}
        message={t("inspection.completion.removePhotoMessage")}
        confirmLabel={t("inspection.completion.removePhoto")}
        isDestructive
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  queueButton: { alignSelf: "flex-start", marginTop: -spacing.xs },
});
