import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../ui";

/** Keeps content that has no BottomBar clear of the home indicator. */
export function BottomInset({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[commonStyles.fill, { paddingBottom: insets.bottom }]}>
      {children}
    </View>
  );
}
