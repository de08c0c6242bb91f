import {
  clearFilter,
  type FilterName,
  type FilterRange,
  listActiveFilters,
  type RoomGroup,
  type UnitFilters,
} from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { spacing } from "../../../theme";
import { Chip, ScrollArea } from "../../ui";

interface ActiveFilterChipsProps {
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
}

export function ActiveFilterChips({
  filters,
  onChange,
}: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const describeFilter = useFilterDescriber(filters);
  const names = listActiveFilters(filters);
  if (names.length === 0) return null;

  return (
    <ScrollArea horizontal contentContainerStyle={styles.chips}>
      {names.map((name) => (
        <Chip
          key={name}
          variant="tinted"
          label={describeFilter(name)}
          aria-label={t("catalog.filters.remove", {
            filter: describeFilter(name),
          })}
          trailingIcon="close"
          onPress={() => onChange(clearFilter(filters, name))}
          style={styles.chip}
        />
      ))}
    </ScrollArea>
  );
}

function useFilterDescriber(filters: UnitFilters) {
  const { t } = useTranslation();
  const format = useCatalogFormatters();

  function describeRange<Value>(
    name: Exclude<FilterName, "roomGroups">,
    { min, max }: FilterRange<Value>,
    formatValue: (value: Value) => string,
  ): string {
    const bounds = {
      min: min === null ? "" : formatValue(min),
      max: max === null ? "" : formatValue(max),
    };
    if (min === max) return t(`catalog.filters.chips.${name}.exact`, bounds);
    if (max === null) return t(`catalog.filters.chips.${name}.min`, bounds);
    if (min === null) return t(`catalog.filters.chips.${name}.max`, bounds);
    return t(`catalog.filters.chips.${name}.range`, bounds);
  }

  /** "Studio, 2, 3 rooms": only the last group names its unit. */
  function describeRoomGroups(roomGroups: readonly RoomGroup[]): string {
    return [
      ...roomGroups.slice(0, -1).map(format.formatShortRoomGroup),
      ...roomGroups.slice(-1).map(format.formatRoomGroup),
    ].join(", ");
  }

  return function describeFilter(name: FilterName): string {
    switch (name) {
      case "roomGroups":
        return describeRoomGroups(filters.roomGroups);
      case "price":
        return describeRange(name, filters.price, format.formatShortPrice);
      case "completion":
        return describeRange(name, filters.completion, format.formatQuarter);
      default:
        return describeRange(name, filters[name], format.formatNumber);
    }
  };
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  chip: { minHeight: 36 },
});
