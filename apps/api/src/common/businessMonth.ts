import { DateTime } from "luxon";

const MONTH_FORMAT = "yyyy-MM";

export const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

/** Half-open: start belongs to the month, end does not. */
export interface MonthRange {
  start: Date;
  end: Date;
}

/** Returns the "YYYY-MM" month that contains date in timeZone. */
export function getBusinessMonth(date: Date, timeZone: string): string {
  return DateTime.fromJSDate(date, { zone: timeZone }).toFormat(MONTH_FORMAT);
}

export function getMonthRange(month: string, timeZone: string): MonthRange {
  const start = DateTime.fromFormat(month, MONTH_FORMAT, { zone: timeZone });
  const end = start.plus({ months: 1 }).startOf("month");
  return { start: start.toJSDate(), end: end.toJSDate() };
}
