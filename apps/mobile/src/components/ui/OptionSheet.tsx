import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme";
import { commonStyles } from "./commonStyles";
import { SelectionMark } from "./SelectionMark";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, label }, index) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={[commonStyles.spacedRow, styles.option]}
              onPress={() => {
                onSelect(value);
                sheetProps.onClose();
              }}
            >
              <Text
                variant="control"
                weight={isSelected ? "semibold" : "regular"}
                color={isSelected ? "navy" : "text"}
                style={commonStyles.fill}
              >
                {label}
              </Text>
              <SelectionMark shape="radio" isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { minHeight: sizes.button } });
