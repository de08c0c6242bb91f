import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, type ColorToken, radii, spacing } from "../../theme";
import { Text } from "./Text";

interface CountBadgeProps {
  count: number;
  background?: ColorToken;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  background = "accent",
  color = "textInverse",
  style,
}: CountBadgeProps) {
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <Text
        variant="tab"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
