import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../services";
import { colors, sizes, spacing } from "../../theme";
import { commonStyles, FullScreenModal, IconButton, Text } from "../ui";
import { ViewerPage, type ViewerPictureProps } from "./ViewerPage";

interface ImageViewerProps<Image> {
  title: string;
  images: readonly Image[];
  /** The page to open on; null while the viewer is closed. */
  openedIndex: number | null;
  renderImage: (image: Image, pictureProps: ViewerPictureProps) => ReactNode;
  onClose: () => void;
}

/** Full-screen, paged and zoomable images. */
export function ImageViewer<Image>(props: ImageViewerProps<Image>) {
  return (
    <FullScreenModal
      visible={props.openedIndex !== null}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <ViewerContent {...props} />
    </FullScreenModal>
  );
}

function ViewerContent<Image>({
  title,
  images,
  openedIndex,
  renderImage,
  onClose,
}: ImageViewerProps<Image>) {
  const { t } = useTranslation();
  const { Pager } = useServices().device;
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(openedIndex ?? 0);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPage(index: number) {
    setPageIndex(index);
    setIsZoomed(false);
  }

  return (
    // A modal is a separate native root on Android, so gestures need a root view of their own.
    <GestureHandlerRootView
      onAccessibilityEscape={onClose}
      style={[
        styles.viewer,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label={t("common.close")}
          color="textInverse"
          onPress={onClose}
        />
        <Text
          role="heading"
          variant="header"
          color="textInverse"
          numberOfLines={1}
          style={commonStyles.fill}
        >
          {title}
        </Text>
      </View>
      <Pager
        pageIndex={pageIndex}
        onPageChange={showPage}
        isScrollEnabled={!isZoomed}
        style={commonStyles.fill}
      >
        {images.map((image, index) => (
          <View
            key={index}
            aria-hidden={index !== pageIndex}
            style={commonStyles.fill}
          >
            {/* Full-size bitmaps are large, so only the neighbours of the page stay mounted. */}
            {Math.abs(index - pageIndex) <= 1 && (
              <ViewerPage
                renderPicture={(pictureProps) =>
                  renderImage(image, pictureProps)
                }
                onZoomChange={setIsZoomed}
              />
            )}
          </View>
        ))}
      </Pager>
      <View style={[styles.bar, styles.paging]}>
        {images.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t("viewer.previous")}
              color="textInverse"
              disabled={isZoomed || pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <Text aria-live="polite" weight="medium" color="textInverse">
              {t("viewer.position", {
                position: pageIndex + 1,
                total: images.length,
              })}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t("viewer.next")}
              color="textInverse"
              disabled={isZoomed || pageIndex === images.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.surfaceDark },
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  paging: { justifyContent: "center", gap: spacing.xxl },
});
