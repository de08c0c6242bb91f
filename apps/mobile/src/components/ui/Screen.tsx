import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../theme";

interface ScreenProps {
  children: ReactNode;
  isDark?: boolean;
  /** The content starts with a photo that extends under the status bar. */
  hasPhotoHeader?: boolean;
}

/** Keeps content clear of the status bar and side cut-outs, and limits its width on tablets. */
export function Screen({
  children,
  isDark = false,
  hasPhotoHeader = false,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        isDark && styles.dark,
        {
          paddingTop: hasPhotoHeader ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {(isDark || hasPhotoHeader) && <LightStatusBar />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Covered screens stay mounted, so the style applies only while this one is focused. */
function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.surface },
  dark: { backgroundColor: colors.surfaceDark },
  content: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth },
});
