import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useShortlistToggle } from "../../../hooks/catalog/useShortlistToggle";
import type { UnitSnapshot } from "../../../store/catalog/shortlist";
import { IconButton } from "../../ui";

interface SaveButtonProps extends UnitSnapshot {
  /** Replaces the plain toggle, where removal needs an undo. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({
  unit,
  fetchedAt,
  onPress,
  style,
}: SaveButtonProps) {
  const { t } = useTranslation();
  const { formatUnitName } = useCatalogFormatters();
  const { isListed, toggleUnit } = useShortlistToggle("saved", {
    unit,
    fetchedAt,
  });
  return (
    <IconButton
      role="checkbox"
      aria-checked={isListed}
      label={t("catalog.saved.toggle", { unit: formatUnitName(unit) })}
      icon={isListed ? "heart" : "heart-outline"}
      color={isListed ? "accent" : "textSecondary"}
      onPress={onPress ?? toggleUnit}
      style={style}
    />
  );
}
