import type { Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import { joinDetails } from "../../../i18n/formatters";
import { colors, radii, shadows, spacing } from "../../../theme";
import { commonStyles, Icon, Text, Touchable } from "../../ui";
import { UnitThumbnail } from "../UnitThumbnail";

export function UnitPreview({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const format = useCatalogFormatters();
  const { openUnit } = useCatalogNavigation();
  const summary = format.formatUnitSummary(unit);
  const details = joinDetails(
    format.formatFloor(unit.floor),
    format.formatPricePerM2(unit),
  );

  return (
    <View aria-live="polite" style={styles.panel}>
      <Touchable
        aria-label={joinDetails(
          t("catalog.floorGrid.openUnit", {
            unit: format.formatUnitName(unit),
          }),
          summary,
          details,
        )}
        onPress={() => openUnit(unit)}
        style={styles.link}
      >
        <UnitThumbnail
          unit={unit}
          width={76}
          height={68}
          hasPlaceholderText={false}
        />
        <View style={commonStyles.fill}>
          <Text variant="header" color="navy">
            {format.formatPrice(unit.price)}
          </Text>
          <Text weight="semibold">{summary}</Text>
          <Text variant="metadata" color="textSecondary">
            {details}
          </Text>
        </View>
        <Icon name="chevron-forward" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
