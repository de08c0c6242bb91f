import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export interface EncodedResponse {
  /** Derived from the content, so it is the same in every process and survives unrelated changes. */
  etag: string;
  /** gzip is the one encoding that the HTTP clients of both phone platforms accept. */
  gzipBody: Buffer;
}

export async function encodeResponse(body: unknown): Promise<EncodedResponse> {
  const json = Buffer.from(JSON.stringify(body));
  const digest = createHash("sha256").update(json).digest("base64url");
  return {
    etag: `W/"${digest.slice(0, 22)}"`,
    gzipBody: await gzip(json, { level: zlib.constants.Z_BEST_COMPRESSION }),
  };
}

export async function sendEncodedResponse(
  reply: FastifyReply,
  { etag, gzipBody }: EncodedResponse,
): Promise<void> {
  const { headers } = reply.request;
  const vary = reply.getHeader("vary");
  reply
    .header("etag", etag)
    .header("cache-control", "no-cache")
    .header("vary", vary ? `${vary}, accept-encoding` : "accept-encoding");

  // A weak comparison: the header may list several tags, with or without "W/".
  if (headers["if-none-match"]?.includes(etag.slice("W/".length))) {
    reply.status(304).send();
    return;
  }

  reply.type("application/json; charset=utf-8");
  if (negotiate(headers["accept-encoding"] ?? "", ["gzip"])) {
    reply.header("content-encoding", "gzip").send(gzipBody);
  } else {
    reply.send(await gunzip(gzipBody));
  }
}
