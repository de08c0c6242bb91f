import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../../theme";
import { commonStyles } from "../../ui";

interface KeyboardSafeFormProps {
  footer: ReactNode;
  children: ReactNode;
}

/** The footer rides on top of the keyboard, and the caret is scrolled to stay above the footer. */
export function KeyboardSafeForm({ footer, children }: KeyboardSafeFormProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer's clearance for it slides under the keyboard.
  const coveredHeight = Math.max(0, useSafeAreaInsets().bottom - spacing.md);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={commonStyles.fill}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredHeight }}
        style={styles.footer}
        onLayout={({ nativeEvent }) =>
          setFooterHeight(nativeEvent.layout.height)
        }
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.surface },
});
