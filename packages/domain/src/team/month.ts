/** month and the result are "YYYY-MM". monthCount may be negative. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, "YYYY-MM".length);
}
