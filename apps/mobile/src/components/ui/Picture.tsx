import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useReconnectCount } from "../../hooks/useReconnectCount";
import { colors, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface PictureProps extends Pick<
  ImageProps,
  "contentFit" | "allowDownscaling" | "onLoad" | "onError"
> {
  /** Null shows the placeholder. */
  uri: string | null;
  /** Loaded when uri fails: a thumbnail may be in the disk cache while the full image is not. */
  fallbackUri?: string | null;
  /** Omit for a decorative image. */
  label?: string;
  placeholderText?: string;
  style?: StyleProp<ViewStyle>;
}

/** A disk-cached image with a placeholder. A failed image is requested again on reconnect. */
export function Picture({
  uri,
  fallbackUri,
  label = "",
  placeholderText,
  contentFit = "cover",
  onError,
  style,
  ...imageProps
}: PictureProps) {
  const reconnectCount = useReconnectCount();
  // Keyed by URI, because lists recycle this component for other images.
  const [reconnectCountByFailedUri, setReconnectCountByFailedUri] = useState<
    Record<string, number>
  >({});
  const shownUri = [uri, fallbackUri].find(
    (candidate) =>
      candidate && reconnectCountByFailedUri[candidate] !== reconnectCount,
  );

  if (!shownUri) {
    return (
      <View
        style={[commonStyles.centered, styles.frame, style, styles.placeholder]}
      >
        <Icon name="image-outline" size={26} color="textPlaceholder" />
        {placeholderText ? (
          <Text variant="caption" color="textSecondary" align="center">
            {placeholderText}
          </Text>
        ) : null}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.frame,
        contentFit === "cover" && styles.photoBackground,
        style,
      ]}
    >
      <Image
        source={{ uri: shownUri }}
        recyclingKey={shownUri}
        // A local file is private to its user and must not be copied into the shared disk cache.
        cachePolicy={shownUri.startsWith("http") ? "memory-disk" : "memory"}
        contentFit={contentFit}
        accessible={label !== ""}
        accessibilityLabel={label}
        style={commonStyles.fill}
        {...imageProps}
        onError={(event) => {
          setReconnectCountByFailedUri((counts) => ({
            ...counts,
            [shownUri]: reconnectCount,
          }));
          onError?.(event);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  photoBackground: { backgroundColor: colors.surfaceMuted },
  placeholder: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 0,
    backgroundColor: colors.surfaceMuted,
  },
});
