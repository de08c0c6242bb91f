import { Controller, Get } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { Access } from "../../common/access.ts";
import { OpenApiService } from "./openApi.service.ts";

@Controller()
@Access("public")
@ApiExcludeController()
export class OpenApiController {
  constructor(private readonly openApiService: OpenApiService) {}

  @Get("openapi.json")
  getDocument() {
    return this.openApiService.getDocument();
  }
}
