import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useCatalogFormatters } from "../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../hooks/catalog/useCatalogNavigation";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { joinDetails } from "../../i18n/formatters";
import type { UnitSnapshot } from "../../store/catalog/shortlist";
import { sizes, spacing } from "../../theme";
import { commonStyles, Text, Touchable } from "../ui";
import { CompletionPill } from "./CompletionPill";
import { CompareCheckbox } from "./shortlist/CompareCheckbox";
import { PriceChange } from "./shortlist/PriceChange";
import { SaveButton } from "./shortlist/SaveButton";
import { UnitThumbnail } from "./UnitThumbnail";

export const UNIT_THUMBNAIL_SIZE = 120;
const NARROW_THUMBNAIL_SIZE = 88;
/** Below this column width, the completion date and the checkbox do not fit beside the thumbnail. */
const MIN_WIDE_COLUMN_WIDTH = 384;

interface UnitRowProps extends UnitSnapshot {
  /** For a list that mixes complexes. */
  complexName?: string;
  /** The price when the unit was saved; a difference is shown. */
  savedPrice?: number;
  onUnsave?: () => void;
}

export const UnitRow = memo(function UnitRow({
  unit,
  fetchedAt,
  complexName,
  savedPrice = unit.price,
  onUnsave,
}: UnitRowProps) {
  const { t } = useTranslation();
  const format = useCatalogFormatters();
  const { openUnit } = useCatalogNavigation();
  const { contentWidth, columnCount } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const isNarrow =
    contentWidth / columnCount / fontScale < MIN_WIDE_COLUMN_WIDTH;
  const thumbnailSize = isNarrow ? NARROW_THUMBNAIL_SIZE : UNIT_THUMBNAIL_SIZE;

  const price = format.formatPrice(unit.price);
  const pricePerM2 = format.formatPricePerM2(unit);
  const summary = format.formatUnitSummary(unit);
  const location = joinDetails(
    format.formatFloor(unit.floor, unit.buildingFloorCount),
    format.formatBuilding(unit.building),
  );
  const quarter = unit.completionQuarter;
  const completion = quarter && format.formatCompletion(quarter);
  const difference = unit.price - savedPrice;
  const priceChange =
    difference !== 0 &&
    t(difference < 0 ? "catalog.saved.priceDown" : "catalog.saved.priceUp", {
      amount: format.formatPrice(Math.abs(difference)),
    });

  const footer = (
    <View style={styles.footer}>
      {quarter !== null && <CompletionPill quarter={quarter} />}
    </View>
  );

  return (
    <View style={[styles.row, commonStyles.dividerBelow]}>
      <Touchable
        aria-label={joinDetails(
          format.formatUnitTitle(unit),
          price,
          pricePerM2,
          priceChange,
          summary,
          complexName,
          location,
          completion,
        )}
        onPress={() => openUnit(unit)}
        style={styles.link}
      >
        <View style={styles.columns}>
          <View style={{ width: thumbnailSize, height: thumbnailSize }} />
          <View style={commonStyles.fill}>
            <Text
              variant="price"
              color="navy"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.price}
            >
              {price}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {pricePerM2}
            </Text>
            {priceChange && (
              <PriceChange difference={difference} label={priceChange} />
            )}
            <Text weight="semibold" style={styles.summary}>
              {summary}
            </Text>
            {complexName ? (
              <Text variant="metadata" numberOfLines={1}>
                {complexName}
              </Text>
            ) : null}
            <Text variant="metadata" color="textSecondary" numberOfLines={2}>
              {location}
            </Text>
            {!isNarrow && footer}
          </View>
        </View>
        {isNarrow && footer}
      </Touchable>
      {/* Outside the button, whose label would hide the placeholder's text from screen readers. */}
      <View style={styles.thumbnail}>
        <UnitThumbnail
          unit={unit}
          width={thumbnailSize}
          height={thumbnailSize}
        />
      </View>
      <SaveButton
        unit={unit}
        fetchedAt={fetchedAt}
        onPress={onUnsave}
        style={styles.saveButton}
      />
      <CompareCheckbox
        unit={unit}
        fetchedAt={fetchedAt}
        style={styles.compareCheckbox}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, marginHorizontal: spacing.gutter / 2 },
  link: { flexGrow: 1, paddingVertical: spacing.lg },
  columns: { flexGrow: 1, flexDirection: "row", gap: spacing.md },
  thumbnail: { position: "absolute", top: spacing.lg, pointerEvents: "none" },
  price: { marginRight: sizes.touchTarget - spacing.lg },
  summary: { marginTop: spacing.xs + 2 },
  footer: {
    marginTop: "auto",
    minHeight: 32,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingTop: spacing.sm,
  },
  saveButton: { position: "absolute", top: spacing.sm, right: -spacing.sm },
  compareCheckbox: { position: "absolute", bottom: spacing.xs + 2, right: 2 },
});
