import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../../theme";
import { IconButton } from "../../ui";

export type UnitView = "list" | "floorGrid";

const VIEWS = [
  { view: "list", icon: "list" },
  { view: "floorGrid", icon: "grid" },
] as const;

interface ViewSwitchProps {
  selectedView: UnitView;
  onSelect: (view: UnitView) => void;
}

export function ViewSwitch({ selectedView, onSelect }: ViewSwitchProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("catalog.list.view")}
      style={styles.group}
    >
      {VIEWS.map(({ view, icon }) => {
        const isSelected = view === selectedView;
        return (
          <IconButton
            key={view}
            role="radio"
            aria-checked={isSelected}
            label={t(`catalog.list.views.${view}`)}
            icon={isSelected ? icon : `${icon}-outline`}
            iconSize={20}
            color={isSelected ? "navy" : "textSecondary"}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onSelect(view)}
            style={[styles.option, isSelected && styles.selected]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  option: { height: sizes.chip - 6, borderRadius: radii.round },
  selected: { backgroundColor: colors.tintStrong },
});
