import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { commonStyles, Icon, type IconName, Text, Touchable } from "../ui";

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionRow({ icon, title, subtitle, onPress }: ActionRowProps) {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={[commonStyles.centered, styles.icon]}>
        <Icon name={icon} />
      </View>
      <View style={commonStyles.fill}>
        <Text weight="semibold">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
});
