import type { UnitType } from "@novosel/domain";
import type { ImportReport, Location } from "../import/importReport.ts";
import { type Field, InputRow } from "../input/inputRow.ts";
import {
  findElements,
  findText,
  getAttribute,
  getText,
  type XmlElement,
} from "../input/xmlElement.ts";
import { isPhone } from "../values/contacts.ts";
import { findBoolean, unitTypeVocabulary } from "../values/keywords.ts";
import { isSquareMetreUnit, parseExactRoubles } from "../values/numbers.ts";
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
  const row = new InputRow(location, UNIT_COLUMNS, readFields(offer), report);
  Object.assign(row.parsedValues, readImageReferences(element));
  applyPriceUnit(row, element);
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
  const readText = (path: string) => findText(element, path);
  const fields: Partial<Record<ColumnKey, Field>> = {};
  function setField(key: ColumnKey, header: string, cell = readText(header)) {
    fields[key] = { header, cell: cell.trim() };
  }

  for (const [key, path] of Object.entries(PATHS_BY_COLUMN)) {
    setField(key as ColumnKey, path);
  }
  setField("id", "internal-id", location.offer ?? "");
  setField("complex", "building-name", complexName);
  setField("type", "category", findUnitType(element));
  const amount = readText("price/value");
  setField(
    "price",
    "price",
    amount && `${amount} ${readText("price/currency")}`,
  );
  setField(
    "areaM2",
    "area",
    `${readText("area/value")} ${readText("area/unit")}`,
  );
  setField(
    "district",
    "location/district",
    readText("location/sub-locality-name") || readText("location/district"),
  );

  const isStudio = findBoolean(readText("studio"));
  setField("rooms", "rooms", isStudio ? "0" : readText("rooms"));

  const [building = "", section = ""] = readText("building-section").split(
    /,? *(?:секция|подъезд|section)/i,
  );
  setField("building", "building-section", building);
  setField("section", "building-section", section);

  const [year, quarter] = [readText("built-year"), readText("ready-quarter")];
  setField(
    "completionQuarter",
    "built-year, ready-quarter",
    year && quarter && `${year}-Q${quarter}`,
  );
  if (readText("status")) setField("status", "status");
  // An unusable agent phone is no reason to refuse the unit.
  if (isPhone(readText("sales-agent/phone"))) {
    setField("salesPhone", "sales-agent/phone");
  }
  return fields;
}

/** Further unit plans and the plans of the whole floor follow the photos. */
function readImageReferences(element: XmlElement) {
  const plans: string[] = [];
  const floorPlans: string[] = [];
  const photos: string[] = [];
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
function applyPriceUnit(row: UnitRow, element: XmlElement): void {
  const priceUnit = findText(element, "price/unit");
  const { price, areaM2 } = row.parsedValues;
  if (priceUnit === "") return;
  if (!isSquareMetreUnit(priceUnit)) {
    row.rejectField(
      { header: "price/unit", cell: priceUnit },
      'expected "кв. м"',
    );
  } else if (price && areaM2 !== undefined) {
    // The parsed price is rounded, and the area would multiply that error.
    const kopecksPerM2 = Math.round(
      parseExactRoubles(findText(element, "price/value")) * 100,
    );
    row.parsedValues.price = Math.round(
      (kopecksPerM2 * Math.round(areaM2 * 100)) / 10_000,
    );
  }
}
