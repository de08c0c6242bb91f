import type { LoggerService } from "@nestjs/common";
import {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from "fastify";
import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { getErrorCode, unwrapQueryError } from "../database/databaseErrors.ts";

export const REQUEST_ID_HEADER = "x-request-id";
const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

export interface LogStream {
  write(line: string): void;
}

export function buildLoggingOptions(level: string, stream?: LogStream) {
  return {
    logger: {
      level,
      stream,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    logController: new RequestLogController({ requestIdLogLabel: "requestId" }),
    genReqId: getRequestId,
  } satisfies FastifyServerOptions;
}

/** Writes one line per request, with no header and no body. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      url: request.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      address: request.ip,
      staffId: request.staff?.id,
      errorCode: request.errorCode ?? undefined,
      err: error ?? undefined,
    };
    request.log.info(fields, "request completed");
  }
}

/** Keeps the id that a proxy assigned, so that both logs can be joined. */
function getRequestId({ headers }: IncomingMessage): string {
  const requestId = headers[REQUEST_ID_HEADER];
  return typeof requestId === "string" && REQUEST_ID_PATTERN.test(requestId)
    ? requestId
    : randomUUID();
}

/** Copies no other property: a PostgreSQL error's `detail` quotes the failing row. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  const loggedError = cause instanceof Error ? cause : new Error(String(cause));
  return {
    type: loggedError.constructor.name,
    code: getErrorCode(loggedError),
    message: loggedError.message,
    stack: loggedError.stack ?? "",
  };
}

/** Sends Nest's messages to the request log's destination. Its start-up messages become "debug". */
export function createNestLogger(logger: FastifyBaseLogger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(String(message)),
    warn: (message: unknown) => logger.warn(String(message)),
    error: (message: unknown, cause?: unknown) =>
      logger.error(
        { err: cause instanceof Error ? cause : undefined },
        String(message),
      ),
  };
}
