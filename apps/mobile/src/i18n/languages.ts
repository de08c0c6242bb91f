export const LANGUAGES = ["en", "ru"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** phoneLanguageCodes is in order of preference; English applies when none is supported. */
export function resolveLanguage(
  setting: LanguageSetting,
  phoneLanguageCodes: readonly (string | null)[],
): Language {
  if (setting !== "system") return setting;
  return phoneLanguageCodes.find(isLanguage) ?? "en";
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
