import type { TFunction } from "i18next";
import type { PhotoView, RemarkView } from "../../offline/view/types";
import type { IconName } from "../ui";

export interface RemarkStatus {
  label: string;
  icon: IconName;
  color: "warning" | "error";
}

const FAILED = { icon: "alert-circle", color: "error" } as const;
const PENDING = { icon: "time", color: "warning" } as const;

/** Returns the most urgent part of a remark that the server lacks, or null when it has everything. */
export function getRemarkStatus(
  { syncState, photos }: RemarkView,
  t: TFunction,
): RemarkStatus | null {
  const countPhotos = (state: PhotoView["uploadState"]) =>
    photos.filter(({ uploadState }) => uploadState === state).length;
  const failedCount = countPhotos("failed");
  const pendingCount = countPhotos("pending");

  if (syncState === "failed")
    return { ...FAILED, label: t("remark.syncFailed") };
  if (failedCount > 0)
    return {
      ...FAILED,
      label: t("remark.photos.failedCount", { count: failedCount }),
    };
  if (pendingCount > 0)
    return {
      ...PENDING,
      label: t("remark.photos.pendingCount", { count: pendingCount }),
    };
  if (syncState === "pending")
    return { ...PENDING, label: t("remark.waitingToSync") };
  return null;
}
