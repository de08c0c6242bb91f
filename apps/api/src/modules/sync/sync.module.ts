import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.ts";
import { SyncController } from "./sync.controller.ts";
import { SyncService } from "./sync.service.ts";

@Module({
  imports: [PhotosModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
