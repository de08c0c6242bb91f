import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "aria-label" | "children"> {
  label: string;
  "aria-label"?: string;
  /** With role "checkbox" or "radio", this is also the checked state. */
  isSelected?: boolean;
  variant?: "outlined" | "tinted";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shown after the label, for example a count. */
  children?: ReactNode;
}

export function Chip({
  label,
  isSelected = false,
  variant = "outlined",
  icon,
  trailingIcon,
  children,
  role = "button",
  style,
  ...props
}: ChipProps) {
  const color = isSelected ? "textInverse" : "navy";
  return (
    <Touchable
      aria-label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      style={[
        styles.chip,
        variant === "tinted" && styles.tinted,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        weight={variant === "tinted" ? "medium" : "semibold"}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
  label: { flexShrink: 1 },
});
