import type { ReactNode } from "react";
import type { ResourceState } from "../../hooks/useResource";
import { LoadFailure } from "./LoadFailure";
import { OfflineBanner } from "./OfflineBanner";

interface ResourceViewProps<Data> {
  state: ResourceState<Data>;
  skeleton: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Chooses between the loading, failed, offline and content states of a resource. */
export function ResourceView<Data>({
  state,
  skeleton,
  offlineMessage,
  children,
}: ResourceViewProps<Data>) {
  const { data, fetchedAt, failure, isRefreshing, refresh } = state;

  if (data === undefined) {
    if (failure === undefined) return skeleton;
    return (
      <LoadFailure
        isOffline={failure.kind === "offline"}
        offlineMessage={offlineMessage}
        isRetrying={isRefreshing}
        onRetry={refresh}
      />
    );
  }
  return (
    <>
      {failure && fetchedAt && (
        <OfflineBanner fetchedAt={fetchedAt} onRetry={refresh} />
      )}
      {children(data)}
    </>
  );
}
