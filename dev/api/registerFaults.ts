import type { ErrorBody, ErrorCode } from "@novosel/domain";
import type { FastifyInstance, FastifyReply } from "fastify";
import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import { type Faults, FAULTS_PATH, faultsSchema } from "./faults.ts";

const REFUSAL_CODES = {
  401: "invalid_access_token",
  403: "forbidden",
  422: "invalid_request",
  500: "internal_error",
} as const;

/** Applies faults to every request, and serves the route that reads and mutates that object. */
export function registerFaults(server: FastifyInstance, faults: Faults): void {
  server.addHook("onRequest", async (request, reply) => {
    if (request.url === FAULTS_PATH) return;

    if (faults.latencyMs > 0) {
      await setTimeout(faults.latencyMs, undefined, { ref: false });
    }
    if (faults.isOffline || request.socket.destroyed) {
      reply.hijack();
      request.socket.destroy();
      return;
    }
    if (faults.refusalStatus !== null && isRefusable(request.url)) {
      return sendRefusal(reply, faults.refusalStatus, request.url);
    }
    if (
      faults.failingUploadCount > 0 &&
      request.method === "POST" &&
      request.url === "/photos"
    ) {
      faults.failingUploadCount--;
      return sendRefusal(reply, 500, request.url);
    }
  });

  server.get(FAULTS_PATH, () => faults);
  server.patch(FAULTS_PATH, (request, reply) => {
    const { data, error } = faultsSchema.partial().safeParse(request.body);
    return error
      ? sendError(reply, 400, "invalid_request", z.prettifyError(error))
      : Object.assign(faults, data);
  });
}

function isRefusable(url: string): boolean {
  return url !== "/auth/login" && !url.startsWith("/media/");
}

function sendRefusal(
  reply: FastifyReply,
  status: keyof typeof REFUSAL_CODES,
  url: string,
) {
  const isRefreshRefusal = status === 401 && url === "/auth/refresh";
  const code = isRefreshRefusal
    ? "invalid_refresh_token"
    : REFUSAL_CODES[status];
  return sendError(reply, status, code, "Refused by a fault switch");
}

function sendError(
  reply: FastifyReply,
  status: number,
  code: ErrorCode,
  message: string,
) {
  return reply
    .status(status)
    .send({ error: { code, message } } satisfies ErrorBody);
}
