import { type ReactNode, useEffect, useRef } from "react";
import { type ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { sizes, spacing } from "../../theme";
import { ScrollArea } from "./ScrollArea";

/** Room for the field's error message. */
const CLEARANCE_BELOW_INPUT = sizes.input;

interface SheetScrollAreaProps {
  bottomInset: number;
  children: ReactNode;
}

/** The keyboard shrinks a sheet, so this scrolls the focused input back into view. */
export function SheetScrollArea({
  bottomInset,
  children,
}: SheetScrollAreaProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const offset =
            y + height + CLEARANCE_BELOW_INPUT - viewportHeight.current;
          scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollArea
      ref={scrollViewRef}
      style={styles.scrollArea}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { marginBottom: bottomInset }]}
      >
        {children}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
