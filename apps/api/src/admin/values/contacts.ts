import { isEmail } from "class-validator";
import { toCanonicalEmail } from "../../modules/authentication/password.ts";
import { InvalidValueError } from "../errors.ts";
import { type Cell, parseText } from "./text.ts";

const PHONE_PATTERN = /^\+?[\d ().\p{Pd}]+$/u;

export function parseEmail(cell: Cell): string {
  const email = toCanonicalEmail(parseText(cell));
  if (!isEmail(email)) throw new InvalidValueError("expected an email address");
  return email;
}

/** The app dials the digits of the value, so it must be exactly one number. */
export function isPhone(text: string): boolean {
  const digitCount = text.replace(/\D/g, "").length;
  return PHONE_PATTERN.test(text) && digitCount >= 5 && digitCount <= 15;
}

export function parsePhone(cell: Cell): string {
  const phone = parseText(cell);
  if (!isPhone(phone)) {
    throw new InvalidValueError(
      "expected one phone number, such as +7 495 000-00-00",
    );
  }
  // A spreadsheet stores "+74950000000" as a number, without the plus sign.
  return phone.replace(/^7\d{10}$/, "+$&");
}
