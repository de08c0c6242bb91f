import { useTranslation } from "react-i18next";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import type { ComplexById } from "../../../hooks/catalog/useComplexById";
import type { ShortlistName } from "../../../store/catalog/shortlist";
import { unavailableNoticeDismissed } from "../../../store/catalog/shortlistsSlice";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { Banner } from "../../ui";

const MAX_NAMED_UNIT_COUNT = 4;

interface UnavailableUnitsNoticeProps {
  listName: ShortlistName;
  complexById: ComplexById;
}

export function UnavailableUnitsNotice({
  listName,
  complexById,
}: UnavailableUnitsNoticeProps) {
  const { t } = useTranslation();
  const { formatUnitTitle } = useCatalogFormatters();
  const dispatch = useAppDispatch();
  const units = useAppSelector(
    (state) => state.shortlists[listName].unavailableUnits,
  );
  if (units.length === 0) return null;

  const names = units.slice(0, MAX_NAMED_UNIT_COUNT).map((unit) => {
    const complex = complexById.get(unit.complexId);
    return complex
      ? `${formatUnitTitle(unit)} (${complex.name})`
      : formatUnitTitle(unit);
  });
  if (units.length > names.length)
    names.push(
      t("catalog.shortlist.andMore", { count: units.length - names.length }),
    );

  return (
    <Banner
      tone="info"
      icon="information-circle-outline"
      message={t(`catalog.${listName}.unavailable`, {
        units: names.join(", "),
      })}
      action={{
        label: t("catalog.shortlist.dismiss"),
        onPress: () => dispatch(unavailableNoticeDismissed({ listName })),
      }}
    />
  );
}
