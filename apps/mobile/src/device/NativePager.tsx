import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "./pager";

export function NativePager({
  pageIndex,
  onPageChange,
  isScrollEnabled = true,
  style,
  children,
}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const shownPageIndex = useRef(pageIndex);

  // Without animation, because an animated jump reports the pages that it passes.
  useEffect(() => {
    if (shownPageIndex.current !== pageIndex)
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={style}
      initialPage={initialPageIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={({ nativeEvent }) => {
        shownPageIndex.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
