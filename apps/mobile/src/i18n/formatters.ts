import type { i18n } from "i18next";
import { createDateFormatters } from "./dateFormatters";
import { errors } from "./en/errors";
import { createNumberFormatters } from "./numberFormatters";
import { createUnitFormatters } from "./unitFormatters";

export { NO_VALUE } from "./numberFormatters";
export { joinDetails } from "./unitFormatters";

export type Formatters = ReturnType<typeof createFormatters>;

/** Creating an Intl formatter is slow on Hermes, so each language's set is created once. */
const formattersByLanguage = new Map<string, Formatters>();

export function getFormatters(instance: i18n): Formatters {
  const formatters =
    formattersByLanguage.get(instance.language) ?? createFormatters(instance);
  formattersByLanguage.set(instance.language, formatters);
  return formatters;
}

function createFormatters(instance: i18n) {
  const locale = instance.language === "ru" ? "ru-RU" : "en-GB";
  const t = instance.getFixedT(instance.language);

  /** Explains an error code of the API or the outbox in the user's words. */
  function formatErrorCode(code: string | null | undefined): string {
    return t(`errors.${isKnownErrorCode(code) ? code : "unknown"}`);
  }

  return {
    ...createNumberFormatters(locale, t),
    ...createDateFormatters(locale, t),
    ...createUnitFormatters(t),
    formatErrorCode,
  };
}

function isKnownErrorCode(
  code: string | null | undefined,
): code is keyof typeof errors {
  return typeof code === "string" && code in errors;
}
