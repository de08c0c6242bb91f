import { type Database, units } from "@novosel/database";

const UNIT_DEFAULTS = {
  complex: "Липовая роща",
  building: "1",
  number: "1",
  type: "apartment",
  rooms: "2",
  area: "56.8",
  price: "12900000",
  status: "available",
};

const OFFER_DEFAULTS = {
  type: "продажа",
  category: "квартира",
  "building-name": "Речной квартал",
  price: "<value>15400000</value><currency>RUB</currency>",
  area: "<value>56.8</value><unit>кв. м</unit>",
  rooms: "2",
};

/** Returns the lines of a CSV file with one row per element. The first one decides the columns. */
export function buildPriceList(...overrides: Record<string, unknown>[]) {
  const rows = overrides.map((values, index) => ({
    ...UNIT_DEFAULTS,
    number: String(index + 1),
    ...values,
  }));
  const headers = getDefinedEntries({ ...UNIT_DEFAULTS, ...rows[0] }).map(
    ([key]) => key,
  );
  return [headers, ...rows.map((row) => headers.map((key) => row[key]))].map(
    (cells) => cells.join(","),
  );
}

/** Returns a feed with one offer per line, from line 2. `extra` is raw XML. */
export function buildFeed(...overrides: Record<string, unknown>[]) {
  const offers = overrides.map(({ id, extra = "", ...values }, index) => {
    const elements = getDefinedEntries({ ...OFFER_DEFAULTS, ...values }).map(
      ([name, content]) => `<${name}>${content}</${name}>`,
    );
    return `<offer internal-id="${id ?? index + 1}">${elements.join("")}${extra}</offer>`;
  });
  return ["<realty-feed>", ...offers, "</realty-feed>"].join("\n");
}

export function getUnits(database: Database) {
  return database.select().from(units).orderBy(units.sourceKey);
}

function getDefinedEntries(values: Record<string, unknown>) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}
