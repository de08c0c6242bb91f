import {
  type NumberFilterName,
  parsePriceInput,
  RANGE_BOUNDS,
  type RangeBound,
  type RangeInput,
  type RangeInputError,
} from "@novosel/domain";
import { useTranslation } from "react-i18next";
import {
  type KeyboardTypeOptions,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme";
import { commonStyles, FormField, Text, TextField } from "../../ui";

const MAX_INPUT_LENGTH = 18;

const KEYBOARD_TYPES: Record<NumberFilterName, KeyboardTypeOptions> = {
  price: "number-pad",
  area: "decimal-pad",
  // Floors may be negative, and no numeric keypad of iOS has a minus sign.
  floor: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};

interface NumberRangeFieldProps {
  name: NumberFilterName;
  range: RangeInput;
  error: RangeInputError | null;
  onChange: (range: RangeInput) => void;
}

export function NumberRangeField({
  name,
  range,
  error,
  onChange,
}: NumberRangeFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t(`catalog.filters.labels.${name}`);

  // On blur only: reformatting while the buyer types would move the caret.
  function groupPriceDigits(bound: RangeBound) {
    const price = parsePriceInput(range[bound]);
    if (price !== null && Number.isFinite(price))
      onChange({ ...range, [bound]: formatNumber(price) });
  }

  return (
    <FormField
      label={label}
      error={error && t(`catalog.filters.errors.${error.reason}`)}
    >
      <View style={commonStyles.row}>
        {RANGE_BOUNDS.map((bound) => (
          <TextField
            key={bound}
            aria-label={`${label}: ${t(`catalog.filters.numberBounds.${bound}`)}`}
            leading={
              <Text aria-hidden color="textSecondary">
                {t(`catalog.filters.numberBounds.${bound}`)}
              </Text>
            }
            placeholder={t("catalog.filters.placeholder")}
            value={range[bound]}
            onChangeText={(text) => onChange({ ...range, [bound]: text })}
            onBlur={
              name === "price" ? () => groupPriceDigits(bound) : undefined
            }
            isInvalid={error?.bound === bound}
            keyboardType={KEYBOARD_TYPES[name]}
            returnKeyType="done"
            autoCorrect={false}
            maxLength={MAX_INPUT_LENGTH}
            style={styles.input}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, gap: spacing.xs + 2, paddingRight: spacing.xs },
});
