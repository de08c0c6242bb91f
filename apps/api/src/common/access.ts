import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from "@nestjs/common";
import { ApiBearerAuth } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";

export const ACCESS_LEVEL_KEY = Symbol("accessLevel");

export type AccessLevel = "public" | "staff" | "head";

/** Declares who may call a route, or every route of a controller. Without it, nobody may. */
export function Access(level: AccessLevel) {
  const documentation = level === "public" ? [] : [ApiBearerAuth()];
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ...documentation,
  );
}

/** The signed-in staff member, as the database holds them now. */
export const Caller = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<FastifyRequest>().staff,
);
