const ENDS_WITH_PUNCTUATION = /[.,;:!?…]$/;

/** Adds phrase to text as a further sentence. */
export function appendPhrase(text: string, phrase: string): string {
  const existingText = text.trimEnd();
  if (existingText === "") return phrase;
  const separator = ENDS_WITH_PUNCTUATION.test(existingText) ? " " : ". ";
  return `${existingText}${separator}${phrase}`;
}
