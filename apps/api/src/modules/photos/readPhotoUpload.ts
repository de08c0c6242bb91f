import { MAX_PHOTO_BYTES } from "@novosel/domain";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../../common/apiError.ts";
import { parseDto } from "../../common/validation.ts";
import { PhotoIdsDto, type PhotoUploadDto } from "./dto/photoUpload.dto.ts";

const LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 8,
  fieldSize: 256,
};

export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<PhotoUploadDto> {
  const { fields, file } = await readParts(request).catch((error: Error) => {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? new ApiError(
          "photo_too_large",
          `file must be at most ${MAX_PHOTO_BYTES} bytes`,
        )
      : new ApiError(
          "invalid_request",
          `body must be multipart/form-data with remarkId, photoId and one file (${error.message})`,
        );
  });

  const { remarkId, photoId } = parseDto(PhotoIdsDto, fields);
  if (!file) throw new ApiError("invalid_request", "file must be a file part");
  return { remarkId, photoId, file };
}

async function readParts(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === "field") {
      fields[part.fieldname] = part.value;
    } else {
      const bytes = await part.toBuffer();
      if (part.fieldname === "file") file = bytes;
    }
  }
  return { fields, file };
}
