import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Icon } from "./Icon";

interface SelectionMarkProps {
  shape: "checkbox" | "radio";
  isSelected: boolean;
}

/** The visual part of a checkbox or radio button; the enclosing control has the role and state. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps) {
  return (
    <View
      style={[
        commonStyles.centered,
        styles.mark,
        styles[shape],
        isSelected && styles.selected,
      ]}
    >
      {isSelected && shape === "checkbox" && (
        <Icon name="checkmark" size={16} color="textInverse" />
      )}
      {isSelected && shape === "radio" && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 1.5, borderColor: colors.textPlaceholder },
  checkbox: { width: 22, height: 22, borderRadius: radii.pill },
  radio: { width: 24, height: 24, borderRadius: radii.round },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
