import type { RootState } from "../createStore";
import type { ShortlistEntry, ShortlistName } from "./shortlist";

export function selectEntries(
  state: RootState,
  listName: ShortlistName,
): ShortlistEntry[] {
  return state.shortlists[listName].entries;
}

export function selectEntry(
  state: RootState,
  listName: ShortlistName,
  unitId: string,
): ShortlistEntry | undefined {
  return selectEntries(state, listName).find(({ unit }) => unit.id === unitId);
}

export function selectComparedUnitCount(state: RootState): number {
  return selectEntries(state, "compared").length;
}
