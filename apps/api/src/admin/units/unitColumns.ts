import { parseComplexName } from "../complexes/complexDirectory.ts";
import { parseImageReferences } from "../images/importedImages.ts";
import {
  addHeaderUnits,
  AREA_UNITS,
  defineOptionalColumn,
  defineRequiredColumn,
  ROUBLE_UNITS,
} from "../input/columns.ts";
import type { InputRow } from "../input/inputRow.ts";
import { parsePhone } from "../values/contacts.ts";
import {
  unitStatusVocabulary,
  unitTypeVocabulary,
} from "../values/keywords.ts";
import { parseArea, parseRoubles } from "../values/numbers.ts";
import { parseCompletionQuarter } from "../values/periods.ts";
import { parseIdentifier, parseParagraphs, parseText } from "../values/text.ts";
import { CHARACTERISTIC_COLUMNS } from "./characteristics.ts";
import {
  parseBuilding,
  parseFloor,
  parseFloorCount,
  parseRoomCount,
  parseSection,
  parseUnitNumber,
} from "./unitValues.ts";

/** The columns that name a unit, in a price list and in a list of assignments. */
export const UNIT_IDENTITY_COLUMNS = {
  id: defineOptionalColumn(
    "id, unit id, internal id, external id, ид, идентификатор",
    parseIdentifier,
  ),
  complex: defineRequiredColumn(
    "complex, complex name, residential complex, project, жк, жилой комплекс, название жк, комплекс, проект",
    parseComplexName,
  ),
  building: defineOptionalColumn(
    "building, корпус, корп, дом, номер корпуса, № корпуса",
    parseBuilding,
  ),
  section: defineOptionalColumn(
    "section, секция, подъезд, номер секции, № секции",
    parseSection,
  ),
  // "№" may be a row counter. Knowing the other headers makes such a file ambiguous, not misread.
  unitNumber: defineOptionalColumn(
    "number, unit number, unit, apartment number, №, #, номер, номер квартиры, № квартиры, № кв, номер помещения, № помещения, apartment, квартира, кв, помещение",
    parseUnitNumber,
  ),
  type: defineOptionalColumn(
    "type, unit type, тип, тип помещения, тип объекта, тип недвижимости",
    unitTypeVocabulary.parse,
  ),
};

export const UNIT_COLUMNS = {
  ...UNIT_IDENTITY_COLUMNS,
  rooms: defineOptionalColumn(
    "rooms, room count, комнат, комнаты, комнатность, количество комнат, кол-во комнат",
    parseRoomCount,
  ),
  areaM2: defineRequiredColumn(
    addHeaderUnits(
      "area, total area, площадь, общая площадь, площадь общая, общ площадь",
      AREA_UNITS,
    ),
    parseArea,
  ),
  floor: defineOptionalColumn("floor, этаж", parseFloor),
  floorCount: defineOptionalColumn(
    "floors total, total floors, floors, building floor count, этажность, этажей, всего этажей",
    parseFloorCount,
  ),
  // The column must exist, but price lists leave it blank for units that are not for sale.
  price: {
    ...defineOptionalColumn(
      addHeaderUnits(
        "price, total price, цена, стоимость, полная стоимость, общая стоимость",
        ROUBLE_UNITS,
      ),
      parseRoubles,
    ),
    isRequired: true,
  },
  completionQuarter: defineOptionalColumn(
    "completion, completion quarter, completion date, handover, срок сдачи, сдача, дата сдачи, квартал сдачи, срок ввода",
    parseCompletionQuarter,
  ),
  status: defineOptionalColumn(
    "status, availability, sale status, статус, статус продажи, статус помещения, статус квартиры, наличие, доступность",
    unitStatusVocabulary.parse,
  ),
  plan: defineOptionalColumn(
    "plan, floor plan, plan url, план, планировка",
    parseParagraphs,
  ),
  photos: defineOptionalColumn(
    "photos, photo, photo urls, images, фото, фотографии",
    parseImageReferences,
  ),
  district: defineOptionalColumn("district, район", parseText),
  address: defineOptionalColumn("address, адрес", parseText),
  salesPhone: defineOptionalColumn(
    "sales phone, телефон отдела продаж",
    parsePhone,
  ),
  ...CHARACTERISTIC_COLUMNS,
};

export type UnitRow = InputRow<typeof UNIT_COLUMNS>;
