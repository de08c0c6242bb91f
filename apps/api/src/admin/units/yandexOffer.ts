import type { UnitType } from "@novosel/domain";
import type { ImportReport, Location } from "../import/importReport.ts";
import { type Field, Row } from "../input/row.ts";
import {
  findElements,
  findText,
  getAttribute,
  getText,
  type XmlElement,
} from "../input/xmlElement.ts";
import { isPhone } from "../values/contacts.ts";
import { booleanVocabulary, unitTypeVocabulary } from "../values/keywords.ts";
import { isSquareMetreUnit } from "../values/numbers.ts";
import { normalizeKeyword } from "../values/text.ts";
import { UNIT_COLUMNS, type UnitRow } from "./unitColumns.ts";

type ColumnKey = keyof typeof UNIT_COLUMNS;

/** The columns that are the text of one element. */
const PATHS_BY_COLUMN: Partial<Record<ColumnKey, string>> = {
  unitNumber: "location/apartment",
  address: "location/address",
  metro: "location/metro/name",
  floor: "floor",
  floorCount: "floors-total",
  finish: "renovation",
  livingArea: "living-space/value",
  kitchenArea: "kitchen-space/value",
  ceilingHeight: "ceiling-height",
  windowView: "window-view",
  balcony: "balcony",
  bathroom: "bathroom-unit",
  discountPrice: "discount/final-price",
};

export interface Offer {
  element: XmlElement;
  location: Location;
  complexName: string;
}

/** Returns null, with the reason in the report, when the offer is not a unit for sale in a complex. */
export function convertOffer(
  offer: Offer,
  report: ImportReport,
): UnitRow | null {
  const { element, location } = offer;
  const reason = getSkipReason(offer);
  if (reason !== null) {
    report.skippedRows.push({ ...location, reason });
    return null;
  }
  const row = new Row(location, UNIT_COLUMNS, readFields(offer), report);
  Object.assign(row.parsedValues, readImageReferences(element));
  applyPriceUnit(row, findText(element, "price/unit"));
  return row;
}

function getSkipReason({ element, complexName }: Offer): string | null {
  const dealType = findText(element, "type");
  const dealKeyword = normalizeKeyword(dealType);
  if (["аренда", "rent"].includes(dealKeyword)) return "a rental, not a sale";
  if (!["продажа", "sale"].includes(dealKeyword)) {
    return `type ${JSON.stringify(dealType)} is not a sale`;
  }
  if (!findUnitType(element)) {
    return `category ${JSON.stringify(findText(element, "category"))} is not one of the catalogue's unit types`;
  }
  return complexName === "" ? "no complex (building-name is absent)" : null;
}

function findUnitType(element: XmlElement): UnitType | undefined {
  const category = findText(element, "category");
  const isGarage = ["гараж", "garage"].includes(normalizeKeyword(category));
  return unitTypeVocabulary.find(
    isGarage ? findText(element, "garage-type") : category,
  );
}

function readFields({ element, location, complexName }: Offer) {
  const read = (path: string) => findText(element, path);
  const fields: Partial<Record<ColumnKey, Field>> = {};
  function setField(key: ColumnKey, header: string, cell = read(header)) {
    fields[key] = { header, cell: cell.trim() };
  }

  for (const [key, path] of Object.entries(PATHS_BY_COLUMN)) {
    setField(key as ColumnKey, path);
  }
  setField("id", "internal-id", location.offer ?? "");
  setField("complex", "building-name", complexName);
  setField("type", "category", findUnitType(element));
  setField(
    "price",
    "price",
    `${read("price/value")} ${read("price/currency")}`,
  );
  setField("areaM2", "area", `${read("area/value")} ${read("area/unit")}`);
  setField(
    "district",
    "location/district",
    read("location/sub-locality-name") || read("location/district"),
  );

  const isStudio =
    read("studio") === "+" || booleanVocabulary.find(read("studio")) === "yes";
  setField("rooms", "rooms", isStudio ? "0" : read("rooms"));

  const [building = "", section = ""] = read("building-section").split(
    /,? *(?:секция|подъезд|section)/i,
  );
  setField("building", "building-section", building);
  setField("section", "building-section", section);

  const [year, quarter] = [read("built-year"), read("ready-quarter")];
  if (year && quarter) {
    setField(
      "completionQuarter",
      "built-year, ready-quarter",
      `${year}-Q${quarter}`,
    );
  }
  if (read("status")) setField("status", "status");
  // An unusable agent phone is no reason to refuse the unit.
  if (isPhone(read("sales-agent/phone")))
    setField("salesPhone", "sales-agent/phone");
  return fields;
}

/** Further unit plans and the plans of the whole floor follow the photos. */
function readImageReferences(element: XmlElement) {
  const [plans, floorPlans, photos]: [string[], string[], string[]] = [
    [],
    [],
    [],
  ];
  for (const image of findElements(element, "image").filter(getText)) {
    const tag = normalizeKeyword(getAttribute(image, "tag"));
    if (tag === "plan") plans.push(getText(image));
    else if (tag === "floorplan") floorPlans.push(getText(image));
    else photos.push(getText(image));
  }
  return {
    plan: plans[0] ?? null,
    photos: [...photos, ...plans.slice(1), ...floorPlans],
  };
}

/** With price/unit, price/value is per square metre. */
function applyPriceUnit(row: UnitRow, priceUnit: string): void {
  const { price, areaM2 } = row.parsedValues;
  if (priceUnit === "") return;
  if (!isSquareMetreUnit(priceUnit)) {
    row.rejectField(
      { header: "price/unit", cell: priceUnit },
      'expected "кв. м"',
    );
  } else if (price && areaM2 !== undefined) {
    row.parsedValues.price = Math.round(
      (price * Math.round(areaM2 * 100)) / 100,
    );
  }
}
