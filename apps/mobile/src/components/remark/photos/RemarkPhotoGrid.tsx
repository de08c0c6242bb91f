import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import { usePhotoStatus, useWorkspace } from "../../../store/workspace";
import { commonStyles } from "../../ui";
import { ImageViewer } from "../../viewer/ImageViewer";
import { RemarkPhoto } from "../RemarkPhoto";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoTile } from "./PhotoTile";

interface RemarkPhotoGridProps {
  inspectionId: string;
  photoIds: readonly string[];
  /** Undefined when the remark is read-only. */
  onRemove?: (photoId: string) => void;
  /** Further tiles. */
  children?: ReactNode;
}

/** A remark's stored photos with their upload states. A tap opens the viewer, or retries a failed upload. */
export function RemarkPhotoGrid({
  inspectionId,
  photoIds,
  onRemove,
  children,
}: RemarkPhotoGridProps) {
  const { t } = useTranslation();
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <PhotoGrid hasLargeCells={onRemove === undefined}>
      {photoIds.map((photoId, index) => (
        <StoredPhotoTile
          key={photoId}
          inspectionId={inspectionId}
          photoId={photoId}
          position={index + 1}
          onOpen={() => setOpenedIndex(index)}
          onRemove={onRemove && (() => onRemove(photoId))}
        />
      ))}
      {children}
      <ImageViewer
        title={t("remark.photos.title")}
        images={photoIds}
        openedIndex={openedIndex}
        onClose={() => setOpenedIndex(null)}
        renderImage={(photoId, pictureProps) => (
          <RemarkPhoto
            {...pictureProps}
            inspectionId={inspectionId}
            photoId={photoId}
            label={t("remark.photos.label", {
              position: photoIds.indexOf(photoId) + 1,
            })}
            placeholderText={t("remark.photos.unavailable")}
          />
        )}
      />
    </PhotoGrid>
  );
}

interface StoredPhotoTileProps {
  inspectionId: string;
  photoId: string;
  position: number;
  onOpen: () => void;
  onRemove?: () => void;
}

function StoredPhotoTile({
  inspectionId,
  photoId,
  ...tileProps
}: StoredPhotoTileProps) {
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const { uploadState } = usePhotoStatus(inspectionId, photoId);
  return (
    <PhotoTile
      {...tileProps}
      state={uploadState}
      onRetry={() => void runEdit(workspace.retryPhoto(inspectionId, photoId))}
    >
      <RemarkPhoto
        inspectionId={inspectionId}
        photoId={photoId}
        style={commonStyles.fill}
      />
    </PhotoTile>
  );
}
