import { memo } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useShortlistToggle } from "../../../hooks/catalog/useShortlistToggle";
import type { UnitSnapshot } from "../../../store/catalog/shortlist";
import { sizes } from "../../../theme";
import { commonStyles, SelectionMark, Text, Touchable } from "../../ui";

interface CompareCheckboxProps extends UnitSnapshot {
  style?: StyleProp<ViewStyle>;
}

export function CompareCheckbox({
  unit,
  fetchedAt,
  style,
}: CompareCheckboxProps) {
  const { t } = useTranslation();
  const { formatUnitName } = useCatalogFormatters();
  const { isListed, toggleUnit } = useShortlistToggle("compared", {
    unit,
    fetchedAt,
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isListed}
      aria-label={t("catalog.compared.toggle", { unit: formatUnitName(unit) })}
      onPress={toggleUnit}
      style={[commonStyles.row, styles.checkbox, style]}
    >
      <CheckboxContent isListed={isListed} />
    </Touchable>
  );
}

/** Memoised, because it is the same for most units that a recycled row shows. */
const CheckboxContent = memo(function CheckboxContent({
  isListed,
}: {
  isListed: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text
        variant="metadata"
        weight={isListed ? "semibold" : "regular"}
        color={isListed ? "navy" : "textSecondary"}
      >
        {t("catalog.compared.checkbox")}
      </Text>
      <SelectionMark shape="checkbox" isSelected={isListed} />
    </>
  );
});

const styles = StyleSheet.create({
  checkbox: { minHeight: sizes.touchTarget },
});
