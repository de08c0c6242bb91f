/** Storage keys and file paths. Each starts with the staff id, so users share none. */

export function getAssignedListKey(staffId: string): string {
  return `staff/${staffId}/assigned`;
}

export interface RecordKey {
  inspectionId: string;
  /** Rises when a new record has to replace an unreadable one without overwriting it. */
  generation: number;
}

export function formatRecordKey(staffId: string, key: RecordKey): string {
  return `staff/${staffId}/inspections/${key.inspectionId}/${key.generation}`;
}

/** Returns null when storageKey is not a record of staffId. */
export function parseRecordKey(
  staffId: string,
  storageKey: string,
): RecordKey | null {
  const [, ownerId, inspectionId, generation] =
    /^staff\/([^/]+)\/inspections\/([^/]+)\/(\d+)$/.exec(storageKey) ?? [];
  if (ownerId !== staffId || !inspectionId) return null;
  return { inspectionId, generation: Number(generation) };
}

export function getInspectionPaths(staffId: string, inspectionId: string) {
  const directory = `staff/${staffId}/${inspectionId}`;
  const photoDirectory = `${directory}/photos`;
  return {
    directory,
    photoDirectory,
    getPhotoPath: (photoId: string) => `${photoDirectory}/${photoId}.jpg`,
    getDownloadPath: (photoId: string) =>
      `${directory}/downloads/${photoId}.jpg`,
    getPlanPath: (planUrl: string) =>
      `${directory}/plan${planUrl.replace(/[^\w.]/g, "-")}`,
  };
}
