import type { ZodType } from "zod";

/** Returns null when json is null, is not JSON, or does not match schema. */
export function parseStoredValue<T>(
  json: string | null,
  schema: ZodType<T>,
): T | null {
  try {
    return schema.parse(JSON.parse(json ?? ""));
  } catch {
    return null;
  }
}
