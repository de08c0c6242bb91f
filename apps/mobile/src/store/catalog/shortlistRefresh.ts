import type { Unit } from "@novosel/domain";
import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { fetchAvailableUnit } from "../../api/catalog";
import type { Services } from "../../services";
import type { AppDispatch, RootState } from "../createStore";
import { resourceApi } from "../resourceApi";
import { selectEntries } from "./selectors";
import type { ShortlistName } from "./shortlist";
import { unitBecameUnavailable, unitsRefreshed } from "./shortlistsSlice";

/** Android runs 5 requests per host at once, and counts queueing time against the timeout. */
const BATCH_SIZE = 5;

/** Asks the API about each unit. Resolves with false, and stops, once a request gets no answer. */
export function refreshUnits(
  unitIds: string[],
): ThunkAction<Promise<boolean>, unknown, Services, UnknownAction> {
  return async (dispatch, _, { publicClient }) => {
    for (let start = 0; start < unitIds.length; start += BATCH_SIZE) {
      const units: Unit[] = [];
      const results = await Promise.allSettled(
        unitIds.slice(start, start + BATCH_SIZE).map(async (unitId) => {
          const unit = await fetchAvailableUnit(publicClient, unitId);
          if (unit === null) dispatch(unitBecameUnavailable(unitId));
          else units.push(unit);
        }),
      );
      dispatch(unitsRefreshed({ units, fetchedAt: new Date().toISOString() }));
      if (results.some(({ status }) => status === "rejected")) return false;
    }
    return true;
  };
}

export const { useRefreshShortlistQuery } = resourceApi.injectEndpoints({
  endpoints: (build) => ({
    refreshShortlist: build.query<{ isCurrent: boolean }, ShortlistName>({
      serializeQueryArgs: ({ endpointName, queryArgs }) =>
        `${endpointName}:${queryArgs}`,
      async queryFn(listName, { dispatch, getState }) {
        const unitIds = selectEntries(getState() as RootState, listName).map(
          ({ unit }) => unit.id,
        );
        const isCurrent = await (dispatch as AppDispatch)(
          refreshUnits(unitIds),
        );
        return { data: { isCurrent } };
      },
    }),
  }),
});
