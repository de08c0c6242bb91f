import "./pluralRules";
import { useLocales } from "expo-localization";
import { type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useAppSelector } from "../store/hooks";
import { createI18n } from "./createI18n";
import { resolveLanguage } from "./languages";

export function LanguageProvider({ children }: { children: ReactNode }) {
  const setting = useAppSelector((state) => state.settings.language);
  const language = resolveLanguage(
    setting,
    useLocales().map((locale) => locale.languageCode),
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
