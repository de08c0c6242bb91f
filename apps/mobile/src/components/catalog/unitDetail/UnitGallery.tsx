import type { Unit } from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useMediaUrl } from "../../../hooks/useMediaUrl";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { colors, radii, spacing } from "../../../theme";
import {
  commonStyles,
  Icon,
  Picture,
  Pill,
  ScrollArea,
  Touchable,
} from "../../ui";
import { ImageCarousel, useCatalogImages } from "../ImageCarousel";

const ASPECT_RATIO = 390 / 250;
const MAX_HEIGHT = 420;

export function UnitGallery({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { formatUnitTitle } = useFormatters();
  const { contentWidth } = useWindowLayout();
  const getMediaUrl = useMediaUrl();
  const images = useCatalogImages(unit.planUrl, unit.photoUrls);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View>
      <ImageCarousel
        title={formatUnitTitle(unit)}
        images={images}
        height={Math.min(contentWidth / ASPECT_RATIO, MAX_HEIGHT)}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
      >
        <View style={[commonStyles.centered, styles.expandHint]}>
          <Icon name="expand-outline" />
        </View>
        {unit.planUrl === null && (
          <Pill
            tone="neutral"
            label={t("catalog.images.noPlan")}
            style={styles.noPlan}
          />
        )}
      </ImageCarousel>
      {images.length > 1 && (
        <ScrollArea
          horizontal
          role="tablist"
          contentContainerStyle={styles.thumbnails}
        >
          {images.map((image, index) => (
            <Touchable
              key={image.label}
              role="tab"
              aria-label={image.label}
              aria-selected={index === pageIndex}
              onPress={() => setPageIndex(index)}
              style={[
                styles.thumbnail,
                index === pageIndex && styles.selectedThumbnail,
              ]}
            >
              <Picture
                uri={getMediaUrl(image.path, "thumbnail")}
                contentFit={image.isPlan ? "contain" : "cover"}
                style={styles.thumbnailImage}
              />
            </Touchable>
          ))}
        </ScrollArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandHint: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.sm,
    width: 32,
    height: 32,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  noPlan: { position: "absolute", left: spacing.gutter, bottom: spacing.md },
  thumbnails: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  thumbnail: {
    width: 68,
    height: 52,
    borderRadius: radii.input + 2,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedThumbnail: { borderColor: colors.navy },
  thumbnailImage: { flex: 1, borderRadius: radii.input },
});
