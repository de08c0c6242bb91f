import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { radii, sizes, spacing } from "../../../theme";
import { commonStyles, Skeleton, SkeletonBlock } from "../../ui";
import { UNIT_THUMBNAIL_SIZE } from "../UnitRow";

const ROW_COUNT = 7;

export function UnitListSkeleton() {
  const { columnCount } = useWindowLayout();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={commonStyles.row}>
        <SkeletonBlock width={104} height={sizes.chip} style={styles.chip} />
        <SkeletonBlock width={88} height={sizes.chip} style={styles.chip} />
      </View>
      <View style={styles.rows}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
          <View
            key={index}
            style={[styles.row, { width: `${100 / columnCount}%` }]}
          >
            <SkeletonBlock
              width={UNIT_THUMBNAIL_SIZE}
              height={UNIT_THUMBNAIL_SIZE}
            />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={22} />
              <SkeletonBlock width="40%" height={12} />
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="65%" height={12} />
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingTop: spacing.xs },
  chip: { borderRadius: radii.round },
  rows: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xxl },
  row: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
