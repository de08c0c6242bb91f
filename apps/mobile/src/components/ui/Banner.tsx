import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, type Tone, tones } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface BannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
  action?: { label: string; onPress: () => void };
  /** Rounded, for use inside padded content instead of from edge to edge. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon,
  tone,
  action,
  isInset,
  style,
}: BannerProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        commonStyles.row,
        styles.banner,
        isInset && styles.inset,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} color={foreground} />
      <Text
        variant="metadata"
        weight="semibold"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  inset: { borderRadius: radii.card, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
});
