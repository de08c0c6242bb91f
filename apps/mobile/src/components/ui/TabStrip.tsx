import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { ScrollArea } from "./ScrollArea";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** The tabs share the full width. */
  isStretched?: boolean;
}

/** Underlined tabs inside a screen. They scroll when they overflow. */
export function TabStrip<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
  isStretched,
}: TabStripProps<Value>) {
  return (
    <View style={commonStyles.dividerBelow}>
      <ScrollArea
        horizontal
        role="tablist"
        contentContainerStyle={styles.strip}
      >
        {tabs.map(({ value, label, count }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-label={count === undefined ? label : `${label} ${count}`}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[
                styles.tab,
                isStretched && styles.stretched,
                isSelected && styles.selected,
              ]}
            >
              <Text
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "navy" : "textSecondary"}
              >
                {label}
              </Text>
              {count !== undefined && (
                <Text
                  weight="medium"
                  color={isSelected ? "accent" : "textSecondary"}
                >
                  {count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.gutter },
  tab: {
    minHeight: sizes.inspectionTouchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  stretched: { flexGrow: 1 },
  selected: { borderBottomColor: colors.navy },
});
