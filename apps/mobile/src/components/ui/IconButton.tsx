import { StyleSheet } from "react-native";
import { colors, type ColorToken, radii, shadows, sizes } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<
  TouchableProps,
  "aria-label" | "children"
> {
  icon: IconName;
  label: string;
  color?: ColorToken;
  iconSize?: number;
  /** Draws a white disc, for use over a photo. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  isFloating,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={(sizes.inspectionTouchTarget - sizes.touchTarget) / 2}
      style={[
        styles.button,
        isFloating && styles.floating,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  floating: {
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  disabled: { opacity: 0.35 },
});
