import {
  type FilterRange,
  listCompletionQuarters,
  RANGE_BOUNDS,
  type Unit,
} from "@novosel/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { commonStyles, FormField } from "../../ui";
import { SelectField } from "../SelectField";

interface QuarterRangeFieldProps {
  /** The options are the completion quarters of these units. */
  units: Unit[];
  range: FilterRange<string>;
  isInvalid: boolean;
  onChange: (range: FilterRange<string>) => void;
}

export function QuarterRangeField({
  units,
  range,
  isInvalid,
  onChange,
}: QuarterRangeFieldProps) {
  const { t } = useTranslation();
  const { formatQuarter, formatCompletion } = useFormatters();
  const unitQuarters = useMemo(() => listCompletionQuarters(units), [units]);
  // A selected quarter stays an option after its last unit is sold.
  const quarters = [...new Set([...unitQuarters, range.min, range.max])]
    .filter((quarter) => quarter !== null)
    .sort();
  if (quarters.length === 0) return null;

  const label = t("catalog.filters.labels.completion");
  const options = [
    {
      value: null,
      label: t("catalog.filters.any"),
      shortLabel: t("catalog.filters.placeholder"),
    },
    ...quarters.map((value) => ({
      value,
      label: formatCompletion(value),
      shortLabel: formatQuarter(value),
    })),
  ];

  return (
    <FormField
      label={label}
      error={isInvalid ? t("catalog.filters.errors.startAfterEnd") : null}
    >
      <View style={commonStyles.row}>
        {RANGE_BOUNDS.map((bound) => (
          <SelectField
            key={bound}
            label={label}
            sheetTitle={t(`catalog.filters.quarterLabels.${bound}`)}
            prefix={t(`catalog.filters.quarterBounds.${bound}`)}
            options={options}
            selectedValue={range[bound]}
            isInvalid={isInvalid && bound === "min"}
            onSelect={(quarter) => onChange({ ...range, [bound]: quarter })}
          />
        ))}
      </View>
    </FormField>
  );
}
