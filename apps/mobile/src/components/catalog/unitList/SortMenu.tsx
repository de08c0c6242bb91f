import { UNIT_SORTS, type UnitSort } from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, commonStyles, OptionSheet } from "../../ui";

interface SortMenuProps {
  /** One of UNIT_SORTS. */
  sort: UnitSort;
  onChange: (sort: UnitSort) => void;
}

export function SortMenu({ sort, onChange }: SortMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const describeSort = ({ field, direction }: UnitSort) =>
    t(`catalog.sort.${field}.${direction}`);
  return (
    <>
      <Chip
        label={t(`catalog.sort.fields.${sort.field}`)}
        aria-label={t("catalog.sort.button", { sort: describeSort(sort) })}
        trailingIcon={
          sort.direction === "ascending" ? "arrow-up" : "arrow-down"
        }
        onPress={() => setIsOpen(true)}
        style={commonStyles.shrink}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t("catalog.sort.title")}
        options={UNIT_SORTS.map((value) => ({
          value,
          label: describeSort(value),
        }))}
        selectedValue={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
