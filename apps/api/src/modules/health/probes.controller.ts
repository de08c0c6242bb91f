import { Controller, Get, Logger } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { catalogVersion, type Database } from "@novosel/database";
import { z } from "zod";
import { Access } from "../../common/access.ts";
import { ApiError } from "../../common/apiError.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { MediaStorage } from "../../infra/media/mediaStorage.ts";

@Controller("health")
@Access("public")
@ApiOkResponse({ standardSchema: z.object({ status: z.literal("ok") }) })
export class ProbesController {
  private readonly logger = new Logger();

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
  ) {}

  @Get("live")
  checkLiveness() {
    return { status: "ok" };
  }

  @Get("ready")
  async checkReadiness() {
    await Promise.all([
      this.awaitCheck("database", this.database.select().from(catalogVersion)),
      this.awaitCheck("media storage", this.mediaStorage.checkHealth()),
    ]);
    return { status: "ok" };
  }

  private async awaitCheck(dependencyName: string, check: Promise<unknown>) {
    try {
      await check;
    } catch (error) {
      const message = `The ${dependencyName} is unavailable`;
      this.logger.error(message, error);
      throw new ApiError("service_unavailable", message);
    }
  }
}
