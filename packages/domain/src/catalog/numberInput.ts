const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Accepts spaces and a decimal comma. Returns null for blank text and NaN for a non-number. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = text
    .replace(/\s/g, "")
    .replace(",", ".")
    .replace(/^[−–—]/, "-");
  if (normalizedText === "") return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Like parseNumberInput, but a comma before three digits groups thousands, as in "14,000,000". */
export function parsePriceInput(text: string): number | null {
  return parseNumberInput(/,\d{3}/.test(text) ? text.replace(/,/g, "") : text);
}
