import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type ColorToken, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = "accent",
  style,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
  },
  label: { flexShrink: 1 },
});
