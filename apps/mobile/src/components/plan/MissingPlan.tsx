import { useTranslation } from "react-i18next";
import { useOpenInspection } from "../../store/workspace";
import { LoadFailure, Skeleton, SkeletonBlock } from "../ui";

/** Downloads a plan that is not on the phone yet. */
export function MissingPlan({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const { load, reload } = useOpenInspection(inspectionId);
  if (load === "loading") {
    return (
      <Skeleton>
        <SkeletonBlock height="100%" />
      </Skeleton>
    );
  }
  return (
    <LoadFailure
      isOffline={load === "offline"}
      offlineMessage={t("remark.plan.notDownloaded")}
      onRetry={() => void reload()}
    />
  );
}
