import { StyleSheet, View } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import type { ComplexById } from "../../../hooks/catalog/useComplexById";
import { joinDetails } from "../../../i18n/formatters";
import type { ShortlistEntry } from "../../../store/catalog/shortlist";
import { colors, spacing } from "../../../theme";
import { commonStyles, Text, Touchable } from "../../ui";
import { PriceChange } from "../shortlist/PriceChange";
import { columnStyles } from "./columnLayout";

interface ComparisonHeadingsProps {
  entries: ShortlistEntry[];
  complexById: ComplexById;
  columnWidth: number;
}

export function ComparisonHeadings({
  entries,
  complexById,
  columnWidth,
}: ComparisonHeadingsProps) {
  const format = useCatalogFormatters();
  const { openUnit } = useCatalogNavigation();

  function renderHeading({ unit, addedPrice }: ShortlistEntry) {
    const complexName = complexById.get(unit.complexId)?.name;
    const title =
      unit.unitNumber === null
        ? format.formatUnitKind(unit)
        : format.formatUnitTitle(unit);
    const difference = unit.price - addedPrice;
    const priceChange =
      difference !== 0 && format.formatPriceChange(difference);
    return (
      <Touchable
        key={unit.id}
        aria-label={joinDetails(
          format.formatPrice(unit.price),
          title,
          complexName,
          priceChange,
        )}
        onPress={() => openUnit(unit)}
        style={{ width: columnWidth }}
      >
        <Text
          weight="bold"
          color="navy"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.price}
        >
          {format.formatPrice(unit.price)}
        </Text>
        <Text variant="metadata" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {complexName}
        </Text>
        {priceChange && (
          <PriceChange difference={difference} label={priceChange} />
        )}
      </Touchable>
    );
  }

  return (
    <View
      style={[columnStyles.columns, commonStyles.dividerBelow, styles.headings]}
    >
      {entries.map(renderHeading)}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  price: { fontSize: 15, letterSpacing: -0.3 },
});
