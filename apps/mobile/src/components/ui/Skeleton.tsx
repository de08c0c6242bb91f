import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors, radii, spacing } from "../../theme";

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing loading state, composed of SkeletonBlock in the shape of the content. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  width,
  height = 16,
  style,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height }, style]} />;
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: "hidden",
    gap: spacing.md,
    padding: spacing.gutter,
  },
  block: { borderRadius: radii.card, backgroundColor: colors.divider },
});
