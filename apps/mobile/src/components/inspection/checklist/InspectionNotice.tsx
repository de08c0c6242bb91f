import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { NO_VALUE } from "../../../i18n/formatters";
import { useCurrentStaff, useInspectionValue } from "../../../store/workspace";
import { Banner } from "../../ui";
import { CompletionRejection } from "../CompletionRejection";

/** Says whose inspection this is, and why it is read-only or was reopened. */
export function InspectionNotice({ inspectionId }: { inspectionId: string }) {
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
  if (!inspection) return null;

  const { inspectorId, inspectorName, completedAt, responsibleName } =
    inspection;
  return (
    <>
      {inspectorId !== staff?.id && (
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
