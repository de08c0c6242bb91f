import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
} from "@nestjs/common";
import { MAX_SYNC_REQUEST_BYTES } from "@novosel/domain";
import type { FastifyReply } from "fastify";
import { isTransientError } from "../infra/database/databaseErrors.ts";
import { ApiError } from "./apiError.ts";

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const apiError = toApiError(error);
  reply.request.errorCode = apiError.code;
  if (apiError.statusCode >= 500) {
    reply.log.error({ err: error }, "request failed");
  }
  if (apiError.retryAfterSeconds !== undefined) {
    reply.header("retry-after", apiError.retryAfterSeconds);
  }
  reply.status(apiError.statusCode).send(apiError.toBody());
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    return mapFrameworkError(error);
  }
  return isTransientError(error)
    ? new ApiError("service_unavailable", "The service is unavailable", {
        retryAfterSeconds: 5,
      })
    : new ApiError("internal_error", "The request failed on the server");
}

function mapFrameworkError(error: HttpException): ApiError {
  const statusCode = error.getStatus();
  switch (statusCode) {
    case 404:
      return new ApiError("not_found", error.message);
    case 413:
      return new ApiError(
        "request_too_large",
        `body must be at most ${MAX_SYNC_REQUEST_BYTES} bytes`,
      );
    default:
      return new ApiError("invalid_request", error.message, { statusCode });
  }
}
