import { InvalidValueError } from "../errors.ts";
import { parseInteger } from "../values/numbers.ts";
import {
  type Cell,
  foldText,
  normalizeKeyword,
  parseIdentifier,
  parseText,
} from "../values/text.ts";

const MAX_ROOM_COUNT = 99;
const MIN_FLOOR = -20;
const MAX_FLOOR = 200;
const STUDIO_KEYWORDS = ["studio", "st", "s", "студия", "ст", "с"];

export function parseRoomCount(cell: Cell): number {
  const text = foldText(parseText(cell));
  if (STUDIO_KEYWORDS.includes(normalizeKeyword(text))) return 0;

  const digits = text.replace(/[ -]*(rooms?|к|ккв|комн[а-я]*)\.?$/, "");
  const roomCount = parseInteger(digits, 0, MAX_ROOM_COUNT);
  if (Number.isNaN(roomCount)) {
    throw new InvalidValueError('expected a number of rooms or "studio"');
  }
  return roomCount;
}

/** Parses "2", "-1", "2/18" and "2 из 18". */
export function parseFloor(cell: Cell) {
  const [floor = NaN, floorCount = null, ...rest] = foldText(parseText(cell))
    .split(/\/|из|of/)
    .map((part) => parseInteger(part.trim(), MIN_FLOOR, MAX_FLOOR));
  if (Number.isNaN(floor) || Number.isNaN(floorCount) || rest.length > 0) {
    throw new InvalidValueError("expected a floor such as 2, -1 or 2/18");
  }
  return { floor, floorCount };
}

export function parseFloorCount(cell: Cell): number {
  const floorCount = parseInteger(foldText(parseText(cell)), 0, MAX_FLOOR);
  if (Number.isNaN(floorCount)) {
    throw new InvalidValueError("expected a number of floors, such as 18");
  }
  return floorCount;
}

/** The app adds the word "Building" in the user's language, so "Корпус 1" is stored as "1". */
export function parseBuilding(cell: Cell): string {
  return parseIdentifier(cell).replace(
    /^(корпус|корп|building|bldg)(?!\p{L})[. №]*(?=\S)/iu,
    "",
  );
}

export function parseSection(cell: Cell): string {
  return parseIdentifier(cell).replace(
    /^(секция|секц|подъезд|section)(?!\p{L})[. №]*(?=\S)/iu,
    "",
  );
}

export function parseUnitNumber(cell: Cell): string {
  return parseIdentifier(cell).replace(/^№ ?(?=\S)/, "");
}
