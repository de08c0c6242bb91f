import type { Complex, Unit } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../i18n/formatters";
import {
  buildComplexLink,
  buildUnitLink,
} from "../../navigation/catalogLinking";
import { useServices } from "../../services";
import { useShareAction } from "../useShareAction";
import { useCatalogFormatters } from "./useCatalogFormatters";

/** Shares a short summary with a link that opens the app. */
export function useCatalogSharing() {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const { runShare } = useShareAction(t("catalog.unit.shareFailed"));
  const {
    formatUnitSummary,
    formatPrice,
    formatFromPrice,
    formatFloor,
    formatCompletion,
  } = useCatalogFormatters();

  function shareLines(...lines: (string | undefined)[]) {
    void runShare(() => sharing.shareText(lines.filter(Boolean).join("\n")));
  }

  function shareUnit(unit: Unit, complex: Complex | undefined) {
    shareLines(
      joinDetails(formatUnitSummary(unit), formatPrice(unit.price)),
      joinDetails(
        complex?.name,
        formatFloor(unit.floor, unit.buildingFloorCount),
        unit.completionQuarter && formatCompletion(unit.completionQuarter),
      ),
      buildUnitLink(unit.id),
    );
  }

  function shareComplex({ id, name, address, minPrice }: Complex) {
    shareLines(
      joinDetails(name, minPrice !== null && formatFromPrice(minPrice)),
      address,
      buildComplexLink(id),
    );
  }

  return { shareUnit, shareComplex };
}
