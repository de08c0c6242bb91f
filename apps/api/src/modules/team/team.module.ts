import { Module } from "@nestjs/common";
import { TeamController } from "./team.controller.ts";
import { TeamService } from "./team.service.ts";
import { TeamInspectionsService } from "./teamInspections.service.ts";

@Module({
  controllers: [TeamController],
  providers: [TeamInspectionsService, TeamService],
})
export class TeamModule {}
