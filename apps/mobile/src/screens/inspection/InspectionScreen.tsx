import { useTranslation } from "react-i18next";
import { Checklist } from "../../components/inspection/checklist/Checklist";
import { ChecklistProgress } from "../../components/inspection/checklist/ChecklistProgress";
import { InspectionNotice } from "../../components/inspection/checklist/InspectionNotice";
import { UploadBadge } from "../../components/inspection/checklist/UploadBadge";
import { InspectionPlaceholder } from "../../components/inspection/InspectionPlaceholder";
import { ShareReportButton } from "../../components/inspection/ShareReportButton";
import { BottomInset, Screen, ScreenHeader } from "../../components/ui";
import { useFormatters } from "../../hooks/useFormatters";
import { joinDetails } from "../../i18n/formatters";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useInspectionValue, useOpenInspection } from "../../store/workspace";

export function InspectionScreen({ route }: RootScreenProps<"Inspection">) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const { formatUnitTitle, formatFloor } = useFormatters();
  const { load, reload } = useOpenInspection(inspectionId);
  const unit = useInspectionValue(inspectionId, (view) => view.inspection.unit);
  const sections = useInspectionValue(
    inspectionId,
    (view) => view.template.sections,
  );
  const isEditable =
    useInspectionValue(inspectionId, (view) => view.isEditable) ?? false;

  if (!unit || !sections) {
    return (
      <Screen>
        <ScreenHeader title={t("inspection.checklist.title")} />

        <InspectionPlaceholder load={load} onRetry={reload} />
        <BottomInset />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={formatUnitTitle(unit)}
        subtitle={joinDetails(formatFloor(unit.floor), unit.complexName)}
      >
        <UploadBadge inspectionId={inspectionId} />
        {isEditable && (
          <ShareReportButton inspectionId={inspectionId} variant="icon" />
        )}
      </ScreenHeader>
      <ChecklistProgress inspectionId={inspectionId} />
      <InspectionNotice
        inspectionId={inspectionId}
        hasRefreshFailed={load === "offline" || load === "error"}
        onRetry={reload}
      />
      <Checklist
        key={inspectionId}
        inspectionId={inspectionId}
        sections={sections}
        isEditable={isEditable}
        refresh={reload}
      />
    </Screen>
  );
}
