/** Android reads at most 2 MB per value, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const CHUNK_LENGTH = 500_000;

/** Never splits a surrogate pair: native storage would replace each half. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair =
      (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
