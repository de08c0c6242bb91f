import type { InspectionSummary } from "@novosel/domain";
import { useMemo, useState } from "react";
import type { PageRange } from "../../api/staffOverview";
import { useResource } from "../../hooks/useResource";
import type { Resource } from "../../offline/cache/resource";
import { useAppDispatch } from "../../store/hooks";
import { resourceApi } from "../../store/resourceApi";

const PAGE_SIZE = 30;

export type PageResourceGetter = (
  range: PageRange,
) => Resource<InspectionSummary[]>;

interface LaterPages {
  /** Offsets shift when the first page changes, so later pages are valid only for this key. */
  firstPageKey: string;
  pages: InspectionSummary[][];
  status: "idle" | "loading" | "failed";
}

const NO_PAGES: InspectionSummary[][] = [];

/** The first page refreshes like any resource; later pages load on demand, from disk when offline. */
export function usePagedInspections(getPageResource: PageResourceGetter) {
  const dispatch = useAppDispatch();
  const firstResource = getPageResource({ limit: PAGE_SIZE, offset: 0 });
  const firstPage = useResource(firstResource);
  const [laterPages, setLaterPages] = useState<LaterPages | null>(null);

  const firstPageKey = `${firstResource.path} ${firstPage.data?.map(({ id }) => id).join()}`;
  const { pages, status } =
    laterPages?.firstPageKey === firstPageKey
      ? laterPages
      : { pages: NO_PAGES, status: "idle" as const };

  const inspections = useMemo(() => {
    // An inspection that moved between two requests is on two pages.
    const summaries = [firstPage.data ?? [], ...pages].flat();
    return [
      ...new Map(summaries.map((summary) => [summary.id, summary])).values(),
    ];
  }, [firstPage.data, pages]);

  async function fetchPage(resource: Resource<InspectionSummary[]>) {
    const { refreshResource, readStoredResponse } = resourceApi.endpoints;
    const options = { subscribe: false, forceRefetch: true };
    const refreshed = await dispatch(
      refreshResource.initiate(resource, options),
    );
    const response =
      refreshed.data ??
      (await dispatch(readStoredResponse.initiate(resource, options))).data;
    return response?.data as InspectionSummary[] | undefined;
  }

  async function loadNextPage() {
    const lastPage = pages[pages.length - 1] ?? firstPage.data;
    if (status === "loading" || lastPage?.length !== PAGE_SIZE) return;

    setLaterPages({ firstPageKey, pages, status: "loading" });
    const offset = (pages.length + 1) * PAGE_SIZE;
    const page = await fetchPage(getPageResource({ limit: PAGE_SIZE, offset }));
    setLaterPages(
      page
        ? { firstPageKey, pages: [...pages, page], status: "idle" }
        : { firstPageKey, pages, status: "failed" },
    );
  }

  return { firstPage, inspections, nextPageStatus: status, loadNextPage };
}
