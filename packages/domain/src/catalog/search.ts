import type { Complex } from "../contract/index.ts";

/** The letters that have a one-letter Latin equivalent, at the same index in both strings. */
const CYRILLIC_LETTERS = "абвгдеёзиклмнопрстуф";
const LATIN_LETTERS = "abvgdeeziklmnoprstuf";

/**
 * Folds the differences that a search ignores: letter case, ё/е, quotation marks, and the
 * alphabet, since developers' brands mix the two ("АвиаDом").
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(
      /[а-яё]/g,
      (letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter,
    )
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
