import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { commonStyles, Skeleton, SkeletonBlock } from "../ui";

const CARD_COUNT = 3;

export function InspectionListSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={[commonStyles.card, styles.card]}>
          <View style={styles.summary}>
            <SkeletonBlock width={64} height={64} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="40%" height={12} />
              <SkeletonBlock width="75%" height={12} />
            </View>
          </View>
          <SkeletonBlock height={6} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: colors.divider },
  summary: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, justifyContent: "space-evenly" },
});
