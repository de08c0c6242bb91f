import {
  estimateMortgage,
  MORTGAGE_LIMITS,
  type MortgageField,
  parseMortgageForm,
} from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { NO_VALUE } from "../../../i18n/formatters";
import { mortgageFormChanged } from "../../../store/catalog/mortgageSlice";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, FormField, Text, TextField } from "../../ui";
import { StorageResetNotice } from "../shortlist/StorageNotice";

const MAX_INPUT_LENGTH = 6;

export function MortgageCalculator({ price }: { price: number }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const form = useAppSelector((state) => state.mortgage);
  const { terms, invalidFields } = parseMortgageForm(form);
  const estimate = terms && estimateMortgage(price, terms);

  function renderField(field: MortgageField) {
    const label = t(`catalog.mortgage.fields.${field}`);
    const isInvalid = invalidFields.includes(field);
    return (
      <FormField
        label={label}
        error={
          isInvalid
            ? t("catalog.mortgage.rangeError", MORTGAGE_LIMITS[field])
            : null
        }
      >
        <TextField
          aria-label={label}
          value={form[field]}
          onChangeText={(text) =>
            dispatch(mortgageFormChanged({ [field]: text }))
          }
          isInvalid={isInvalid}
          keyboardType={field === "termYears" ? "number-pad" : "decimal-pad"}
          returnKeyType="done"

          maxLength={MAX_INPUT_LENGTH}
        />
      </FormField>
    );
  }

  return (
    <View style={styles.calculator}>
      <Text role="heading" variant="header" color="navy">
        {t("catalog.mortgage.title")}
      </Text>
      <StorageResetNotice recordName="mortgage" />
      {/* Above the fields, where the keyboard does not cover it. */}
      <View accessible aria-live="polite" style={styles.result}>
        <Text variant="metadata" color="textSecondary">
          {t("catalog.mortgage.monthlyPayment")}
        </Text>
        <Text variant="title" color="navy">
          {estimate ? formatPrice(estimate.monthlyPayment) : NO_VALUE}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {estimate
            ? t("catalog.mortgage.breakdown", {
                downPayment: formatPrice(estimate.downPayment),
                loanAmount: formatPrice(estimate.loanAmount),
              })
            : t("catalog.mortgage.incomplete")}
        </Text>
      </View>
      {renderField("downPaymentPercent")}
      <View style={styles.fieldRow}>
        <View style={commonStyles.fill}>{renderField("termYears")}</View>
        <View style={commonStyles.fill}>
          {renderField("annualRatePercent")}
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {t("catalog.mortgage.disclaimer")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { gap: spacing.md },
  result: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  fieldRow: { flexDirection: "row", gap: spacing.sm },
});
