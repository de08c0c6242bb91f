import { StyleSheet, View } from "react-native";
import { type ColorToken, spacing } from "../../theme";
import { commonStyles, Icon, type IconName, Text } from "../ui";

interface StatusLabelProps {
  label: string;
  icon: IconName;
  color: ColorToken;
}

/** A short status, with an icon so that it does not rest on colour. */
export function StatusLabel({ label, icon, color }: StatusLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="metadata"
        weight="medium"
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
