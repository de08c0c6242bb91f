import path from "node:path";
import pLimit from "p-limit";
import { parseMediaSettings } from "../../infra/configuration/settings.ts";
import {
  InvalidImageError,
  storeCatalogImage,
} from "../../infra/media/catalogImages.ts";
import { createMediaStorage } from "../../infra/media/createMediaStorage.ts";
import type { MediaStorage } from "../../infra/media/mediaStorage.ts";
import { getErrorMessage } from "../../infra/getErrorMessage.ts";
import { CommandError } from "../errors.ts";
import type { ImportJob } from "../import/importJob.ts";
import { getFileFormat } from "../input/inputFile.ts";
import { DryRunMediaStorage } from "./dryRunMediaStorage.ts";
import { readImage } from "./imageReader.ts";
import { ImportedImages } from "./importedImages.ts";

const CONCURRENT_IMAGE_COUNT = 6;

export interface ImageOptions {
  skipMedia?: boolean;
  imageDirectory?: string;
  allowImageAddress?: string[];
}

/** Copies each distinct image into media storage. A bad image is a warning; a storage failure is an error. */
export async function importImages(
  job: ImportJob<ImageOptions>,
  references: string[],
): Promise<ImportedImages> {
  const mediaIds = new Map<string, string>();
  if (job.options.skipMedia || references.length === 0) {
    return new ImportedImages(mediaIds, job.options.skipMedia);
  }

  const storage = createJobStorage(job);
  const distinctReferences = new Set(references);
  const limit = pLimit(CONCURRENT_IMAGE_COUNT);
  let doneCount = 0;
  try {
    await storage.checkHealth();
    await limit.map(distinctReferences, async (reference) => {
      const mediaId = await importImage(job, storage, reference);
      if (mediaId !== null) mediaIds.set(reference, mediaId);
      job.reportProgress("Images", ++doneCount, distinctReferences.size);
    });
  } catch (error) {
    limit.clearQueue();
    throw new CommandError(`Media storage failed: ${getErrorMessage(error)}`);
  }
  return new ImportedImages(mediaIds);
}

async function importImage(
  job: ImportJob<ImageOptions>,
  storage: MediaStorage,
  reference: string,
): Promise<string | null> {
  function reportFailure(error: unknown): null {
    job.report.addWarning(
      `Image ${JSON.stringify(reference)} was not imported: ${getErrorMessage(error)}`,
    );
    return null;
  }

  const bytes = await readImage(reference, {
    localDirectory: getLocalDirectory(job),
    allowedAddresses: job.options.allowImageAddress ?? [],
  }).catch(reportFailure);
  if (bytes === null) return null;

  try {
    return await storeCatalogImage(storage, bytes);
  } catch (error) {
    if (error instanceof InvalidImageError) return reportFailure(error);
    throw error;
  }
}

function createJobStorage({ environment, options }: ImportJob): MediaStorage {
  const storage = createMediaStorage(parseMediaSettings(environment));
  return options.dryRun ? new DryRunMediaStorage(storage) : storage;
}

/** A feed usually comes from a third party, so by default it cannot name even the files beside it. */
function getLocalDirectory({
  filePath,
  options,
}: ImportJob<ImageOptions>): string | null {
  if (options.imageDirectory !== undefined) return options.imageDirectory;
  return getFileFormat(filePath) === "xml" ? null : path.dirname(filePath);
}
