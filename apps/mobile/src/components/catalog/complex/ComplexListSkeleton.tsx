import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { commonStyles, Skeleton, SkeletonBlock } from "../../ui";
import { COVER_ASPECT_RATIO } from "./ComplexCard";

export function ComplexListSkeleton() {
  const { columnCount } = useWindowLayout();
  const columnIndexes = Array.from(
    { length: columnCount },
    (_, index) => index,
  );
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2, 3].map((rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {columnIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.skeletonCard}>
              <SkeletonBlock height="auto" style={styles.skeletonCover} />
              <View style={commonStyles.spacedRow}>
                <SkeletonBlock width="46%" height={18} />
                <SkeletonBlock width="36%" height={18} />
              </View>
              <View style={commonStyles.spacedRow}>
                <SkeletonBlock width="28%" height={12} />
                <SkeletonBlock width="30%" height={12} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingTop: spacing.sm },
  skeletonRow: { flexDirection: "row", gap: spacing.gutter },
  skeletonCard: { flex: 1, gap: spacing.sm },
  skeletonCover: { aspectRatio: COVER_ASPECT_RATIO, marginBottom: spacing.xs },
});
