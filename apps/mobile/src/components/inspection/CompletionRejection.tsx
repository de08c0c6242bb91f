import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useInspectionValue } from "../../store/workspace";
import { Banner } from "../ui";

/** Explains why the server reopened the inspection. Renders nothing otherwise. */
export function CompletionRejection({
  inspectionId,
}: {
  inspectionId: string;
}) {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const completion = useInspectionValue(
    inspectionId,
    (view) => view.completion,
  );
  if (completion?.status !== "rejected") return null;

  const reason = formatErrorCode(completion.errorCode);
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={t("inspection.checklist.completionRejected", { reason })}
    />
  );
}
