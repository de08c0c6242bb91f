import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Text } from "./Text";

interface StatTilesProps {
  tiles: readonly { value: string; label: string }[];
}

export function StatTiles({ tiles }: StatTilesProps) {
  return (
    <View style={styles.row}>
      {tiles.map(({ value, label }) => (
        <View key={label} accessible style={[commonStyles.card, styles.tile]}>
          <Text
            variant="title"
            color="navy"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1, paddingVertical: spacing.sm + 2, paddingRight: spacing.xs },
});
