import type { Unit } from "@novosel/domain";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  type Shortlist,
  SHORTLIST_LIMITS,
  type ShortlistEntry,
  type ShortlistName,
} from "./shortlist";

type ShortlistAction<Payload = unknown> = PayloadAction<
  { listName: ShortlistName } & Payload
>;

const initialState: Record<ShortlistName, Shortlist> = {
  compared: { entries: [], unavailableUnits: [] },
  saved: { entries: [], unavailableUnits: [] },
};

export const shortlistsSlice = createSlice({
  name: "shortlists",
  initialState,
  reducers: {
    shortlistRestored(
      state,
      { payload }: ShortlistAction<{ shortlist: Shortlist }>,
    ) {
      state[payload.listName] = payload.shortlist;
    },

    entriesAdded(
      state,
      { payload }: ShortlistAction<{ entries: ShortlistEntry[] }>,
    ) {
      const list = state[payload.listName];
      for (const entry of payload.entries) {
        const isListed = list.entries.some(
          ({ unit }) => unit.id === entry.unit.id,
        );
        const isFull =
          list.entries.length >= SHORTLIST_LIMITS[payload.listName];
        if (isListed || isFull) continue;
        list.entries.push(entry);
        list.unavailableUnits = list.unavailableUnits.filter(
          ({ id }) => id !== entry.unit.id,
        );
      }
      // Undo puts an entry back at its earlier index.
      list.entries.sort(
        (left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt),
      );
    },

    entriesRemoved(state, { payload }: ShortlistAction<{ unitIds: string[] }>) {
      const list = state[payload.listName];
      list.entries = list.entries.filter(
        ({ unit }) => !payload.unitIds.includes(unit.id),
      );
    },

    unitsRefreshed(
      state,
      { payload }: PayloadAction<{ units: Unit[]; fetchedAt: string }>,
    ) {
      const unitById = new Map(payload.units.map((unit) => [unit.id, unit]));
      for (const entry of Object.values(state).flatMap(
        (list) => list.entries,
      )) {
        const unit = unitById.get(entry.unit.id);
        if (unit === undefined) continue;
        entry.unit = unit;
        entry.fetchedAt = payload.fetchedAt;
      }
    },

    unitBecameUnavailable(state, { payload: unitId }: PayloadAction<string>) {
      for (const list of Object.values(state)) {
        const entry = list.entries.find(({ unit }) => unit.id === unitId);
        if (entry === undefined) continue;
        list.entries = list.entries.filter((other) => other !== entry);
        list.unavailableUnits.push(entry.unit);
      }
    },

    unavailableNoticeDismissed(state, { payload }: ShortlistAction) {
      state[payload.listName].unavailableUnits = [];
    },
  },
});

export const {
  shortlistRestored,
  entriesAdded,
  entriesRemoved,
  unitsRefreshed,
  unitBecameUnavailable,
  unavailableNoticeDismissed,
} = shortlistsSlice.actions;
