import { createContext, type ReactNode, use } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { commonStyles } from "../ui";

const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

interface HorizontalScrollAreaProps {
  contentWidth: number;
  children: ReactNode;
}

/** Fills the screen with a table that may be wider than it. The table scrolls vertically by itself. */
export function HorizontalScrollArea({
  contentWidth,
  children,
}: HorizontalScrollAreaProps) {
  const scrollOffset = useSharedValue(0);
  const trackOffset = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.x),
  );
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={trackOffset}
      style={commonStyles.fill}
    >
      <View style={{ width: contentWidth }}>
        <ScrollOffsetContext value={scrollOffset}>
          {children}
        </ScrollOffsetContext>
      </View>
    </Animated.ScrollView>
  );
}

interface PinnedLabelProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Stays in view while the enclosing HorizontalScrollArea scrolls. */
export function PinnedLabel({ children, style }: PinnedLabelProps) {
  const scrollOffset = use(ScrollOffsetContext);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset?.get() ?? 0 }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
