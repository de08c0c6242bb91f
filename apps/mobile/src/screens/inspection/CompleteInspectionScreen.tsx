import { useTranslation } from "react-i18next";
import { CompletionForm } from "../../components/inspection/completion/CompletionForm";
import { CompletionResult } from "../../components/inspection/completion/CompletionResult";
import { InspectionUnavailable } from "../../components/inspection/InspectionPlaceholder";
import { BottomInset, Screen, ScreenHeader } from "../../components/ui";
import { useFormatters } from "../../hooks/useFormatters";
import { joinDetails } from "../../i18n/formatters";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useInspectionView } from "../../store/workspace";

export function CompleteInspectionScreen({
  route,
}: RootScreenProps<"CompleteInspection">) {
  const { t } = useTranslation();

  const { formatUnitTitle } = useFormatters();
  const view = useInspectionView(route.params.inspectionId);
  const unit = view?.inspection.unit;

  function renderContent() {
    if (!view || view.readOnlyReason === "not_assigned")
      return <InspectionUnavailable />;
    if (view.isEditable) return <CompletionForm view={view} />;
    return (
      <>
        <CompletionResult view={view} />
        <BottomInset />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("inspection.completion.title")}
        subtitle={unit && joinDetails(formatUnitTitle(unit), unit.complexName)}
      />
      {renderContent()}
    </Screen>
  );
}
