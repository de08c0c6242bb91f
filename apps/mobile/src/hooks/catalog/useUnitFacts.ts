import type { Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { NO_VALUE } from "../../i18n/formatters";
import { useCatalogFormatters } from "./useCatalogFormatters";

interface UnitFact {
  label: string;
  /** Returns null when the unit has no such value. */
  formatValue: (unit: Unit) => string | null;
}

/** The main figures of a unit, in the order in which Unit detail and Compare show them. */
export function useUnitFacts(): UnitFact[] {
  const { t } = useTranslation();
  const { formatArea, formatFloorValue, formatCompletion } =
    useCatalogFormatters();
  return [
    {
      label: t("catalog.unit.fields.area"),
      formatValue: ({ areaM2 }) => (areaM2 > 0 ? formatArea(areaM2) : NO_VALUE),
    },
    {
      label: t("catalog.unit.fields.rooms"),
      formatValue: ({ rooms }) =>
        rooms === 0 ? t("format.studio") : (rooms?.toString() ?? null),
    },
    { label: t("catalog.unit.fields.floor"), formatValue: formatFloorValue },
    {
      label: t("catalog.unit.fields.completion"),
      formatValue: ({ completionQuarter }) =>
        completionQuarter && formatCompletion(completionQuarter),
    },
  ];
}
