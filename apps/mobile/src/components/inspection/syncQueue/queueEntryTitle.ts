import type { TFunction } from "i18next";
import type { QueueEntry } from "../../../offline/view/types";

export function formatPhotoTitle(
  remarkNumber: number | null,
  t: TFunction,
): string {
  return remarkNumber === null
    ? t("syncQueue.entry.photo")
    : t("syncQueue.entry.remarkPhoto", { remarkNumber });
}

function formatRemarkName(remarkNumber: number | null, t: TFunction): string {
  return remarkNumber === null
    ? t("syncQueue.entry.remark")
    : t("syncQueue.entry.numberedRemark", { remarkNumber });
}

export function formatQueueEntryTitle(entry: QueueEntry, t: TFunction): string {
  switch (entry.kind) {
    case "items":
      return t(`syncQueue.entry.items.${entry.state}`, {
        count: entry.itemTexts.length,
      });
    case "remark":
      return t(
        entry.isNewRemark
          ? "syncQueue.entry.remarkAdded"
          : "syncQueue.entry.remarkEdited",
        {
          remark: formatRemarkName(entry.remarkNumber, t),
        },
      );
    case "remarkDeletion":
      return t("syncQueue.entry.remarkDeleted", {
        remark: formatRemarkName(entry.remarkNumber, t),
      });
    case "photo":
      return formatPhotoTitle(entry.remarkNumber, t);
    case "completion":
    case "unreadableRecord":
      return t(`syncQueue.entry.${entry.kind}`);
  }
}
