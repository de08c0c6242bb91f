import { DiskMediaStorage } from "./diskMediaStorage.ts";
import type { MediaStorage } from "./mediaStorage.ts";
import { S3MediaStorage, type S3Settings } from "./s3MediaStorage.ts";

export type MediaSettings =
  { kind: "disk"; directory: string } | ({ kind: "s3" } & S3Settings);

export function createMediaStorage(settings: MediaSettings): MediaStorage {
  return settings.kind === "s3"
    ? new S3MediaStorage(settings)
    : new DiskMediaStorage(settings.directory);
}
