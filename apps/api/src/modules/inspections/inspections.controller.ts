import { Controller, Get, Param, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import {
  checklistTemplateSchema,
  inspectionDetailSchema,
  inspectionSummarySchema,
  type Staff,
  staffStatsSchema,
} from "@novosel/domain";
import { Access, Caller } from "../../common/access.ts";
import { IdPipe } from "../../common/validation.ts";
import { OwnInspectionsQueryDto } from "./dto/ownInspectionsQuery.dto.ts";
import { TemplateParametersDto, TemplateQueryDto } from "./dto/template.dto.ts";
import { InspectionsService } from "./inspections.service.ts";

@Controller()
@Access("staff")
export class InspectionsController {
  constructor(private readonly inspectionsService: InspectionsService) {}

  @Get("me/inspections")
  @ApiOkResponse({ standardSchema: inspectionSummarySchema.array() })
  listOwnInspections(
    @Caller() caller: Staff,
    @Query() query: OwnInspectionsQueryDto,
  ) {
    return query.status === "completed"
      ? this.inspectionsService.listHistory(caller, query)
      : this.inspectionsService.listOpenInspections(caller);
  }

  @Get("me/stats")
  @ApiOkResponse({ standardSchema: staffStatsSchema })
  getStats(@Caller() caller: Staff) {
    return this.inspectionsService.getStats(caller);
  }

  @Get("inspections/:id")
  @ApiOkResponse({ standardSchema: inspectionDetailSchema })
  getDetail(@Caller() caller: Staff, @Param("id", IdPipe) id: string) {
    return this.inspectionsService.getDetail(caller, id);
  }

  @Get("templates/:id")
  @ApiOkResponse({ standardSchema: checklistTemplateSchema })
  getTemplate(
    @Param() { id }: TemplateParametersDto,
    @Query() { version }: TemplateQueryDto,
  ) {
    return this.inspectionsService.getTemplate(id, version);
  }
}
