import { sortRewards, type StaffReward } from "@novosel/domain";
import { unparse } from "papaparse";

const COLUMNS = ["staff", "role", "completed", "remarks", "reward", "month"];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
/** Papa Parse's default pattern misses a value that spans several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Returns the rows that the export holds: the staff who completed an inspection. */
export function getExportedRewards(
  rows: readonly StaffReward[],
): StaffReward[] {
  return sortRewards(rows.filter(({ completedCount }) => completedCount > 0));
}

/** Excel expects semicolons between cells where decimalSeparator is a comma. */
export function buildRewardsCsv(
  rows: readonly StaffReward[],
  decimalSeparator: string | null,
): string {
  const data = getExportedRewards(rows).map((row) => [
    row.staff.name,
    row.staff.role,
    row.completedCount,
    row.remarkCount,
    row.reward,
    row.month,
  ]);
  const options = {
    delimiter: decimalSeparator === "," ? ";" : ",",
    escapeFormulae: FORMULA_PREFIX,
  };
  return BYTE_ORDER_MARK + unparse({ fields: COLUMNS, data }, options);
}
