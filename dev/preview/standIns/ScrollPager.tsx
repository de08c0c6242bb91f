import type { PagerProps } from "@novosel/mobile/device/pager";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

export function ScrollPager({
  pageIndex,
  onPageChange,
  isScrollEnabled = true,
  style,
  children,
}: PagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledPageIndex = useRef(0);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (width === 0 || scrolledPageIndex.current === pageIndex) return;
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)
      }
    >
      <ScrollView
        ref={scrollViewRef}
        testID="pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          scrolledPageIndex.current = Math.round(
            nativeEvent.contentOffset.x / width,
          );
          if (scrolledPageIndex.current !== pageIndex)
            onPageChange(scrolledPageIndex.current);
        }}
      >
        {children.map((page) => (
          <View key={page.key} style={{ width, height }}>
            {page}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
