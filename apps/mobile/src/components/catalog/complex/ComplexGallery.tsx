import type { Complex } from "@novosel/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors, radii, spacing } from "../../../theme";
import { Icon, Text } from "../../ui";
import { ImageCarousel, useCatalogImages } from "../ImageCarousel";

const STATUS_BAR_SHADE_HEIGHT = 96;

export function ComplexGallery({
  complex,
  height,
}: {
  complex: Complex;
  height: number;
}) {
  const images = useCatalogImages(null, complex.photoUrls);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <ImageCarousel
      title={complex.name}
      images={images}
      height={height}
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
    >
      <Svg width="100%" height={STATUS_BAR_SHADE_HEIGHT}>
        <Defs>
          <LinearGradient id="statusBarShade" x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={0}
              stopColor={colors.surfaceDark}
              stopOpacity={0.55}
            />
            <Stop offset={1} stopColor={colors.surfaceDark} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarShade)" />
      </Svg>
      <View style={styles.counter}>
        <Icon name="images-outline" size={14} color="textInverse" />
        <Text variant="caption" weight="semibold" color="textInverse">
          {pageIndex + 1} / {images.length}
        </Text>
      </View>
    </ImageCarousel>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
});
