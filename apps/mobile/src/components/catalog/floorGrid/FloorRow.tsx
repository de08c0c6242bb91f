import type { FloorGridRow, Unit } from "@novosel/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../../device/haptics";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import { joinDetails, NO_VALUE } from "../../../i18n/formatters";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Text, Touchable } from "../../ui";
import { PinnedLabel } from "../HorizontalScrollArea";
import { CELL_GAP, FLOOR_LABEL_WIDTH } from "./gridMetrics";

const CELL_HEIGHT = 46;

interface FloorRowProps {
  row: FloorGridRow;
  cellWidth: number;
  isFiltered: boolean;
  /** Null unless the selected unit is in this row, so that a selection re-renders two rows at most. */
  selectedId: string | null;
  onSelect: (unitId: string) => void;
}

export const FloorRow = memo(function FloorRow({
  row,
  cellWidth,
  isFiltered,
  selectedId,
  onSelect,
}: FloorRowProps) {
  const { t } = useTranslation();
  const format = useCatalogFormatters();
  const { openUnit } = useCatalogNavigation();

  // A second tap opens the unit, since a screen reader reaches the preview only after the last cell.
  function pressCell(unit: Unit) {
    if (unit.id === selectedId) return openUnit(unit);
    playHaptic("selection");
    onSelect(unit.id);
  }

  function renderCell(unit: Unit, columnIndex: number) {
    const isSelected = unit.id === selectedId;
    const size =
      unit.rooms === null
        ? format.formatArea(unit.areaM2)
        : format.formatRooms(unit.rooms);
    const price = format.formatShortPrice(unit.price);
    return (
      <Touchable
        // The index lets a recycled row reuse its cells.
        key={columnIndex}
        aria-label={joinDetails(
          format.formatUnitTitle(unit),
          size,
          price,
          format.formatFloor(unit.floor),
        )}
        aria-expanded={isSelected}
        onPress={() => pressCell(unit)}
        style={[
          commonStyles.centered,
          styles.cell,
          isSelected && styles.selectedCell,
          { width: cellWidth },
        ]}
      >
        <Text
          variant="caption"
          color={isSelected ? "textInverse" : "textSecondary"}
          numberOfLines={1}
        >
          {size}
        </Text>
        <Text
          variant="metadata"
          weight="bold"
          color={isSelected ? "textInverse" : "navy"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {price}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <PinnedLabel style={styles.floor}>
        <Text
          variant="metadata"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
        >
          {row.lineIndex === 0 ? (row.floor ?? NO_VALUE) : ""}
        </Text>
      </PinnedLabel>
      {row.units.map(renderCell)}
      {row.units.length === 0 && (
        <View style={styles.emptyFloor}>
          <Text variant="caption" color="textSecondary">
            {t(
              isFiltered
                ? "catalog.floorGrid.noMatchOnFloor"
                : "catalog.floorGrid.emptyFloor",
            )}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: CELL_GAP,
    paddingVertical: CELL_GAP / 2,
  },
  floor: {
    zIndex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    width: FLOOR_LABEL_WIDTH,
    paddingLeft: spacing.gutter,
    backgroundColor: colors.surface,
  },

  cell: {
    minHeight: CELL_HEIGHT,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tint,
  },
  selectedCell: { borderColor: colors.navy, backgroundColor: colors.navy },
  emptyFloor: {
    flex: 1,
    minHeight: 30,
    justifyContent: "center",
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
});
