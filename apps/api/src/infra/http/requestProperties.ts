import type { ErrorCode, Staff } from "@novosel/domain";
import type { FastifyInstance } from "fastify";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in caller; null on public routes. */
    staff: Staff | null;
    /** The code of the error response, for the request log. */
    errorCode: ErrorCode | null;
  }
}

export function declareRequestProperties(server: FastifyInstance): void {
  server.decorateRequest("staff", null);
  server.decorateRequest("errorCode", null);
}
