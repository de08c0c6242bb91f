import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  commonStyles,
  CountBadge,
  Icon,
  Text,
  Touchable,
} from "../components/ui";
import { useWindowLayout } from "../hooks/useWindowLayout";
import { selectComparedUnitCount } from "../store/catalog/selectors";
import { useAppSelector } from "../store/hooks";
import { colors, radii, sizes, spacing } from "../theme";
import type { MainTabParams } from "./rootStack";

const TABS = {
  Inspections: { labelKey: "inspections", icon: "clipboard" },
  Team: { labelKey: "team", icon: "people" },
  Catalog: { labelKey: "catalog", icon: "business" },
  Saved: { labelKey: "saved", icon: "heart" },
  Compare: { labelKey: "compare", icon: "git-compare" },
} as const satisfies Record<keyof MainTabParams, object>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const focusedRoute = state.routes[state.index];
  // Complex detail pins its own action where the tab bar would be.
  if (
    focusedRoute &&
    getFocusedRouteNameFromRoute(focusedRoute) === "ComplexDetail"
  )
    return null;

  function selectTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== focusedRoute && !event.defaultPrevented)
      navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name as keyof MainTabParams}
            isSelected={route === focusedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: keyof MainTabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const badgeCount = useAppSelector((state) =>
    name === "Compare" ? selectComparedUnitCount(state) : 0,
  );
  const { isCompact } = useWindowLayout();
  const { labelKey, icon } = TABS[name];
  const label = t(`common.tabs.${labelKey}`);
  const color = isSelected ? "navy" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label} ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          commonStyles.centered,
          styles.indicator,
          isSelected && styles.selectedIndicator,
        ]}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={22}
          color={color}
        />
      </View>
      <Text
        variant="tab"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.maxFormWidth },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.xs + 2,
  },
  indicator: { width: 56, height: 30, borderRadius: radii.round },
  compactLabel: { letterSpacing: -0.5 },
  selectedIndicator: { backgroundColor: colors.tintStrong },
  badge: { position: "absolute", top: 2, left: "50%", marginLeft: spacing.sm },
});
