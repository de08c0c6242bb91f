import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { FastifyRequest } from "fastify";
import { RequestAuthenticator } from "../modules/authentication/requestAuthenticator.ts";
import { ACCESS_LEVEL_KEY, type AccessLevel } from "./access.ts";
import { ApiError } from "./apiError.ts";

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: RequestAuthenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (level === "public") return true;
    if (level === undefined) {
      throw new ApiError("forbidden", "The route declares no access level");
    }

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    request.staff = await this.authenticator.authenticateRequest(request);
    if (level === "head" && request.staff.role !== "head") {
      throw new ApiError("forbidden", 'The route requires the role "head"');
    }
    return true;
  }
}
