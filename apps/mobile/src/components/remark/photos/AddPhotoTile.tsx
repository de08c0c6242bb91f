import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Icon, type IconName, Text, Touchable } from "../../ui";
import { PhotoCell } from "./PhotoGrid";

interface AddPhotoTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function AddPhotoTile({ label, icon, onPress }: AddPhotoTileProps) {
  return (
    <PhotoCell>
      <Touchable
        aria-label={label}
        style={[commonStyles.centered, styles.tile]}
        onPress={onPress}
      >
        <Icon name={icon} size={26} color="accent" />
        <Text variant="caption" weight="semibold" color="accent" align="center">
          {label}
        </Text>
      </Touchable>
    </PhotoCell>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    gap: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.sky,
    backgroundColor: colors.tint,
  },
});
