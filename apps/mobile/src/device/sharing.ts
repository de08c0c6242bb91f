export interface InlineImage {
  dataUri: string;
  width: number;
  height: number;
}

/**
 * The system share sheet, and the documents that go into it. A share also resolves when the user
 * cancels, so a caller never reports "sent". baseName is a file name without its extension.
 */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareCsv(baseName: string, csv: string): Promise<void>;
  /** Prints html on A4 pages with margins. Its images must be inline: iOS loads no local URL. */
  sharePdf(baseName: string, html: string): Promise<void>;
  /** Reduces a local image to a JPEG whose longest side is at most maxSide pixels. */
  createInlineImage(uri: string, maxSide: number): Promise<InlineImage>;
}
