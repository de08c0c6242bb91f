import {
  buildCharacteristicRows,
  type ComparisonRow,
  findBestPricePerM2Indexes,
  type Unit,
} from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../useFormatters";
import type { ComplexById } from "./useComplexById";
import { useUnitFacts } from "./useUnitFacts";

export interface HighlightedRow extends ComparisonRow {
  /** The columns that hold the row's best value. */
  bestIndexes?: number[];
}

/** Returns the rows in which at least one unit has a value. */
export function useComparisonRows(
  units: Unit[],
  complexById: ComplexById,
): HighlightedRow[] {
  const { t } = useTranslation();
  const { formatPricePerM2, formatBuilding, formatSection } = useFormatters();
  const facts = useUnitFacts();

  const rows: HighlightedRow[] = [
    {
      label: t("catalog.unit.fields.pricePerM2"),
      values: units.map(formatPricePerM2),
      bestIndexes: findBestPricePerM2Indexes(units),
    },
    ...facts.map(({ label, formatValue }) => ({
      label,
      values: units.map(formatValue),
    })),
    {
      label: t("catalog.unit.fields.district"),
      values: units.map(
        (unit) => complexById.get(unit.complexId)?.district || null,
      ),
    },
    {
      label: t("catalog.unit.fields.location"),
      values: units.map(
        (unit) =>
          [formatBuilding(unit.building), formatSection(unit.section)]
            .join("\n")
            .trim() || null,
      ),
    },
    ...buildCharacteristicRows(units),
  ];
  return rows.filter(({ values }) => values.some((value) => value !== null));
}
