import { skipToken } from "@reduxjs/toolkit/query";
import {
  getUnitResource,
  isCatalogId,
  isUnitUnavailableError,
} from "../../api/catalog";
import {
  findListedUnit,
  selectLoadedUnitList,
  useSearchStoredUnitListsQuery,
} from "../../store/catalog/listedUnits";
import { selectEntry } from "../../store/catalog/selectors";
import type { UnitSnapshot } from "../../store/catalog/shortlist";
import { useAppSelector } from "../../store/hooks";
import { type ResourceState, useResource } from "../useResource";

interface UnitState extends ResourceState<UnitSnapshot> {
  isUnavailable: boolean;
}

/** Shows the newest copy of the unit that the phone holds, and asks the API for the current one. */
export function useUnit(
  unitId: string,
  complexId: string | undefined,
): UnitState {
  const isValidId = isCatalogId(unitId);
  const state = useResource(isValidId ? getUnitResource(unitId) : null);
  const { data: unit, fetchedAt, failure, isRefreshing } = state;

  const unitList = useAppSelector((root) =>
    complexId ? selectLoadedUnitList(root, complexId) : null,
  );
  const compared = useAppSelector((root) =>
    selectEntry(root, "compared", unitId),
  );
  const saved = useAppSelector((root) => selectEntry(root, "saved", unitId));
  const fetched = unit && fetchedAt ? { unit, fetchedAt } : undefined;
  const loaded = findNewestSnapshot([
    fetched,
    findListedUnit(unitList, unitId),
    compared,
    saved,
  ]);

  const isUnavailable = !isValidId || isUnitUnavailableError(failure);
  const shouldSearch = !loaded && !isUnavailable && failure !== undefined;
  const search = useSearchStoredUnitListsQuery(
    shouldSearch ? unitId : skipToken,
  );

  const isCurrent = fetched && !failure && !isRefreshing;
  const snapshot = isCurrent
    ? fetched
    : (loaded ?? search.currentData ?? undefined);
  return {
    ...state,
    data: isUnavailable ? undefined : snapshot,
    fetchedAt: snapshot?.fetchedAt,
    failure: search.isFetching ? undefined : failure,
    isUnavailable,
  };
}

function findNewestSnapshot(
  snapshots: (UnitSnapshot | undefined)[],
): UnitSnapshot | undefined {
  return snapshots
    .filter((snapshot) => snapshot !== undefined)
    .sort(
      (left, right) => Date.parse(right.fetchedAt) - Date.parse(left.fetchedAt),
    )[0];
}
