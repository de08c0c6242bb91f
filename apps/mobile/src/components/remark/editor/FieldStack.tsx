import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";

export function FieldStack({ children }: { children: ReactNode }) {
  const { isTablet } = useWindowLayout();
  return (
    <View style={[styles.stack, isTablet && styles.tabletStack]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
  tabletStack: { gap: spacing.xxl },
});
