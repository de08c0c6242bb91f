import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";
import { Icon, IconButton, TextField } from "../../ui";

interface ComplexSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function ComplexSearchField({
  query,
  onChange,
}: ComplexSearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={t("catalog.complexes.search")}
      placeholder={t("catalog.complexes.search")}
      placeholderTextColor={colors.textSecondary}
      value={query}
      onChangeText={onChange}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" />}
      trailing={
        query !== "" && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textSecondary"
            label={t("catalog.complexes.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderColor: colors.outline,
    backgroundColor: colors.tint,
  },
});
