import { Directory, File, Paths } from "expo-file-system";
import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { addPageStyle, PDF_PAGE } from "./pdfPage";
import { resizeImage } from "./resizeImage";
import type { Sharing } from "./sharing";

const INLINE_IMAGE_QUALITY = 0.7;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{N} ,-]/gu;
/** A file name holds 255 bytes, and a letter takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsv(baseName, csv) {
    const file = prepareSharedFile(baseName, "csv");
    file.create({ overwrite: true });
    // As bytes, because a native string may drop the byte order mark.
    file.write(new TextEncoder().encode(csv));
    await shareAsync(file.uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },

  async sharePdf(baseName, html) {
    const printed = await printToFileAsync(buildPrintOptions(html));
    const file = prepareSharedFile(baseName, "pdf");
    // The recipient sees the file's name, and expo-print chooses a random one.
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  },

  async createInlineImage(uri, maxSide) {
    const image = await resizeImage(uri, maxSide, {
      compress: INLINE_IMAGE_QUALITY,
      base64: true,
    });
    new File(image.uri).delete();
    return {
      dataUri: `data:image/jpeg;base64,${image.base64}`,
      width: image.width,
      height: image.height,
    };
  },
};

/** Each platform gets its margins in one way only, so that they are never applied twice. */
function buildPrintOptions(html: string): FilePrintOptions {
  const { width, height, margin } = PDF_PAGE;
  if (Platform.OS === "ios") {
    const margins = {
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
    };
    return { html, width, height, margins };
  }
  // Without textZoom, the phone's text size setting would change the document's layout.
  return { html: addPageStyle(html), width, height, textZoom: 100 };
}

/**
 * The file stays in the cache directory after the share, because an Android app reads it after the
 * share sheet has closed. The system clears that directory when it needs the space.
 */
function prepareSharedFile(baseName: string, extension: string): File {
  const directory = new Directory(Paths.cache, "shared");
  directory.create({ idempotent: true });
  const safeBaseName = baseName
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(UNSAFE_FILE_NAME_CHARACTERS, "_");
  return new File(directory, `${safeBaseName}.${extension}`);
}
