export const syncQueue = {
  title: "Sync queue",
  open_one: "Sync queue: {{count}} change not sent",
  open_other: "Sync queue: {{count}} changes not sent",
  lastSyncedToday: "Last synced today at {{time}}",
  lastSynced: "Last synced {{dateTime}}",
  online: "Online",
  offline: "Offline",
  group: {
    failed: "Needs attention",
    uploading: "Uploading",
    waiting: "Waiting",
  },
  status: {
    waiting: "Waiting to sync",
    rejected: "Rejected",
    superseded: "Not applied",
    uploadFailed: "Failed",
  },
  entry: {
    items: {
      ok_one: "{{count}} item marked OK",
      ok_other: "{{count}} items marked OK",
      defect_one: "{{count}} item marked as a defect",
      defect_other: "{{count}} items marked as defects",
      unchecked_one: "{{count}} item unmarked",
      unchecked_other: "{{count}} items unmarked",
    },
    remarkAdded: "{{remark}} added",
    remarkEdited: "{{remark}} edited",
    remarkDeleted: "{{remark}} deleted",
    remark: "Remark",
    numberedRemark: "Remark {{remarkNumber}}",
    completion: "Inspection completion",
    photo: "Photo",
    remarkPhoto: "Photo for remark {{remarkNumber}}",
    unreadableRecord: "Unreadable inspection data",
  },
  moreItems_one: "and {{count}} more item",
  moreItems_other: "and {{count}} more items",
  responsible: "Responsible: {{name}}",
  uploadedSize: "{{sent}} of {{total}} MB",
  nextAttemptInSeconds: "next try in {{seconds}} s",
  nextAttemptInMinutes: "next try in {{minutes}} min",
  reason: {
    photo_file_missing:
      "The photo's file is no longer on this phone. Take the photo again.",
    upload_failed:
      "The upload failed five times. The photo is still on this phone.",
    recovered_change:
      "This change was recovered from older data on this phone. Retry sends it.",
    unreadableRecord:
      "This version of the app cannot read some saved work. It is kept on this phone; update the app to recover it.",
  },
  discard: "Discard",
  discardTitle: "Discard this change?",
  discardMessage:
    "“{{entry}}” will be deleted from this phone and never sent. This cannot be undone.",
  emptyTitle: "Everything is synced",
  emptyMessage: "All your marks, remarks and photos have reached the server.",
  caption: "Changes stay on this phone until they are sent",
  syncNow: "Sync now",
} as const;
