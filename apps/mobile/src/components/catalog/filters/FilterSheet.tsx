import {
  createFilterForm,
  EMPTY_FILTERS,
  type FilterForm,
  filterUnits,
  NUMBER_FILTER_NAMES,
  parseFilterForm,
  type Unit,
  type UnitFilters,
} from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { joinDetails } from "../../../i18n/formatters";
import { Button, commonStyles, Sheet } from "../../ui";
import { NumberRangeField } from "./NumberRangeField";
import { QuarterRangeField } from "./QuarterRangeField";
import { RoomGroupField } from "./RoomGroupField";

interface FilterSheetProps {
  isOpen: boolean;
  units: Unit[];
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  isOpen,
  units,
  filters,
  onChange,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A draft outlives a sheet closed by accident, but not a change of the filters that it started from.
  const [draft, setDraft] = useState<{
    baseFilters: UnitFilters;
    form: FilterForm;
  } | null>(null);
  if (draft !== null && draft.baseFilters !== filters) setDraft(null);

  const form = draft?.form ?? createFilterForm(filters, formatNumber);
  const { filters: draftFilters, errors } = parseFilterForm(form);
  const matchCount = draftFilters && filterUnits(units, draftFilters).length;

  function changeForm(changes: Partial<FilterForm>) {
    setDraft({ baseFilters: filters, form: { ...form, ...changes } });
  }

  function resetFilters() {
    setDraft(null);
    onChange(EMPTY_FILTERS);
  }

  function applyFilters() {
    if (draftFilters) onChange(draftFilters);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t("catalog.filters.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("catalog.filters.reset")}
            onPress={resetFilters}
            style={styles.reset}
          />
          <Button
            label={joinDetails(
              t("catalog.filters.apply"),
              matchCount !== null &&
                t("catalog.filters.matchCount", { count: matchCount }),
            )}
            isDisabled={draftFilters === null}
            onPress={applyFilters}
            style={commonStyles.fill}
          />
        </>
      }
    >
      {units.some((unit) => unit.rooms !== null) && (
        <RoomGroupField
          roomGroups={form.roomGroups}
          onChange={(roomGroups) => changeForm({ roomGroups })}
        />
      )}
      {NUMBER_FILTER_NAMES.map((name) => (
        <NumberRangeField
          key={name}
          name={name}
          range={form[name]}
          error={errors[name]}
          onChange={(range) => changeForm({ [name]: range })}
        />
      ))}
      <QuarterRangeField
        units={units}
        range={form.completion}
        isInvalid={errors.completion !== null}
        onChange={(completion) => changeForm({ completion })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reset: { minWidth: "30%" } });
