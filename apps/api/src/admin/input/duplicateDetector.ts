import { formatLocation, type Location } from "../import/importReport.ts";
import type { Columns } from "./columns.ts";
import type { InputRow } from "./inputRow.ts";

export class DuplicateDetector {
  private readonly locationsByKey = new Map<string, Location>();

  /** Returns true, and rejects the row at column, when an earlier row had the same key. */
  rejectDuplicate<Definition extends Columns>(
    row: InputRow<Definition>,
    column: keyof Definition & string,
    key: string,
  ): boolean {
    const firstLocation = this.locationsByKey.get(key);
    if (firstLocation) {
      row.reject(column, `duplicate of ${formatLocation(firstLocation)}`);
      return true;
    }
    this.locationsByKey.set(key, row.location);
    return false;
  }
}
