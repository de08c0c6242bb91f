import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLanguageSetting } from "../../hooks/useLanguageSetting";
import { LANGUAGE_SETTINGS } from "../../i18n/languages";
import { spacing } from "../../theme";
import { Chip } from "./Chip";
import { FormField } from "./FormField";

export function LanguagePicker() {
  const { t } = useTranslation();
  const [selectedSetting, selectSetting] = useLanguageSetting();
  return (
    <FormField label={t("common.language.title")}>
      <View
        role="radiogroup"
        aria-label={t("common.language.title")}
        style={styles.options}
      >
        {LANGUAGE_SETTINGS.map((setting) => (
          <Chip
            key={setting}
            role="radio"
            label={t(`common.language.${setting}`)}
            isSelected={setting === selectedSetting}
            onPress={() => selectSetting(setting)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
