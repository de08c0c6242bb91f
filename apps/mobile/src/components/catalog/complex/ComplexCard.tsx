import { type Complex, isPastQuarter } from "@novosel/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { joinDetails } from "../../../i18n/formatters";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Picture, Pill, Text, Touchable } from "../../ui";
import { FromPrice } from "../FromPrice";
import { gridStyles } from "../gridStyles";

export const COVER_ASPECT_RATIO = 358 / 204;

export const ComplexCard = memo(function ComplexCard({
  complex,
}: {
  complex: Complex;
}) {
  const { t } = useTranslation();
  const { formatFromPrice, formatQuarter, formatCompletion } =
    useCatalogFormatters();
  const { openComplex } = useCatalogNavigation();
  const getMediaUrl = useMediaUrl();
  const {
    name,
    district,
    minPrice,
    availableUnitCount,
    earliestCompletionQuarter,
  } = complex;
  const [coverPath] = complex.photoUrls;

  function describeCompletion(quarter: string): string {
    return isPastQuarter(quarter)
      ? formatCompletion(quarter)
      : t("catalog.complexes.completionFrom", {
          quarter: formatQuarter(quarter),
        });
  }

  const completion =
    earliestCompletionQuarter && describeCompletion(earliestCompletionQuarter);
  const availability =
    availableUnitCount === 0
      ? t("catalog.complexes.noUnits")
      : t("catalog.complexes.availableCount", { count: availableUnitCount });
  const placeholderText = coverPath ? undefined : t("catalog.images.noPhotos");
  const fromPrice = minPrice !== null && formatFromPrice(minPrice);

  return (
    <Touchable
      aria-label={joinDetails(
        name,
        fromPrice,
        district,
        availability,
        placeholderText,
        completion,
      )}
      onPress={() => openComplex(complex.id)}
      style={[gridStyles.cell, styles.card]}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="control"
            weight="semibold"
            numberOfLines={2}
            style={commonStyles.fill}
          >
            {name}
          </Text>
          {minPrice !== null && <FromPrice price={minPrice} />}
        </View>
        <View style={styles.line}>
          <Text
            color="textSecondary"
            numberOfLines={1}
            style={commonStyles.fill}
          >
            {district}
          </Text>
          <Text color="textSecondary">{availability}</Text>
        </View>
      </View>
      <View>
        <Picture
          uri={getMediaUrl(coverPath, "full")}
          fallbackUri={getMediaUrl(coverPath, "thumbnail")}
          placeholderText={placeholderText}
          style={styles.cover}
        />
        {completion ? (
          <Pill
            icon="key-outline"
            label={completion}
            style={styles.completion}
          />
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Reversed, so that the name is read first and the cover is drawn first.
  card: {
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
    gap: spacing.sm + 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  lines: { gap: 2 },
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.card },
  completion: {
    position: "absolute",
    left: spacing.md,
    bottom: spacing.md,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: "row", gap: spacing.md },
});
