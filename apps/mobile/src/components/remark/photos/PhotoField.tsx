import { MAX_PHOTOS_PER_REMARK } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import type { DraftView } from "../../../offline/view/types";
import {
  commonStyles,
  ConfirmationSheet,
  FormField,
  Picture,
  Text,
  useConfirmation,
} from "../../ui";
import { AddPhotoTile } from "./AddPhotoTile";
import { CameraDeniedSheet } from "./CameraDeniedSheet";
import { PhotoTile } from "./PhotoTile";
import { RemarkPhotoGrid } from "./RemarkPhotoGrid";
import type { usePhotoImports } from "./usePhotoImports";
import { usePhotoPicker } from "./usePhotoPicker";

interface PhotoFieldProps {
  draft: DraftView;
  photoImports: ReturnType<typeof usePhotoImports>;
  persistDraft: () => Promise<boolean>;
  onRemove: (photoId: string) => void;
}

export function PhotoField({
  draft,
  photoImports,
  persistDraft,
  onRemove,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const { imports, importPhotos, retryImport, removeImport } = photoImports;
  const removalConfirmation = useConfirmation(onRemove);
  const photoCount = draft.photoIds.length + imports.length;
  const freeSlotCount = MAX_PHOTOS_PER_REMARK - photoCount;
  const picker = usePhotoPicker({
    freeSlotCount,
    persistDraft,
    onPick: (originalUris) => void importPhotos(originalUris),
  });

  return (
    <FormField
      label={t("remark.photos.title")}
      hint={`${photoCount}/${MAX_PHOTOS_PER_REMARK}`}
      error={picker.hasFailed ? t("remark.photos.pickerFailed") : null}
    >
      <RemarkPhotoGrid
        inspectionId={draft.inspectionId}
        photoIds={draft.photoIds}
        onRemove={removalConfirmation.requestConfirmation}
      >
        {imports.map(({ originalUri, state }, index) => (
          <PhotoTile
            key={originalUri}
            position={draft.photoIds.length + index + 1}
            state={state}
            onRetry={() => void retryImport(originalUri)}
            onRemove={() => removeImport(originalUri)}
          >
            {/* Originals are large, so only one that awaits the user's decision is decoded. */}
            {state === "notStored" && (
              <Picture uri={originalUri} style={commonStyles.fill} />
            )}
          </PhotoTile>
        ))}
        {freeSlotCount > 0 && (
          <>
            <AddPhotoTile
              label={t("remark.photos.takePhoto")}
              icon="camera-outline"
              onPress={picker.takePhoto}
            />
            <AddPhotoTile
              label={t("remark.photos.fromLibrary")}
              icon="images-outline"
              onPress={picker.pickFromLibrary}
            />
          </>
        )}
      </RemarkPhotoGrid>
      {freeSlotCount <= 0 && (
        <Text variant="metadata" color="textSecondary">
          {t("remark.photos.limitReached", { limit: MAX_PHOTOS_PER_REMARK })}
        </Text>
      )}
      <CameraDeniedSheet
        sheet={picker.deniedSheet}
        onOpenSettings={picker.openSettings}
        onPickFromLibrary={picker.pickFromLibrary}
      />
      <ConfirmationSheet
        {...removalConfirmation.sheetProps}
        isDestructive
        title={t("remark.photos.removal.title")}
        message={t("remark.photos.removal.message")}
        confirmLabel={t("remark.photos.removal.confirm")}
      />
    </FormField>
  );
}
