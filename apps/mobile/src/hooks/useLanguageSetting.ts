import type { LanguageSetting } from "../i18n/languages";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { saveLanguageSetting } from "../store/settingsSlice";

export function useLanguageSetting() {
  const dispatch = useAppDispatch();
  const setting = useAppSelector((state) => state.settings.language);
  const selectSetting = (language: LanguageSetting) =>
    void dispatch(saveLanguageSetting(language));
  return [setting, selectSetting] as const;
}
