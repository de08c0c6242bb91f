import type { Complex, Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { joinDetails } from "../../../i18n/formatters";
import { spacing } from "../../../theme";
import { Text } from "../../ui";

export function UnitHeadline({
  unit,
  complex,
}: {
  unit: Unit;
  complex: Complex | undefined;
}) {
  const { t } = useTranslation();
  const format = useFormatters();
  const kind = format.formatUnitKind(unit);
  return (
    <View style={styles.headline}>
      <View style={styles.prices}>
        <Text variant="hero" color="navy">
          {format.formatPrice(unit.price)}
        </Text>
        <Text color="textSecondary">
          {unit.areaM2 > 0
            ? format.formatPricePerM2(unit)
            : `${t("catalog.unit.fields.pricePerM2")} ${format.formatPricePerM2(unit)}`}
        </Text>
      </View>
      <Text variant="control" weight="semibold">
        {complex
          ? t("catalog.unit.kindInComplex", { kind, complex: complex.name })
          : kind}
      </Text>
      <Text selectable variant="metadata" color="textSecondary">
        {joinDetails(
          complex?.address,
          format.formatBuilding(unit.building),
          format.formatSection(unit.section),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  prices: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
