/** Compares calendar days in the phone's time zone. */
export function isToday(timestamp: string): boolean {
  return new Date(timestamp).toDateString() === new Date().toDateString();
}
