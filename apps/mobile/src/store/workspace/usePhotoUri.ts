import { useCallback, useEffect, useState } from "react";
import { useReconnectCount } from "../../hooks/useReconnectCount";
import { useInspectionValue, useWorkspace } from "./hooks";

interface Resolution {
  requestKey: string;
  photoId: string;
  uri: string | null;
}

/** uri is null while loading, after a failed download, and until another phone uploads the file. */
export function usePhotoUri(inspectionId: string, photoId: string) {
  const workspace = useWorkspace();
  const source = useInspectionValue(inspectionId, (view) => {
    const photo = view.photosById[photoId];
    return !photo || photo.isLocal ? "local" : photo.remoteKey;
  });
  const reconnectCount = useReconnectCount();
  const [reloadCount, setReloadCount] = useState(0);
  const [resolution, setResolution] = useState<Resolution | null>(null);
  const requestKey = `${photoId}/${source}/${reloadCount}/${reconnectCount}`;

  useEffect(() => {
    let isCurrent = true;
    void workspace
      .getPhotoUri(inspectionId, photoId)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResolution({ requestKey, photoId, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [workspace, inspectionId, photoId, requestKey]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  // A recycled list row must not show its previous photo.
  const uri = resolution?.photoId === photoId ? resolution.uri : null;
  const isLoading = uri === null && resolution?.requestKey !== requestKey;
  return { uri, isLoading, reload };
}
