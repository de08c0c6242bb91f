import { rewardRates } from "@novosel/database";
import { getBusinessMonth } from "../../common/businessMonth.ts";
import { parseBusinessTimeZone } from "../../infra/configuration/settings.ts";
import { InvalidValueError } from "../errors.ts";
import { getChangeKind } from "../import/changeKind.ts";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import {
  addHeaderUnits,
  defineRequiredColumn,
  ROUBLE_UNITS,
} from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows } from "../input/inputRow.ts";
import { parseExactRoubles } from "../values/numbers.ts";
import { parseMonth } from "../values/periods.ts";
import { type Cell, foldText } from "../values/text.ts";
import {
  loadTeamIdsByName,
  TEAM_COLUMN,
  UNKNOWN_TEAM_MESSAGE,
} from "./teamDirectory.ts";

const MAX_RATE = 10_000_000;

const RATE_COLUMNS = {
  team: TEAM_COLUMN,
  month: defineRequiredColumn("month, месяц, период", parseMonth),
  perInspection: defineRequiredColumn(
    addHeaderUnits(
      "per inspection, за приёмку, за осмотр, за проверку, ставка за приёмку, ставка за осмотр",
      ROUBLE_UNITS,
    ),
    parseRate,
  ),
  perRemark: defineRequiredColumn(
    addHeaderUnits(
      "per remark, за замечание, ставка за замечание",
      ROUBLE_UNITS,
    ),
    parseRate,
  ),
};

export async function importRates(
  job: ImportJob<{ overwritePastRate?: boolean }>,
): Promise<void> {
  const timeZone = parseBusinessTimeZone(job.environment);
  const currentMonth = getBusinessMonth(new Date(), timeZone);
  const rows = await readNonEmptyTable(job, RATE_COLUMNS);

  await runImportTransaction(job, async (transaction) => {
    const teamIds = await loadTeamIdsByName(transaction);
    const storedRates = await transaction.select().from(rewardRates);
    const duplicates = new DuplicateDetector();

    for (const [row, { team, month, ...amounts }] of iterateValidRows(rows)) {
      const teamId = teamIds.get(foldText(team));
      if (!teamId) {
        row.reject("team", UNKNOWN_TEAM_MESSAGE);
        continue;
      }
      if (duplicates.rejectDuplicate(row, "month", `${teamId} ${month}`))
        continue;

      const stored = storedRates.find(
        (rate) => rate.teamId === teamId && rate.month === month,
      );
      const changeKind = getChangeKind(stored, amounts);
      if (
        changeKind === "updated" &&
        month < currentMonth &&
        !job.options.overwritePastRate
      ) {
        row.reject(
          "month",
          "this would change the rewards of a past month: add --overwrite-past-rate if that is intended",
        );
        continue;
      }
      job.report.counts[changeKind]++;
      if (changeKind === "unchanged") continue;
      await transaction
        .insert(rewardRates)
        .values({ teamId, month, ...amounts })
        .onConflictDoUpdate({
          target: [rewardRates.teamId, rewardRates.month],
          set: amounts,
        });
    }
  });
}

/** A rate is multiplied by a count, so rounding its kopecks would change what people are paid. */
function parseRate(cell: Cell): number {
  const rate = parseExactRoubles(cell);
  if (!Number.isInteger(rate) || rate > MAX_RATE) {
    throw new InvalidValueError(`expected whole roubles, at most ${MAX_RATE}`);
  }
  return rate;
}
