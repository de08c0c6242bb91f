import { Module } from "@nestjs/common";
import { InspectionsController } from "./inspections.controller.ts";
import { InspectionsService } from "./inspections.service.ts";

@Module({
  controllers: [InspectionsController],
  providers: [InspectionsService],
})
export class InspectionsModule {}
