import type { Unit } from "@novosel/domain";
import type { Middleware } from "@reduxjs/toolkit";
import {
  getUnitListResource,
  getUnitResource,
  isUnitUnavailableError,
} from "../../api/catalog";
import type { AppDispatch, RootState } from "../createStore";
import { resourceApi } from "../resourceApi";
import { selectEntries } from "./selectors";
import { SHORTLIST_NAMES } from "./shortlist";
import { refreshUnits } from "./shortlistRefresh";
import { unitBecameUnavailable, unitsRefreshed } from "./shortlistsSlice";

const { matchFulfilled, matchRejected } = resourceApi.endpoints.refreshResource;

/** Applies every response about a shortlisted unit to the shortlists, whichever screen asked for it. */
export const shortlistMiddleware: Middleware =
  (store) => (next) => (action) => {
    const result = next(action);
    const dispatch = store.dispatch as AppDispatch;
    const state = store.getState() as RootState;

    if (matchFulfilled(action)) {
      const unitIds = listCoveredUnitIds(
        state,
        action.meta.arg.originalArgs.path,
      );
      if (unitIds.size > 0) {
        const { data, fetchedAt } = action.payload;
        const units = [data as Unit | Unit[]]
          .flat()
          .filter((unit) => unitIds.has(unit.id));
        dispatch(unitsRefreshed({ units, fetchedAt }));

        // A unit that a list lacks may have moved to another complex, so the API is asked about it.
        units.forEach((unit) => unitIds.delete(unit.id));
        void dispatch(refreshUnits([...unitIds]));
      }
    } else if (
      matchRejected(action) &&
      isUnitUnavailableError(action.payload)
    ) {
      listCoveredUnitIds(state, action.meta.arg.originalArgs.path).forEach(
        (unitId) => dispatch(unitBecameUnavailable(unitId)),
      );
    }
    return result;
  };

/** Returns the shortlisted units that the response to path should contain. */
function listCoveredUnitIds(state: RootState, path: string): Set<string> {
  return new Set(
    SHORTLIST_NAMES.flatMap((listName) => selectEntries(state, listName))
      .filter(
        ({ unit }) =>
          path === getUnitResource(unit.id).path ||
          path === getUnitListResource(unit.complexId).path,
      )
      .map(({ unit }) => unit.id),
  );
}
