import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { type Staff, syncResponseSchema } from "@novosel/domain";
import { Access, Caller } from "../../common/access.ts";
import { SyncRequestDto } from "./dto/syncRequest.dto.ts";
import { SyncService } from "./sync.service.ts";

@Controller("sync")
@Access("staff")
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  applyOperations(@Caller() caller: Staff, @Body() body: SyncRequestDto) {
    return this.syncService.applyRequest(caller, body);
  }
}
