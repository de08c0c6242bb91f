import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { API_MARKER_HEADER, MAX_SYNC_REQUEST_BYTES } from "@novosel/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { sendError } from "../../common/apiError.filter.ts";
import { ApiError } from "../../common/apiError.ts";
import type { ApiConfiguration } from "../configuration/settings.ts";
import {
  buildLoggingOptions,
  type LogStream,
  REQUEST_ID_HEADER,
} from "./logging.ts";
import { declareRequestProperties } from "./requestProperties.ts";

/** Longer than the app's own timeout for a photo upload. */
const REQUEST_TIMEOUT_MS = 150_000;
const MAX_PARAMETER_LENGTH = 2048;

export async function createHttpAdapter(
  configuration: ApiConfiguration,
  logStream?: LogStream,
): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    ...buildLoggingOptions(configuration.logLevel, logStream),
    trustProxy: configuration.trustedProxies,
    bodyLimit: MAX_SYNC_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: sendRoutingError,
    skipMiddie: true,
  });

  const server = adapter.getInstance();
  declareRequestProperties(server);
  server.addHook("onRequest", (_request, reply, done) => {
    setCommonHeaders(reply);
    done();
  });
  await server.register(multipart);
  await server.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
  });
  return adapter;
}

function setCommonHeaders(reply: FastifyReply): void {
  reply
    .header(API_MARKER_HEADER, "1")
    .header(REQUEST_ID_HEADER, reply.request.id)
    .header("cache-control", "no-store");
}

/** The router refuses a malformed URL before any hook runs. */
function sendRoutingError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  setCommonHeaders(reply);
  sendError(reply, new ApiError("invalid_request", error.message));
}
