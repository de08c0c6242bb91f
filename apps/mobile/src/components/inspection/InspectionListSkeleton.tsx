import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { colors, spacing } from "../../theme";
import { commonStyles, Skeleton, SkeletonBlock } from "../ui";

const ROW_COUNT = 3;

export function InspectionListSkeleton() {
  const { columnCount } = useWindowLayout();
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <CardSkeleton key={columnIndex} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

function CardSkeleton() {
  return (
    <View style={[commonStyles.card, styles.card]}>
      <View style={styles.row}>
        <SkeletonBlock width={64} height={64} />
        <View style={styles.lines}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="75%" height={12} />
        </View>
      </View>
      <SkeletonBlock height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.md, borderColor: colors.divider },
  row: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, justifyContent: "space-evenly" },
});
