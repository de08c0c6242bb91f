import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors, type ColorToken } from "../../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = "navy",
}: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
