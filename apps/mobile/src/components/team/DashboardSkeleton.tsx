import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { commonStyles, Skeleton, SkeletonBlock } from "../ui";

export function DashboardSkeleton() {
  return (
    <Skeleton style={styles.dashboard}>
      <SkeletonBlock height={124} />
      <SkeletonBlock width="75%" />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}

/** For a table or list whose surroundings are already shown. */
export function RowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton style={styles.inline}>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={[commonStyles.row, styles.row]}>
      <View style={styles.lines}>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </View>
      <SkeletonBlock width={88} height={20} />
    </View>
  ));
}

const styles = StyleSheet.create({
  dashboard: { paddingTop: spacing.xs },
  inline: { flex: undefined, padding: 0 },
  row: { paddingVertical: spacing.xs + 2 },
  lines: { flex: 1, gap: spacing.xs + 2 },
});
