import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, type ColorToken, radii } from "../../theme";

interface ProgressBarProps {
  /** Each fraction is from 0 to 1. */
  segments: readonly { fraction: number; color: ColorToken }[];
  height?: number;
  trackColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({
  segments,
  height = 6,
  trackColor = "divider",
  style,
}: ProgressBarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height, backgroundColor: colors[trackColor] },
        style,
      ]}
    >
      {segments.map(({ fraction, color }) => (
        <View
          key={color}
          style={{
            width: `${fraction * 100}%`,
            backgroundColor: colors[color],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.round,
  },
});
