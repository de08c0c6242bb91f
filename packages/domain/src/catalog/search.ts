import type { Complex } from "../contract/index.ts";

/** Folds the differences that a search ignores: letter case, ё/е and quotation marks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/ё/g, "е")
    .replace(/["«»“”„]/g, " ");
}

/** Keeps the complexes whose name contains every word of query, in any order. */
export function searchComplexes<Item extends Pick<Complex, "name">>(
  complexes: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return complexes.filter((complex) => {
    const name = normalizeSearchText(complex.name);
    return words.every((word) => name.includes(word));
  });
}
