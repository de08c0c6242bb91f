import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from "@nestjs/common";
import { type Database, deletedPhotos } from "@novosel/database";
import { eq, isNotNull } from "drizzle-orm";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { MediaStorage } from "../../infra/media/mediaStorage.ts";
import { buildRemarkPhotoKey } from "../../infra/media/storageKeys.ts";

const RETRY_INTERVAL_MS = 10 * 60 * 1000;
const BATCH_SIZE = 200;

/** Deletes the files of detached photos, after the transaction that detached them has committed. */
@Injectable()
export class PhotoCleanupService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger();
  private retryTimer?: NodeJS.Timeout;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
  ) {}

  onModuleInit(): void {
    this.retryTimer = setInterval(
      () => void this.deleteDetachedFiles(),
      RETRY_INTERVAL_MS,
    ).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.retryTimer);
  }

  /** Never rejects: a file that could not be deleted stays queued for the next call. */
  async deleteDetachedFiles(): Promise<void> {
    try {
      const photos = await this.database
        .select()
        .from(deletedPhotos)
        .where(isNotNull(deletedPhotos.remoteKey))
        .limit(BATCH_SIZE);
      for (const { id, remoteKey } of photos) {
        if (remoteKey) await this.deleteFile(id, remoteKey);
      }
    } catch (error) {
      this.logger.error("Deleting a detached photo's file failed", error);
    }
  }

  private async deleteFile(photoId: string, remoteKey: string): Promise<void> {
    await this.mediaStorage.delete(buildRemarkPhotoKey(remoteKey));
    await this.database
      .update(deletedPhotos)
      .set({ remoteKey: null })
      .where(eq(deletedPhotos.id, photoId));
  }
}
