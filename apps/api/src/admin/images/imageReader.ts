import { realpath } from "node:fs/promises";
import path from "node:path";
import got from "got";
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from "request-filtering-agent";
import { getErrorMessage } from "../../infra/getErrorMessage.ts";
import { readFileWithinLimit } from "../input/inputFile.ts";

const MAX_IMAGE_MEGABYTES = 20;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;

export interface ImageReaderOptions {
  /** Local paths are relative to this directory and must stay inside it. Null refuses them all. */
  localDirectory: string | null;
  /** The non-public IP addresses that may be contacted. */
  allowedAddresses: string[];
  timeoutMs?: number;
}

/** Reads an image by URL or path. The reference may come from a third party and the result is published. */
export function readImage(
  reference: string,
  options: ImageReaderOptions,
): Promise<Buffer> {
  return /^https?:\/\//i.test(reference)
    ? downloadImage(reference, options)
    : readLocalImage(reference, options);
}

async function readLocalImage(
  reference: string,
  { localDirectory }: ImageReaderOptions,
): Promise<Buffer> {
  if (localDirectory === null) {
    throw new Error(
      "not an http(s) address; a feed may name local files only with --image-directory",
    );
  }
  const directory = await realpath(localDirectory);
  const filePath = await realpath(
    path.resolve(directory, reference.replaceAll("\\", "/")),
  );
  if (!filePath.startsWith(path.join(directory, path.sep))) {
    throw new Error(
      `the file is outside ${directory}; name its directory with --image-directory`,
    );
  }
  return readFileWithinLimit(filePath, MAX_IMAGE_MEGABYTES);
}

async function downloadImage(
  url: string,
  { allowedAddresses, timeoutMs = DOWNLOAD_TIMEOUT_MS }: ImageReaderOptions,
): Promise<Buffer> {
  // The agents check the resolved address of every connection, redirects included.
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const download = got.stream(url, {
    agent: {
      http: new RequestFilteringHttpAgent(agentOptions),
      https: new RequestFilteringHttpsAgent(agentOptions),
    },
    headers: { "user-agent": "Novosel inventory import" },
    maxRedirects: MAX_REDIRECT_COUNT,
    timeout: { request: timeoutMs },
  });

  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    for await (const chunk of download as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > MAX_IMAGE_MEGABYTES * 1024 * 1024) {
        throw new Error(`larger than the limit of ${MAX_IMAGE_MEGABYTES} MB`);
      }
      chunks.push(chunk);
    }
  } catch (error) {
    // The filtering agent's refusal has no error code.
    if (!getErrorMessage(error).includes("private IP address")) throw error;
    throw new Error(
      "the host has a non-public IP address; permit it with --allow-image-address",
      { cause: error },
    );
  }
  return Buffer.concat(chunks);
}
