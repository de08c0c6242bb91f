import type { StaffRole, UnitStatus, UnitType } from "@novosel/domain";
import { InvalidValueError } from "../errors.ts";
import { type Cell, formatCell, normalizeKeyword } from "./text.ts";

class Vocabulary<Keyword extends string> {
  private readonly keywordsBySpelling = new Map<string, Keyword>();
  private readonly keywords: Keyword[];

  /** Each value of synonyms is a comma-separated list. */
  constructor(synonyms: Record<Keyword, string>) {
    this.keywords = Object.keys(synonyms) as Keyword[];
    for (const keyword of this.keywords) {
      for (const spelling of [keyword, ...synonyms[keyword].split(",")]) {
        this.keywordsBySpelling.set(normalizeKeyword(spelling), keyword);
      }
    }
  }

  find(cell: Cell): Keyword | undefined {
    const text = formatCell(cell);
    return this.keywordsBySpelling.get(normalizeKeyword(text));
  }

  readonly parse = (cell: Cell): Keyword => {
    const keyword = this.find(cell);
    if (keyword === undefined) {
      throw new InvalidValueError(
        `expected one of ${this.keywords.join(", ")}, in English or Russian`,
      );
    }
    return keyword;
  };
}

export const unitTypeVocabulary = new Vocabulary<UnitType>({
  apartment: "apartments, flat, квартира, квартиры, апартамент, апартаменты",
  commercial:
    "commercial premises, office, retail, коммерческая, коммерческое, коммерция, коммерческое помещение, коммерческая недвижимость, нежилое помещение, офис, псн",
  parking:
    "parking space, parking place, машино-место, машино-места, м/м, паркинг, парковка, парковочное место",
  storage: "storage room, кладовая, кладовые, кладовка, келлер",
  hotel:
    "hotel room, гостиничный номер, номер, номер в отеле, отель, гостиница",
});

export const unitStatusVocabulary = new Vocabulary<UnitStatus>({
  available:
    "free, for sale, свободна, свободно, свободен, свободная, в продаже, доступна, доступно, доступен",
  reserved:
    "booked, unavailable, бронь, платная бронь, устная бронь, забронирована, забронировано, забронирован, резерв, в резерве, не в продаже",
  sold: "sold out, продана, продано, продан",
});

export const staffRoleVocabulary = new Vocabulary<StaffRole>({
  inspector: "external inspector, инспектор, внешний инспектор, приёмщик",
  head: "inspection head, руководитель, руководитель группы, начальник",
});

const booleanVocabulary = new Vocabulary({
  yes: "true, 1, да, истина, есть",
  no: "false, 0, нет, ложь",
});

/** "-" is not the opposite of "+": it is a blank cell, which never reaches a parser. */
export function findBoolean(cell: Cell): boolean | undefined {
  const keyword = cell === "+" ? "yes" : booleanVocabulary.find(cell);
  return keyword && keyword === "yes";
}

export function parseBoolean(cell: Cell): boolean {
  const value = findBoolean(cell);
  if (value === undefined) {
    throw new InvalidValueError("expected yes or no, in English or Russian");
  }
  return value;
}
