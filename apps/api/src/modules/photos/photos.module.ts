import { Module } from "@nestjs/common";
import { PhotoCleanupService } from "./photoCleanup.service.ts";
import { PhotosController } from "./photos.controller.ts";
import { PhotosService } from "./photos.service.ts";

@Module({
  controllers: [PhotosController],
  providers: [PhotoCleanupService, PhotosService],
  exports: [PhotoCleanupService],
})
export class PhotosModule {}
