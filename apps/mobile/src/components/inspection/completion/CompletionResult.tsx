import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { NO_VALUE } from "../../../i18n/formatters";
import type { InspectionView } from "../../../offline/view/types";
import { Button, EmptyState } from "../../ui";
import { ShareReportButton } from "../ShareReportButton";
import { FailedChangesNotice } from "./FailedChangesNotice";

/** The outcome of a confirmed completion: waiting in the outbox, or accepted by the server. */
export function CompletionResult({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatUnitTitle } = useFormatters();
  const { id, unit, status, responsibleName } = view.inspection;
  const isCompleted = status === "completed";
  const unitTitle = formatUnitTitle(unit);

  return (
    <EmptyState
      illustration={isCompleted ? "checkmark-circle" : "cloud-upload-outline"}
      title={t(
        isCompleted
          ? "inspection.completion.successTitle"
          : "inspection.completion.waitingTitle",
      )}
      message={
        isCompleted
          ? t("inspection.completion.successMessage", {
              unit: unitTitle,
              name: responsibleName ?? NO_VALUE,
            })
          : t("inspection.completion.waitingMessage", { unit: unitTitle })
      }
    >
      {!isCompleted && <FailedChangesNotice view={view} />}
      <ShareReportButton
        inspectionId={id}
        variant={isCompleted ? "primary" : "secondary"}
      />
      <Button
        label={t("inspection.completion.done")}
        variant={isCompleted ? "secondary" : "primary"}
        size="large"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}
