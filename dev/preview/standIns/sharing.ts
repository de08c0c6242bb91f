import { addPageStyle } from "@novosel/mobile/device/pdfPage";
import type { Sharing } from "@novosel/mobile/device/sharing";

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Every share is a download. A page cannot write a PDF, so it downloads the printable HTML. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadFile("shared.txt", text, "text/plain"),
  shareCsv: async (baseName, csv) =>
    downloadFile(`${baseName}.csv`, csv, "text/csv"),
  sharePdf: async (baseName, html) =>
    downloadFile(`${baseName}.html`, addPageStyle(html), "text/html"),

  async createInlineImage(uri, maxSide) {
    const image = new Image();
    image.src = uri;
    await image.decode();

    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = Object.assign(document.createElement("canvas"), {
      width,
      height,
    });
    canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
    return { dataUri: canvas.toDataURL("image/jpeg", 0.7), width, height };
  },
};

function downloadFile(name: string, content: string, type: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
