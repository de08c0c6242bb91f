import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme";
import { commonStyles, Icon } from "../ui";
import { RemarkPhoto } from "./RemarkPhoto";

const THUMBNAIL_SIZE = 48;

interface RemarkThumbnailProps {
  inspectionId: string;
  /** Undefined for a remark without photos. */
  photoId: string | undefined;
}

export function RemarkThumbnail({
  inspectionId,
  photoId,
}: RemarkThumbnailProps) {
  return photoId ? (
    <RemarkPhoto
      inspectionId={inspectionId}
      photoId={photoId}
      style={styles.thumbnail}
    />
  ) : (
    <View style={[commonStyles.centered, styles.thumbnail, styles.textOnly]}>
      <Icon name="document-text-outline" size={22} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
  },
  textOnly: { backgroundColor: colors.tint },
});
