import type { Unit } from "@novosel/domain";
import { COMPLEXES_RESOURCE, getUnitListResource } from "../../api/catalog";
import { getResourceKey, type Resource } from "../../offline/cache/resource";
import type { CachedResponse } from "../../offline/cache/responseCache";
import type { Services } from "../../services";
import type { RootState } from "../createStore";
import { resourceApi } from "../resourceApi";
import type { UnitSnapshot } from "./shortlist";

type UnitListResponse = CachedResponse<Unit[]> | null | undefined;

export function findListedUnit(
  response: UnitListResponse,
  unitId: string,
): UnitSnapshot | undefined {
  const unit = response?.data.find(({ id }) => id === unitId);
  return response && unit ? { unit, fetchedAt: response.fetchedAt } : undefined;
}

/** Returns the complex's unit list if a screen has loaded it. */
export function selectLoadedUnitList(
  state: RootState,
  complexId: string,
): UnitListResponse {
  const resource = getUnitListResource(complexId);
  const { refreshResource, readStoredResponse } = resourceApi.endpoints;
  // Both queries parsed their data with resource.schema.
  return (refreshResource.select(resource)(state).data ??
    readStoredResponse.select(resource)(state).data) as UnitListResponse;
}

export const { useSearchStoredUnitListsQuery } = resourceApi.injectEndpoints({
  endpoints: (build) => ({
    /** Reads every unit list on disk, because a link names a unit but not its complex. */
    searchStoredUnitLists: build.query<UnitSnapshot | null, string>({
      serializeQueryArgs: ({ endpointName, queryArgs }) =>
        `${endpointName}:${queryArgs}`,
      keepUnusedDataFor: 0,
      async queryFn(unitId, { extra }) {
        const readResource = <Data>(resource: Resource<Data>) =>
          (extra as Services).responseCache.read(
            getResourceKey(resource),
            resource.schema,
          );

        const complexes = await readResource(COMPLEXES_RESOURCE);
        for (const { id } of complexes?.data ?? []) {
          const snapshot = findListedUnit(
            await readResource(getUnitListResource(id)),
            unitId,
          );
          if (snapshot) return { data: snapshot };
        }
        return { data: null };
      },
    }),
  }),
});
