import { Module } from "@nestjs/common";
import { OpenApiController } from "./openApi.controller.ts";
import { OpenApiService } from "./openApi.service.ts";

@Module({ controllers: [OpenApiController], providers: [OpenApiService] })
export class OpenApiModule {}
