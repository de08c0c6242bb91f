import { isDeepStrictEqual } from "node:util";
import type { ChangeKind } from "./importReport.ts";

/** Compares a stored row with imported values. An undefined value leaves its column as it is. */
export function getChangeKind<Values extends object>(
  stored: NoInfer<Values> | undefined,
  values: Values,
): ChangeKind {
  if (!stored) return "created";
  const isUnchanged = Object.entries(values).every(
    ([key, value]) =>
      value === undefined ||
      isDeepStrictEqual(value, stored[key as keyof Values]),
  );
  return isUnchanged ? "unchanged" : "updated";
}
