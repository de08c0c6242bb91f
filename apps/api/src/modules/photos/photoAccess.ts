import { type QueryExecutor, remarkPhotos, remarks } from "@novosel/database";
import type { Staff } from "@novosel/domain";
import { and, eq } from "drizzle-orm";
import { ApiError } from "../../common/apiError.ts";
import { requireInspectionAccess } from "../inspections/inspectionAccess.ts";
import type { PhotoIdsDto } from "./dto/photoUpload.dto.ts";

export async function findPhotoByKey(
  executor: QueryExecutor,
  remoteKey: string,
) {
  const [photo] = await executor
    .select({
      id: remarkPhotos.id,
      inspectionId: remarks.inspectionId,
      authorId: remarks.authorId,
    })
    .from(remarkPhotos)
    .innerJoin(remarks, eq(remarks.id, remarkPhotos.remarkId))
    .where(eq(remarkPhotos.remoteKey, remoteKey));
  return photo;
}

/**
 * Throws unless the caller may upload the photo. A photo that has been received is returned with
 * its remoteKey even after completion or reassignment, because the first response may be lost.
 */
export async function checkUpload(
  executor: QueryExecutor,
  caller: Staff,
  { remarkId, photoId }: PhotoIdsDto,
): Promise<{ inspectionId: string; remoteKey: string | null }> {
  const [row] = await executor
    .select({ remark: remarks, photo: remarkPhotos })
    .from(remarks)
    .leftJoin(
      remarkPhotos,
      and(eq(remarkPhotos.remarkId, remarks.id), eq(remarkPhotos.id, photoId)),
    )
    .where(eq(remarks.id, remarkId));
  if (!row) {
    throw new ApiError(
      "remark_not_found",
      `No remark has remarkId ${remarkId}`,
    );
  }

  const { remark, photo } = row;
  const { inspectionId } = remark;
  requireAuthor(caller, remark.authorId);
  if (photo?.remoteKey) return { inspectionId, remoteKey: photo.remoteKey };

  await requireOpenInspection(executor, caller, inspectionId);
  if (remark.deleted) {
    throw new ApiError("remark_deleted", `Remark ${remarkId} is deleted`);
  }
  if (!photo) {
    throw new ApiError(
      "photo_not_attached",
      `photoId ${photoId} is not attached to remark ${remarkId}`,
    );
  }
  return { inspectionId, remoteKey: null };
}

export function requireAuthor(caller: Staff, authorId: string): void {
  if (authorId !== caller.id) {
    throw new ApiError(
      "not_remark_author",
      "Only the remark's author may change its photos",
    );
  }
}

export async function requireOpenInspection(
  executor: QueryExecutor,
  caller: Staff,
  inspectionId: string,
): Promise<void> {
  const { status } = await requireInspectionAccess(
    executor,
    caller,
    inspectionId,
  );
  if (status === "completed") {
    throw new ApiError(
      "inspection_completed",
      `Inspection ${inspectionId} is completed`,
    );
  }
}
