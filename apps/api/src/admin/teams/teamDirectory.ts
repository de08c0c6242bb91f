import { type QueryExecutor, teams } from "@novosel/database";
import { defineRequiredColumn } from "../input/columns.ts";
import { foldText, parseText } from "../values/text.ts";

export const TEAM_COLUMN = defineRequiredColumn(
  "team, team name, команда, группа, бригада",
  parseText,
);

export const UNKNOWN_TEAM_MESSAGE = "no such team: import-staff creates teams";

/** The keys are the results of `foldText`. */
export async function loadTeamIdsByName(
  database: QueryExecutor,
): Promise<Map<string, string>> {
  const rows = await database.select().from(teams);
  return new Map(rows.map(({ id, name }) => [foldText(name), id]));
}
