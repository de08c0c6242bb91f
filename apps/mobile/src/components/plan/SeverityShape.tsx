import type { Severity } from "@novosel/domain";
import type { StyleProp, ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, severityColors } from "../../theme";

/** A circle, a square and a diamond, so that severity does not rest on colour alone. */
const OUTLINES: Record<Severity, string> = {
  minor: "M16 1.5a14.5 14.5 0 1 0 0 29a14.5 14.5 0 1 0 0-29z",
  major: "M10 2h12q8 0 8 8v12q0 8-8 8h-12q-8 0-8-8v-12q0-8 8-8z",
  critical:
    "M11.5 3q4.5-4 9 0l8.5 8.5q4 4.5 0 9l-8.5 8.5q-4.5 4-9 0l-8.5-8.5q-4-4.5 0-9z",
};

interface SeverityShapeProps {
  severity: Severity;
  size: number;
  /** Sets the shape off from the lines of a plan. */
  hasOutline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SeverityShape({
  severity,
  size,
  hasOutline = false,
  style,
}: SeverityShapeProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 32 32"
      style={style}
      aria-hidden
    >
      <Path
        d={OUTLINES[severity]}
        fill={colors[severityColors[severity].fill]}
        stroke={colors.surface}
        strokeWidth={hasOutline ? 2 : 0}
      />
    </Svg>
  );
}
