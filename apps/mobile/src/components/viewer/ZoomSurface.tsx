import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue } from "react-native-reanimated";
import { commonStyles } from "../ui";
import { useZoom, type ZoomCallbacks } from "./useZoom";
import { calculateLayout, type Size } from "./zoomGeometry";

export interface ZoomSurfaceHandle {
  resetZoom(): void;
}

interface ZoomSurfaceProps extends ZoomCallbacks {
  ref?: Ref<ZoomSurfaceHandle>;
  /** The image's width / height; null until it has loaded. */
  aspectRatio: number | null;
  padding?: number;
  /** Renders into a box that has exactly the image's bounds. */
  children: (scale: SharedValue<number>) => ReactNode;
}

/** Fills its parent, fits an image into it, and zooms by pinch, pan and double tap. */
export function ZoomSurface({
  ref,
  aspectRatio,
  padding,
  children,
  ...callbacks
}: ZoomSurfaceProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const layout = useMemo(
    () => calculateLayout(viewport, aspectRatio, padding),
    [viewport, aspectRatio, padding],
  );
  const { gesture, transformStyle, scale, isZoomed, resetZoom } = useZoom(
    layout,
    callbacks,
  );
  useImperativeHandle(ref, () => ({ resetZoom }));

  // The detector's view is never transformed, so events are in viewport coordinates.
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View
        testID="zoom-viewport"
        collapsable={false}
        style={[commonStyles.centered, styles.viewport]}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => {
          // A covered screen may report an empty layout, which would reset the translation.
          if (width > 0) setViewport({ width, height });
        }}
      >
        <Animated.View
          testID="zoom-image"
          style={[styles.image, layout.image, transformStyle]}
        >
          {children(scale)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  image: { position: "absolute", pointerEvents: "none" },
});
