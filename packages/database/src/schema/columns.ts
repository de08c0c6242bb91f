import { timestamp } from "drizzle-orm/pg-core";

export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}
