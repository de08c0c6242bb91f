import { Injectable } from "@nestjs/common";
import {
  type Database,
  inspections,
  remarkPhotos,
  runTransaction,
  type Transaction,
} from "@novosel/database";
import type { Staff } from "@novosel/domain";
import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { ApiError } from "../../common/apiError.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { MediaStorage } from "../../infra/media/mediaStorage.ts";
import { buildRemarkPhotoKey } from "../../infra/media/storageKeys.ts";
import {
  lockInspection,
  requireInspectionAccess,
} from "../inspections/inspectionAccess.ts";
import type { PhotoUploadDto } from "./dto/photoUpload.dto.ts";
import { normalizePhoto } from "./normalizePhoto.ts";
import {
  checkUpload,
  findPhotoByKey,
  requireAuthor,
  requireOpenInspection,
} from "./photoAccess.ts";
import { PhotoCleanupService } from "./photoCleanup.service.ts";

@Injectable()
export class PhotosService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
    private readonly cleanupService: PhotoCleanupService,
  ) {}

  /** Returns the photo's remoteKey. The file is stored first, so a recorded key always has its file. */
  async uploadPhoto(caller: Staff, upload: PhotoUploadDto): Promise<string> {
    const target = await checkUpload(this.database, caller, upload);
    if (target.remoteKey) return target.remoteKey;

    const newKey = randomUUID();
    const storageKey = buildRemarkPhotoKey(newKey);
    await this.mediaStorage.write(
      storageKey,
      await normalizePhoto(upload.file),
    );

    const recordedKey = await runTransaction(
      this.database,
      async (transaction) => {
        // Checked again under the lock: a parallel replay or a removal may have come first.
        await lockInspection(transaction, target.inspectionId);
        const { remoteKey } = await checkUpload(transaction, caller, upload);
        if (remoteKey) return remoteKey;

        await transaction
          .update(remarkPhotos)
          .set({ remoteKey: newKey })
          .where(eq(remarkPhotos.id, upload.photoId));
        await incrementRevision(transaction, target.inspectionId);
        return newKey;
      },
    ).catch(async (error: unknown) => {
      // After any other error the commit may have succeeded, so the file must stay.
      if (error instanceof ApiError) await this.mediaStorage.delete(storageKey);
      throw error;
    });

    if (recordedKey !== newKey) await this.mediaStorage.delete(storageKey);
    return recordedKey;
  }

  async readPhoto(caller: Staff, remoteKey: string): Promise<Buffer> {
    const photo = await findPhotoByKey(this.database, remoteKey);
    if (photo) {
      await requireInspectionAccess(this.database, caller, photo.inspectionId);
      const file = await this.mediaStorage.read(buildRemarkPhotoKey(remoteKey));
      if (file) return file;
    }
    throw new ApiError("not_found", `No photo has key ${remoteKey}`);
  }

  async deletePhoto(caller: Staff, remoteKey: string): Promise<void> {
    const photo = await findPhotoByKey(this.database, remoteKey);
    if (!photo) return;
    requireAuthor(caller, photo.authorId);

    await runTransaction(this.database, async (transaction) => {
      await lockInspection(transaction, photo.inspectionId);
      await requireOpenInspection(transaction, caller, photo.inspectionId);
      await transaction
        .delete(remarkPhotos)
        .where(eq(remarkPhotos.id, photo.id));
      await incrementRevision(transaction, photo.inspectionId);
    });
    await this.cleanupService.deleteDetachedFiles();
  }
}

async function incrementRevision(
  transaction: Transaction,
  inspectionId: string,
) {
  await transaction
    .update(inspections)
    .set({ revision: sql`${inspections.revision} + 1`, updatedAt: new Date() })
    .where(eq(inspections.id, inspectionId));
}
