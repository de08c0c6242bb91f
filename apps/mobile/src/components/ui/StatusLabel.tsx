import { StyleSheet, View } from "react-native";
import { type ColorToken, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatusLabelProps {
  label: string;
  icon: IconName;
  color: ColorToken;
  isSmall?: boolean;
}

/** A short status, with an icon so that it does not rest on colour. */
export function StatusLabel({
  label,
  icon,
  color,
  isSmall = false,
}: StatusLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={isSmall ? 14 : 16} color={color} />
      <Text
        variant={isSmall ? "caption" : "metadata"}
        weight={isSmall ? "semibold" : "medium"}
        color={color}
        style={commonStyles.shrink}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
