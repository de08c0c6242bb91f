import type { Sharing } from "../../device/sharing";

/** Records what was shared. An inline image's data URI holds the URI that it was made from. */
export function createFakeSharing() {
  let isSheetOpen = false;

  const sharing = {
    texts: [] as string[],
    files: [] as { name: string; content: string }[],
    /** The share sheet stays open until this settles. A rejection fails the share. */
    waitForDismissal: async () => {},

    shareText: (text) => openSheet(() => sharing.texts.push(text)),
    shareCsv: (baseName, content) =>
      openSheet(() => sharing.files.push({ name: `${baseName}.csv`, content })),
    sharePdf: (baseName, content) =>
      openSheet(() => sharing.files.push({ name: `${baseName}.pdf`, content })),

    createInlineImage: async (uri, maxSide) => ({
      dataUri: `data:image/jpeg;base64,${btoa(uri)}`,
      width: maxSide,
      height: maxSide,
    }),
  } satisfies Sharing & Record<string, unknown>;

  /** Like Android, refuses a second share while the first one is open. */
  async function openSheet(recordShare: () => void): Promise<void> {
    if (isSheetOpen)
      throw new Error("Another share request is being processed");
    isSheetOpen = true;
    try {
      recordShare();
      await sharing.waitForDismissal();
    } finally {
      isSheetOpen = false;
    }
  }

  return sharing;
}
