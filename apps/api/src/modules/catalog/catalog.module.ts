import { Module } from "@nestjs/common";
import { CatalogService } from "./catalog.service.ts";
import { CatalogCache } from "./catalogCache.ts";
import { ImagesController } from "./images.controller.ts";
import { ListingsController } from "./listings.controller.ts";

@Module({
  controllers: [ImagesController, ListingsController],
  providers: [CatalogCache, CatalogService],
})
export class CatalogModule {}
