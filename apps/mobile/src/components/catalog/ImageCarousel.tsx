import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useServices } from "../../services";
import { spacing } from "../../theme";
import { commonStyles, Picture } from "../ui";
import { ImageViewer } from "../viewer/ImageViewer";
import { PictureButton } from "./PictureButton";

export interface CatalogImage {
  path: string;
  label: string;
  isPlan: boolean;
}

export function useCatalogImages(
  planUrl: string | null,
  photoUrls: string[],
): CatalogImage[] {
  const { t } = useTranslation();
  const photos = photoUrls.map((path, index) => ({
    path,
    label: t("catalog.images.photo", { number: index + 1 }),
    isPlan: false,
  }));
  return planUrl === null
    ? photos
    : [
        { path: planUrl, label: t("catalog.images.plan"), isPlan: true },
        ...photos,
      ];
}

interface ImageCarouselProps {
  /** The heading of the full-screen viewer. */
  title: string;
  images: CatalogImage[];
  height: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** Drawn over the images; it takes no touches. */
  children?: ReactNode;
}

/** Paged images. A tap opens the page in the full-screen viewer. */
export function ImageCarousel({
  title,
  images,
  height,
  pageIndex,
  onPageChange,
  children,
}: ImageCarouselProps) {
  const { t } = useTranslation();
  const { Pager } = useServices().device;
  const getMediaUrl = useMediaUrl();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function getPictureProps({ path, isPlan }: CatalogImage) {
    return {
      uri: getMediaUrl(path, "full"),
      fallbackUri: getMediaUrl(path, "thumbnail"),
      placeholderText: t(
        isPlan ? "catalog.images.planNotSaved" : "catalog.images.photoNotSaved",
      ),
    };
  }

  if (images.length === 0)
    return (
      <Picture
        uri={null}
        placeholderText={t("catalog.images.noPhotos")}
        style={{ height }}
      />
    );

  return (
    <View>
      <Pager
        pageIndex={pageIndex}
        onPageChange={onPageChange}
        style={{ height }}
      >
        {images.map((image, index) => (
          <PictureButton
            key={image.label}
            label={t("catalog.images.openFullScreen", {
              image: image.label,
            })}
            onPress={() => setViewerIndex(index)}
          >
            {/* Full-size bitmaps are large, so only the neighbours of the page stay mounted. */}
            {Math.abs(index - pageIndex) <= 1 && (
              <Picture
                {...getPictureProps(image)}
                contentFit={image.isPlan ? "contain" : "cover"}
                style={[commonStyles.fill, image.isPlan && styles.plan]}
              />
            )}
          </PictureButton>
        ))}
      </Pager>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        {children}
      </View>
      <ImageViewer
        title={title}
        images={images}
        openedIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
        renderImage={(image, pictureProps) => (
          <Picture
            {...pictureProps}
            {...getPictureProps(image)}
            label={image.label}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { paddingHorizontal: spacing.gutter },
  overlay: { pointerEvents: "none" },
});
