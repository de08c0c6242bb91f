import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CompletionForm } from "../../components/inspection/completion/CompletionForm";
import { CompletionResult } from "../../components/inspection/completion/CompletionResult";
import { InspectionUnavailable } from "../../components/inspection/InspectionPlaceholder";
import { commonStyles, Screen, ScreenHeader } from "../../components/ui";
import { useFormatters } from "../../hooks/useFormatters";
import { joinDetails } from "../../i18n/formatters";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useInspectionView } from "../../store/workspace";

export function CompleteInspectionScreen({
  route,
}: RootScreenProps<"CompleteInspection">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatUnitTitle } = useFormatters();
  const view = useInspectionView(route.params.inspectionId);
  const unit = view?.inspection.unit;

  function renderContent() {
    if (!view || view.readOnlyReason === "not_assigned")
      return <InspectionUnavailable />;
    if (view.isEditable) return <CompletionForm view={view} />;
    return (
      <View style={[commonStyles.fill, { paddingBottom: insets.bottom }]}>
        <CompletionResult view={view} />
      </View>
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
