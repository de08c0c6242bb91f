export interface Quarter {
  year: number;
  quarter: number;
}

/** Splits a "YYYY-Qn" value. Such values sort chronologically as plain strings. */
export function parseQuarter(value: string): Quarter {
  return { year: Number(value.slice(0, 4)), quarter: Number(value.slice(6)) };
}

/** Returns the "YYYY-Qn" value that contains date, in the local time zone. */
export function getQuarterOfDate(date: Date): string {
  return `${date.getFullYear()}-Q${Math.floor(date.getMonth() / 3) + 1}`;
}

export function isPastQuarter(quarter: string, now = new Date()): boolean {
  return quarter < getQuarterOfDate(now);
}
