import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { colors, type ColorToken, radii, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const PALETTES = {
  primary: { foreground: "textInverse", background: "navy", border: "navy" },
  secondary: { foreground: "navy", background: "surface", border: "outline" },
  danger: {
    foreground: "error",
    background: "surface",
    border: "errorOutline",
  },
  destructive: {
    foreground: "textInverse",
    background: "errorFill",
    border: "errorFill",
  },
  disabled: {
    foreground: "textSecondary",
    background: "divider",
    border: "divider",
  },
} as const satisfies Record<string, Record<string, ColorToken>>;

const HEIGHTS = {
  small: sizes.inspectionTouchTarget,
  medium: sizes.button,
  large: sizes.inspectionButton,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof PALETTES, "disabled">;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { foreground, background, border } =
    PALETTES[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        {
          minHeight: HEIGHTS[size],
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === "small" ? "body" : "control"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
