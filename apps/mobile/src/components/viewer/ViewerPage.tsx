import type { ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { colors } from "../../theme";
import { commonStyles } from "../ui";
import { useAspectRatio } from "./useAspectRatio";
import { ZoomSurface } from "./ZoomSurface";

/** The props that the viewer needs on the Picture of a page. */
export interface ViewerPictureProps extends Pick<
  ImageProps,
  "contentFit" | "allowDownscaling" | "onLoad"
> {
  style: StyleProp<ViewStyle>;
}

interface ViewerPageProps {
  renderPicture: (pictureProps: ViewerPictureProps) => ReactNode;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ViewerPage({ renderPicture, onZoomChange }: ViewerPageProps) {
  const { aspectRatio, onLoad } = useAspectRatio();
  return (
    <ZoomSurface aspectRatio={aspectRatio} onZoomChange={onZoomChange}>
      {() =>
        renderPicture({
          contentFit: "contain",
          allowDownscaling: false,
          onLoad,
          style: [commonStyles.fill, aspectRatio !== null && styles.backing],
        })
      }
    </ZoomSurface>
  );
}

// A plan may have a transparent background.
const styles = StyleSheet.create({
  backing: { backgroundColor: colors.surface },
});
