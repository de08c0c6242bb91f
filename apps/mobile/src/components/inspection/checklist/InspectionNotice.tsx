import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { NO_VALUE } from "../../../i18n/formatters";
import { useCurrentStaff, useInspectionValue } from "../../../store/workspace";
import { Banner, OfflineBanner } from "../../ui";
import { CompletionRejection } from "../CompletionRejection";

interface InspectionNoticeProps {
  inspectionId: string;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Says whose inspection this is, and why it is read-only or was reopened. */
export function InspectionNotice({
  inspectionId,
  hasRefreshFailed,
  onRetry,
}: InspectionNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const staff = useCurrentStaff();
  const inspection = useInspectionValue(
    inspectionId,
    (view) => view.inspection,
  );
  const readOnlyReason = useInspectionValue(
    inspectionId,
    (view) => view.readOnlyReason,
  );
  const fetchedAt = useInspectionValue(
    inspectionId,
    (view) => hasRefreshFailed && view.fetchedAt,
  );
  if (!inspection) return null;

  const { inspectorId, inspectorName, completedAt, responsibleName } =
    inspection;
  const isOwn = inspectorId === staff?.id;
  return (
    <>
      {/* The phone's copy of the user's own inspection is the latest, also offline. */}
      {!isOwn && fetchedAt && (
        <OfflineBanner fetchedAt={fetchedAt} onRetry={onRetry} />
      )}
      {!isOwn && (
        <Banner
          tone="neutral"
          icon="person-outline"
          message={t("inspection.inspector", { name: inspectorName })}
        />
      )}
      {completedAt !== null && (
        <Banner
          tone="success"
          icon="lock-closed"
          message={t("inspection.checklist.completed", {
            date: formatDate(completedAt),
            name: responsibleName ?? NO_VALUE,
          })}
        />
      )}
      {readOnlyReason === "completion_waiting" && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t("inspection.checklist.completionWaiting")}
        />
      )}
      {readOnlyReason === "not_assigned" && (
        <Banner
          tone="error"
          icon="lock-closed"
          message={t("inspection.checklist.notAssigned")}
        />
      )}
      {readOnlyReason === null && (
        <CompletionRejection inspectionId={inspectionId} />
      )}
    </>
  );
}
