import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { selectEntries } from "../../store/catalog/selectors";
import type { ShortlistName } from "../../store/catalog/shortlist";
import { useRefreshShortlistQuery } from "../../store/catalog/shortlistRefresh";
import { useAppSelector } from "../../store/hooks";

/** A shortlist's entries for its own screen. They refresh on focus, on foreground and on reconnect. */
export function useShortlist(listName: ShortlistName) {
  const entries = useAppSelector((state) => selectEntries(state, listName));
  const { data, refetch } = useRefreshShortlistQuery(listName, {
    refetchOnFocus: true,
    refetchOnReconnect: true,
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const hasRefreshFailed = data?.isCurrent === false;
  return {
    entries,
    /** The oldest entry's fetchedAt after a failed refresh; otherwise undefined. */
    offlineFetchedAt: hasRefreshFailed
      ? entries.map(({ fetchedAt }) => fetchedAt).sort()[0]
      : undefined,
    refresh: refetch,
  };
}
