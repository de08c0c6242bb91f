import type { ComponentProps } from "react";
import { usePhotoUri } from "../../store/workspace";
import { Picture } from "../ui";

interface RemarkPhotoProps extends Omit<
  ComponentProps<typeof Picture>,
  "uri" | "fallbackUri"
> {
  inspectionId: string;
  photoId: string;
}

/** A draft, local or remote photo. A remote one is downloaded on first display. */
export function RemarkPhoto({
  inspectionId,
  photoId,
  placeholderText,
  ...pictureProps
}: RemarkPhotoProps) {
  const { uri, isLoading } = usePhotoUri(inspectionId, photoId);
  return (
    <Picture
      uri={uri}
      placeholderText={isLoading ? undefined : placeholderText}
      {...pictureProps}
    />
  );
}
