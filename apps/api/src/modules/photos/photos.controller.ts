import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Req,
  Res,
} from "@nestjs/common";
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
} from "@nestjs/swagger";
import type { Staff } from "@novosel/domain";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { Access, Caller } from "../../common/access.ts";
import { IdPipe } from "../../common/validation.ts";
import { PhotoUploadDto } from "./dto/photoUpload.dto.ts";
import { PhotosService } from "./photos.service.ts";
import { readPhotoUpload } from "./readPhotoUpload.ts";

@Controller("photos")
@Access("staff")
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  @Post()
  @HttpCode(200)
  @ApiConsumes("multipart/form-data")
  @ApiBody({ type: PhotoUploadDto })
  @ApiOkResponse({ standardSchema: z.object({ remoteKey: z.string() }) })
  async uploadPhoto(@Caller() caller: Staff, @Req() request: FastifyRequest) {
    const upload = await readPhotoUpload(request);
    return { remoteKey: await this.photosService.uploadPhoto(caller, upload) };
  }

  @Get(":key")
  @ApiOkResponse({ content: { "image/jpeg": {} } })
  async getPhoto(
    @Caller() caller: Staff,
    @Param("key", IdPipe) remoteKey: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const file = await this.photosService.readPhoto(caller, remoteKey);
    reply.type("image/jpeg").send(file);
  }

  @Delete(":key")
  @HttpCode(204)
  @ApiNoContentResponse()
  deletePhoto(
    @Caller() caller: Staff,
    @Param("key", IdPipe) remoteKey: string,
  ) {
    return this.photosService.deletePhoto(caller, remoteKey);
  }
}
