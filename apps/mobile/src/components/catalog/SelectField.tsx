import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { commonStyles, Icon, OptionSheet, Text, Touchable } from "../ui";

interface SelectFieldProps<Value> {
  label: string;
  sheetTitle?: string;
  prefix?: string;
  options: readonly { value: Value; label: string; shortLabel?: string }[];
  selectedValue: Value;
  isInvalid?: boolean;
  onSelect: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  sheetTitle = label,
  prefix,
  isInvalid,
  ...selection
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const option = selection.options.find(
    ({ value }) => value === selection.selectedValue,
  );
  const valueText = option?.shortLabel ?? option?.label;
  const isEmpty = selection.selectedValue === null;

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={[`${label}:`, prefix, valueText].filter(Boolean).join(" ")}
        aria-expanded={isOpen}
        onPress={openOptions}
        style={[styles.field, isInvalid && styles.invalid]}
      >
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <Text
          weight={isEmpty ? "regular" : "semibold"}
          color={isEmpty ? "textPlaceholder" : "text"}
          numberOfLines={1}
          style={commonStyles.fill}
        >
          {valueText}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <OptionSheet
        {...selection}
        title={sheetTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
  },
  invalid: {
    borderColor: colors.errorFill,
    boxShadow: `0 0 0 1px ${colors.errorFill}`,
  },
});
