import { type Cell, parseList } from "../values/text.ts";

/** Parses a cell that lists several paths or URLs. */
export function parseImageReferences(cell: Cell): string[] {
  return parseList(cell).flatMap((text) =>
    text.split(/[,; ]+(?=https?:\/\/)|[,;] +|(?<=\.[a-z]{3,4})[,;]/i),
  );
}

/**
 * Maps a file's image references to media ids. A reference that failed or was skipped has no id,
 * and then the stored images stay. So do they when the file has no image column (undefined).
 */
export class ImportedImages {
  constructor(
    private readonly mediaIdsByReference = new Map<string, string>(),
    /** With --skip-media, even a blank cell leaves the stored images. */
    private readonly isSkipped = false,
  ) {}

  resolveImage(
    reference: string | null | undefined,
    storedId: string | null,
  ): string | null {
    if (this.isSkipped || reference === undefined) return storedId;
    if (reference === null) return null;
    return this.mediaIdsByReference.get(reference) ?? storedId;
  }

  resolveImages(
    references: string[] | null | undefined,
    storedIds: string[],
  ): string[] {
    if (this.isSkipped || references === undefined) return storedIds;
    if (references === null) return [];
    const ids = references.flatMap(
      (reference) => this.mediaIdsByReference.get(reference) ?? [],
    );
    const isComplete = ids.length === references.length;
    return [...new Set(isComplete ? ids : [...storedIds, ...ids])];
  }
}
