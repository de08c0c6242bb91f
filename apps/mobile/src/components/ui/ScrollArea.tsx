import type { Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scroll view that a hardware keyboard can focus, and whose controls work with the keyboard open. */
export function ScrollArea(props: ScrollAreaProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  );
}
