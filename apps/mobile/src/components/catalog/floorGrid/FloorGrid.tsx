import {
  groupUnitsByLocation,
  listCompletionQuarters,
  type Unit,
  type UnitGroup,
} from "@novosel/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { joinDetails } from "../../../i18n/formatters";
import { spacing } from "../../../theme";
import { commonStyles, Text } from "../../ui";
import { SelectField } from "../SelectField";
import { SectionGrid } from "./SectionGrid";

interface FloorGridProps {
  units: Unit[];
  isFiltered: boolean;
  onRefresh: () => Promise<unknown>;
}

/** One section of one building at a time. The selectors offer those that have a unit in units. */
export function FloorGrid({ units, isFiltered, onRefresh }: FloorGridProps) {
  const { t } = useTranslation();
  const { formatQuarter } = useFormatters();
  const building = useLocationSelection(units, "building");
  const section = useLocationSelection(building.units, "section");
  const [quarter, laterQuarter] = listCompletionQuarters(section.units);

  return (
    <>
      <View style={[commonStyles.dividerBelow, styles.header]}>
        {(building.hasNames || section.hasNames) && (
          <View style={commonStyles.row}>
            {building.hasNames && <SelectField {...building.selectProps} />}
            {section.hasNames && <SelectField {...section.selectProps} />}
          </View>
        )}
        <View style={commonStyles.spacedRow}>
          <Text variant="caption" color="textSecondary">
            {t("catalog.unit.fields.floor")}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={commonStyles.shrink}
          >
            {joinDetails(
              t("catalog.complex.availableCount", {
                count: section.units.length,
              }),
              quarter &&
                !laterQuarter &&
                t("catalog.floorGrid.completion", {
                  quarter: formatQuarter(quarter),
                }),
            )}
          </Text>
        </View>
      </View>
      <SectionGrid
        key={JSON.stringify([building.name, section.name])}
        units={section.units}
        isFiltered={isFiltered}
        onRefresh={onRefresh}
      />
    </>
  );
}

const NO_GROUP: UnitGroup = { name: "", units: [] };

/** Falls back to the first group while the selected one has no unit. */
function useLocationSelection(units: Unit[], field: "building" | "section") {
  const { t } = useTranslation();
  const { formatBuilding, formatSection } = useFormatters();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const groups = useMemo(
    () => groupUnitsByLocation(units, field),
    [units, field],
  );
  const selectedGroup =
    groups.find(({ name }) => name === selectedName) ?? groups[0] ?? NO_GROUP;
  const formatName = field === "building" ? formatBuilding : formatSection;

  const options = groups.map((group) => {
    const shortLabel = formatName(group.name) || t("catalog.floorGrid.unnamed");
    const label = joinDetails(
      shortLabel,
      t("catalog.unitCount", { count: group.units.length }),
    );
    return { value: group.name, label, shortLabel };
  });

  return {
    ...selectedGroup,
    hasNames: groups.some(({ name }) => name !== ""),
    selectProps: {
      label: t(`catalog.floorGrid.${field}`),
      options,
      selectedValue: selectedGroup.name,
      onSelect: setSelectedName,
    },
  };
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
