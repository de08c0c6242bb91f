import { Controller, Get, Param, Res } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { Access } from "../../common/access.ts";
import { ApiError } from "../../common/apiError.ts";
import { MediaStorage } from "../../infra/media/mediaStorage.ts";
import { buildCatalogImageKey } from "../../infra/media/storageKeys.ts";
import { ImageParametersDto } from "./dto/imageParameters.dto.ts";

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

@Controller("media")
@Access("public")
export class ImagesController {
  /** By storage key. A catalog image never changes, so an entry cannot become stale. */
  private readonly cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.length,
  });

  constructor(private readonly mediaStorage: MediaStorage) {}

  @Get(":mediaId/:size.webp")
  @ApiOkResponse({ content: { "image/webp": {} } })
  async getImage(
    @Param() { mediaId, size }: ImageParametersDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const key = buildCatalogImageKey(mediaId, size);
    const image = this.cache.get(key) ?? (await this.mediaStorage.read(key));
    if (!image) {
      throw new ApiError("not_found", `No image has mediaId ${mediaId}`);
    }
    this.cache.set(key, image);
    reply
      .type("image/webp")
      .header("cache-control", "public, max-age=31536000, immutable")
      .header("cross-origin-resource-policy", "cross-origin")
      .send(image);
  }
}
