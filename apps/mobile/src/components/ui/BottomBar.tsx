import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme";
import { Text } from "./Text";

interface BottomBarProps {
  /** Buttons, laid out in a row. */
  children: ReactNode;
  caption?: string;
  /** The tab bar below already keeps clear of the home indicator. */
  isAboveTabBar?: boolean;
}

/** Pins a screen's main action at the bottom. */
export function BottomBar({
  children,
  caption,
  isAboveTabBar = false,
}: BottomBarProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar
    ? spacing.md
    : Math.max(insets.bottom, spacing.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {caption ? (
        <Text variant="metadata" color="textSecondary" align="center">
          {caption}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: "row", gap: spacing.sm },
});
