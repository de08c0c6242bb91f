import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { getErrorMessage } from "../../infra/getErrorMessage.ts";
import { CommandError } from "../errors.ts";

const MAX_FILE_MEGABYTES = 200;

export type FileFormat = "xml" | "csv" | "xlsx";

const FORMATS_BY_EXTENSION: Record<string, FileFormat> = {
  ".xml": "xml",
  ".csv": "csv",
  ".tsv": "csv",
  ".txt": "csv",
  ".xlsx": "xlsx",
};

export function getFileFormat(filePath: string): FileFormat {
  const extension = path.extname(filePath).toLowerCase();
  const format = FORMATS_BY_EXTENSION[extension];
  if (!format) {
    throw new CommandError(
      `Unknown format of ${filePath}: expected one of the extensions ${Object.keys(FORMATS_BY_EXTENSION).join(", ")}`,
    );
  }
  return format;
}

export async function readBinaryFile(filePath: string): Promise<Buffer> {
  try {
    return await readFileWithinLimit(filePath, MAX_FILE_MEGABYTES);
  } catch (error) {
    throw new CommandError(
      `Cannot read ${filePath}: ${getErrorMessage(error)}`,
    );
  }
}

export async function readFileWithinLimit(
  filePath: string,
  maxMegabytes: number,
): Promise<Buffer> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error("not a regular file");
  if (stats.size > maxMegabytes * 1024 * 1024) {
    throw new Error(`larger than the limit of ${maxMegabytes} MB`);
  }
  return readFile(filePath);
}

/** Returns the text with "\n" line ends. */
export async function readTextFile(
  filePath: string,
  encoding: string,
): Promise<string> {
  const bytes = await readBinaryFile(filePath);
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes).replace(/\r\n?/g, "\n");
  } catch {
    throw new CommandError(
      `${filePath} is not valid ${decoder.encoding.toUpperCase()}: save it as UTF-8, or name its encoding, such as --encoding windows-1251 for a CSV file from Russian Excel`,
    );
  }
}
