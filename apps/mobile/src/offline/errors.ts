import type { ErrorCode } from "@novosel/domain";

/** A write to the phone's storage failed, also after evicting the cache. Nothing was changed. */
export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super("Writing to device storage failed", options);
    this.name = "StorageFullError";
  }
}

/** An edit breaks a rule that the API would reject with the same code. Nothing was changed. */
export class EditRefusedError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`The edit was refused: ${code}`);
    this.name = "EditRefusedError";
  }
}

/** Failure reasons that originate on the phone. */
export const LOCAL_ERROR_CODES = [
  "photo_file_missing",
  "upload_failed",
  "recovered_change",
] as const;
export type LocalErrorCode = (typeof LOCAL_ERROR_CODES)[number];
