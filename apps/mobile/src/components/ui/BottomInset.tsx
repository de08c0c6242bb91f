import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps the buttons of an empty state clear of the home indicator, on a screen without a bottom bar. */
export function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
