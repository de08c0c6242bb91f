import { createInstance, type i18n } from "i18next";
import { en } from "./en";
import type { Language } from "./languages";
import { ru } from "./ru";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React renders values as text. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}
