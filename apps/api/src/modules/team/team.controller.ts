import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import {
  inspectionSummarySchema,
  managementContactSchema,
  type Staff,
  staffRewardSchema,
  staffSchema,
} from "@novosel/domain";
import { Access, Caller } from "../../common/access.ts";
import {
  RewardsQueryDto,
  TeamInspectionsQueryDto,
} from "./dto/teamQueries.dto.ts";
import { TeamService } from "./team.service.ts";
import { TeamInspectionsService } from "./teamInspections.service.ts";

@Controller("team")
@Access("head")
export class TeamController {
  constructor(
    private readonly teamService: TeamService,
    private readonly teamInspectionsService: TeamInspectionsService,
  ) {}

  @Get("staff")
  @ApiOkResponse({ standardSchema: staffSchema.array() })
  listStaff(@Caller() head: Staff) {
    return this.teamService.listStaff(head.teamId);
  }

  @Get("contacts")
  @ApiOkResponse({ standardSchema: managementContactSchema.array() })
  listContacts(@Caller() head: Staff) {
    return this.teamService.listContacts(head.teamId);
  }

  @Get("rewards")
  @ApiOkResponse({ standardSchema: staffRewardSchema.array() })
  listRewards(@Caller() head: Staff, @Query() { month }: RewardsQueryDto) {
    return this.teamService.listRewards(head.teamId, month);
  }

  @Get("inspections")
  @ApiOkResponse({ standardSchema: inspectionSummarySchema.array() })
  listInspections(
    @Caller() head: Staff,
    @Query() query: TeamInspectionsQueryDto,
  ) {
    return this.teamInspectionsService.listInspections(head.teamId, query);
  }
}
