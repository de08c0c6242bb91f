import type { RoomGroupSummary, UnitType } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { joinDetails } from "../../../i18n/formatters";
import { spacing } from "../../../theme";
import { commonStyles, Icon, Text, Touchable } from "../../ui";
import { FromPrice } from "../FromPrice";

interface RoomGroupRowProps {
  summary: RoomGroupSummary;
  unitType: UnitType;
  onPress: () => void;
}

export function RoomGroupRow({
  summary,
  unitType,
  onPress,
}: RoomGroupRowProps) {
  const { t } = useTranslation();
  const { formatRoomGroup, formatArea, formatFromPrice } =
    useCatalogFormatters();
  const { roomGroup, unitCount, minPrice, areaRange } = summary;

  function formatAreaRange({ min, max }: { min: number; max: number }): string {
    return min === max
      ? formatArea(min)
      : t("catalog.complex.areaRange", {
          min: Math.floor(min),
          max: Math.ceil(max),
        });
  }

  const title =
    roomGroup === null
      ? t(`catalog.unitTypes.${unitType}`)
      : formatRoomGroup(roomGroup);
  const details = joinDetails(
    t("catalog.complex.availableCount", { count: unitCount }),
    areaRange && formatAreaRange(areaRange),
  );

  return (
    <Touchable
      aria-label={joinDetails(title, formatFromPrice(minPrice), details)}
      onPress={onPress}
      style={[commonStyles.dividerBelow, styles.row]}
    >
      <View style={[commonStyles.spacedRow, styles.headline]}>
        <Text weight="semibold">{title}</Text>
        <View style={commonStyles.row}>
          <FromPrice price={minPrice} />
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
      </View>
      <Text variant="metadata" color="textSecondary">
        {details}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  headline: { flexWrap: "wrap", rowGap: 0 },
});
