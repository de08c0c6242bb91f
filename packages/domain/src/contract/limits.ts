export const MAX_COMPARED_UNITS = 4;

export const MAX_SYNC_OPERATIONS = 200;
export const MAX_SYNC_REQUEST_BYTES = 1024 * 1024;

export const MAX_REMARK_LENGTH = 1000;
export const MAX_REMARKS_PER_INSPECTION = 500;

export const MAX_PHOTOS_PER_REMARK = 10;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_PHOTO_SIDE = 2048;

export const MAX_PAGE_SIZE = 100;

/** Applies to the ids of checklist templates and their items. */
export const MAX_CHECKLIST_ID_LENGTH = 200;
