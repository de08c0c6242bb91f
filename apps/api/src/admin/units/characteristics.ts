import type { Characteristic } from "@novosel/domain";
import {
  addHeaderUnits,
  AREA_UNITS,
  type ColumnValues,
  defineOptionalColumn,
  ROUBLE_UNITS,
} from "../input/columns.ts";
import { findBoolean } from "../values/keywords.ts";
import { parseArea, parseRoubles } from "../values/numbers.ts";
import { type Cell, parseList, parseText } from "../values/text.ts";
import { InvalidValueError } from "../errors.ts";

/** Buyers see labels and values as stored. Inventories are in Russian, so these are too. */
const numberFormat = new Intl.NumberFormat("ru-RU");

function defineCharacteristic(
  label: string,
  headers: string,
  formatValue: (cell: Cell) => string = parseText,
) {
  return defineOptionalColumn(headers, (cell): Characteristic[] => [
    { label, value: formatValue(cell) },
  ]);
}

/** Only these columns are published, in this order. */
export const CHARACTERISTIC_COLUMNS = {
  finish: defineCharacteristic(
    "Отделка",
    "finish, finishing, renovation, отделка, тип отделки, ремонт",
    formatPresence,
  ),
  livingArea: defineCharacteristic(
    "Жилая площадь",
    addHeaderUnits(
      "living area, living space, жилая площадь, площадь жилая",
      AREA_UNITS,
    ),
    formatArea,
  ),
  kitchenArea: defineCharacteristic(
    "Площадь кухни",
    addHeaderUnits(
      "kitchen area, kitchen space, площадь кухни, кухня",
      AREA_UNITS,
    ),
    formatArea,
  ),
  ceilingHeight: defineCharacteristic(
    "Высота потолков",
    addHeaderUnits("ceiling height, высота потолков, потолки", ["m", "м"]),
    formatHeight,
  ),
  windowView: defineCharacteristic(
    "Вид из окон",
    "window view, view, вид из окон, вид из окна",
  ),
  balcony: defineCharacteristic(
    "Балкон",
    "balcony, балкон, балкон/лоджия",
    formatPresence,
  ),
  bathroom: defineCharacteristic("Санузел", "bathroom, санузел, санузлы"),
  metro: defineCharacteristic("Метро", "metro, метро"),
  discountPrice: defineCharacteristic(
    "Цена со скидкой",
    addHeaderUnits("discount price, цена со скидкой", ROUBLE_UNITS),
    formatPrice,
  ),
  otherCharacteristics: defineOptionalColumn(
    "characteristics, характеристики",
    parseCharacteristics,
  ),
};

type CharacteristicValues = ColumnValues<typeof CHARACTERISTIC_COLUMNS>;

export function collectCharacteristics(
  values: CharacteristicValues,
): Characteristic[] {
  return Object.keys(CHARACTERISTIC_COLUMNS).flatMap(
    (key) => values[key as keyof CharacteristicValues] ?? [],
  );
}

/** Parses "Label: value | Label: value". */
function parseCharacteristics(cell: Cell): Characteristic[] {
  return parseList(cell).map((text) => {
    const [, label, value] = /^([^:]+?) ?: ?(.+)$/.exec(text) ?? [];
    if (!label || !value) {
      throw new InvalidValueError('expected "Label: value | Label: value"');
    }
    return { label, value: parseText(value) };
  });
}

function formatArea(cell: Cell): string {
  return `${numberFormat.format(parseArea(cell))}\u00a0м²`;
}

function formatPrice(cell: Cell): string {
  return `${numberFormat.format(parseRoubles(cell))}\u00a0₽`;
}

/** Adds the unit to a plain number of metres. Other text, such as a range, stays as written. */
function formatHeight(cell: Cell): string {
  const text = parseText(cell);
  return /^\d([.,]\d+)?$/.test(text)
    ? `${numberFormat.format(Number(text.replace(",", ".")))}\u00a0м`
    : text;
}

function formatPresence(cell: Cell): string {
  const isPresent = findBoolean(cell);
  if (isPresent === undefined) return parseText(cell);
  return isPresent ? "Есть" : "Нет";
}
