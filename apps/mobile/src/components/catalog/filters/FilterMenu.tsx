import {
  listActiveFilters,
  type Unit,
  type UnitFilters,
} from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, CountBadge } from "../../ui";
import { FilterSheet } from "./FilterSheet";

interface FilterMenuProps {
  units: Unit[];
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
}

export function FilterMenu(props: FilterMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = listActiveFilters(props.filters).length;
  const label = t("catalog.filters.title");
  return (
    <>
      <Chip
        icon="options-outline"
        label={label}
        aria-label={activeCount > 0 ? `${label} ${activeCount}` : label}
        isSelected={activeCount > 0}
        onPress={() => setIsOpen(true)}
      >
        {activeCount > 0 && (
          <CountBadge count={activeCount} background="surface" color="navy" />
        )}
      </Chip>
      <FilterSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
