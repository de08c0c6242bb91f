import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import { commonStyles, Icon, Text } from "../../ui";

interface PriceChangeProps {
  /** The current price less the earlier one. */
  difference: number;
  label: string;
}

export function PriceChange({ difference, label }: PriceChangeProps) {
  const color = difference < 0 ? "success" : "warning";
  return (
    <View style={styles.line}>
      <Icon
        name={difference < 0 ? "trending-down" : "trending-up"}
        size={16}
        color={color}
      />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        style={commonStyles.shrink}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.xs },
});
