import type { Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet } from "react-native";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { colors, radii, spacing } from "../../theme";
import { Picture } from "../ui";

interface UnitThumbnailProps {
  unit: Unit;
  width: DimensionValue;
  height: number;
  /** A small thumbnail has room for the placeholder's icon only. */
  hasPlaceholderText?: boolean;
}

/** The unit's plan or, without one, its first photo. */
export function UnitThumbnail({
  unit,
  width,
  height,
  hasPlaceholderText = true,
}: UnitThumbnailProps) {
  const { t } = useTranslation();
  const getMediaUrl = useMediaUrl();
  const hasPlan = unit.planUrl !== null;
  return (
    <Picture
      uri={getMediaUrl(unit.planUrl ?? unit.photoUrls[0], "thumbnail")}
      contentFit={hasPlan ? "contain" : "cover"}
      placeholderText={
        hasPlaceholderText
          ? t(hasPlan ? "catalog.images.planNotSaved" : "catalog.images.noPlan")
          : undefined
      }
      style={[styles.thumbnail, hasPlan && styles.plan, { width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.card },
  plan: { padding: spacing.xs, borderWidth: 1, borderColor: colors.divider },
});
