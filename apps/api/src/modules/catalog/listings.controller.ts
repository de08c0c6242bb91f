import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import { ApiOkResponse, ApiQuery } from "@nestjs/swagger";
import { complexSchema, unitSchema } from "@novosel/domain";
import type { FastifyReply } from "fastify";
import { Access } from "../../common/access.ts";
import { ApiError } from "../../common/apiError.ts";
import { IdPipe } from "../../common/validation.ts";
import { CatalogService } from "./catalog.service.ts";
import { CatalogCache } from "./catalogCache.ts";
import { encodeResponse, sendEncodedResponse } from "./encodedResponse.ts";

@Controller()
@Access("public")
export class ListingsController {
  constructor(
    private readonly catalogService: CatalogService,
    private readonly cache: CatalogCache,
  ) {}

  @Get("complexes")
  @ApiOkResponse({ standardSchema: complexSchema.array() })
  async listComplexes(@Res() reply: FastifyReply): Promise<void> {
    const response = await this.cache.getResponse("complexes", () =>
      this.catalogService.listComplexes(),
    );
    await sendEncodedResponse(reply, response);
  }

  @Get("complexes/:id/units")
  @ApiQuery({ name: "status", enum: ["available"], required: false })
  @ApiOkResponse({ standardSchema: unitSchema.array() })
  async listUnits(
    @Param("id", IdPipe) complexId: string,
    @Query("status") status: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    // Not a DTO: its validation would be a measurable share of this route's cost.
    if (status !== undefined && status !== "available") {
      throw new ApiError("invalid_request", 'status must be "available"');
    }
    const response = await this.cache.getResponse(`units/${complexId}`, () =>
      this.catalogService.listUnits(complexId),
    );
    await sendEncodedResponse(reply, response);
  }

  @Get("units/:id")
  @ApiOkResponse({ standardSchema: unitSchema })
  async getUnit(
    @Param("id", IdPipe) unitId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const unit = await this.catalogService.getUnit(unitId);
    await sendEncodedResponse(reply, await encodeResponse(unit));
  }
}
