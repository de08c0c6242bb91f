import { getThumbnailPath, type MediaSize } from "@novosel/domain";
import { useCallback } from "react";
import { useServices } from "../services";

/** Returns a function that turns a media path of the API into an address that an image can load. */
export function useMediaUrl() {
  const { apiBaseUrl } = useServices();
  return useCallback(
    (mediaPath: string | null | undefined, size: MediaSize): string | null => {
      if (!mediaPath) return null;
      return (
        apiBaseUrl +
        (size === "thumbnail" ? getThumbnailPath(mediaPath) : mediaPath)
      );
    },
    [apiBaseUrl],
  );
}
