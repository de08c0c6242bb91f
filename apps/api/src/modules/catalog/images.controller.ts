import { Controller, Get, Param, Res } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { Access } from "../../common/access.ts";
import { ApiError } from "../../common/apiError.ts";
import { MediaStorage } from "../../infra/media/mediaStorage.ts";
import { buildCatalogImageKey } from "../../infra/media/storageKeys.ts";
import { ImageParametersDto } from "./dto/imageParameters.dto.ts";

@Controller("media")
@Access("public")
export class ImagesController {
  constructor(private readonly mediaStorage: MediaStorage) {}

  @Get(":mediaId/:size.webp")
  @ApiOkResponse({ content: { "image/webp": {} } })
  async getImage(
    @Param() { mediaId, size }: ImageParametersDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const image = await this.mediaStorage.read(
      buildCatalogImageKey(mediaId, size),
    );
    if (!image) {
      throw new ApiError("not_found", `No image has mediaId ${mediaId}`);
    }
    reply
      .type("image/webp")
      .header("cache-control", "public, max-age=31536000, immutable")
      .header("cross-origin-resource-policy", "cross-origin")
      .send(image);
  }
}
