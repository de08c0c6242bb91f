import { calculatePricePerM2, type Unit } from "@novosel/domain";
import type { TFunction } from "i18next";

export const NO_VALUE = "—";

export function createNumberFormatters(locale: string, t: TFunction) {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
  });
  const areaFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });

  /** "1,234.5" */
  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** "9,850,000 ₽" */
  function formatPrice(price: number): string {
    return t("format.price", { value: formatNumber(price) });
  }

  /** "9.85M ₽". Hermes does not support compact notation on every OS version. */
  function formatShortPrice(price: number): string {
    if (price >= 1_000_000)
      return t("format.priceInMillions", {
        value: formatNumber(price / 1_000_000),
      });
    if (price >= 10_000)
      return t("format.priceInThousands", {
        value: formatNumber(price / 1000),
      });
    return formatPrice(price);
  }

  /** "161,475 ₽/m²", or a dash when the area is 0. */
  function formatPricePerM2({
    price,
    areaM2,
  }: Pick<Unit, "price" | "areaM2">): string {
    const pricePerM2 = calculatePricePerM2(price, areaM2);
    return pricePerM2 === null
      ? NO_VALUE
      : t("format.pricePerM2", { value: formatNumber(pricePerM2) });
  }

  /** "61.0 m²" */
  function formatArea(areaM2: number): string {
    return t("format.area", { value: areaFormat.format(areaM2) });
  }

  return {
    formatNumber,
    formatPrice,
    formatShortPrice,
    formatPricePerM2,
    formatArea,
  };
}
