import { type Column, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, but sends ids as one array parameter, which is faster for hundreds of values. */
export function isAnyId(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
