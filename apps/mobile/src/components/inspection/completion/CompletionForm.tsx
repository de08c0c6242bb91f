import { getCompletionErrorCode } from "@novosel/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../../device/haptics";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { InspectionView } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";
import { spacing } from "../../../theme";
import { BottomBar, Button, commonStyles, ScrollArea } from "../../ui";
import { CompletionRejection } from "../CompletionRejection";
import { CompletionRequirements } from "./CompletionRequirements";
import { CompletionSummary } from "./CompletionSummary";
import { ResponsiblePicker } from "./ResponsiblePicker";

export function CompletionForm({ view }: { view: InspectionView }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const { isTablet } = useWindowLayout();
  const [isSaving, setIsSaving] = useState(false);

  const { id: inspectionId, responsibleCandidates } = view.inspection;
  // The remembered person may have left the team since.
  const responsibleId =
    responsibleCandidates.find(({ id }) => id === view.selectedResponsibleId)
      ?.id ?? null;
  const isBlocked = getCompletionErrorCode(view.blockers) !== null;
  const canConfirm = !isBlocked && responsibleId !== null;

  function selectResponsible(staffId: string) {
    playHaptic("selection");
    void runEdit(workspace.rememberResponsible(inspectionId, staffId));
  }

  async function confirmCompletion() {
    if (responsibleId === null) return;
    setIsSaving(true);
    const isSaved = await runEdit(
      workspace.completeInspection(inspectionId, responsibleId),
    );
    setIsSaving(false);
    if (isSaved) playHaptic("success");
  }

  return (
    <>
      <CompletionRejection inspectionId={inspectionId} />
      <ScrollArea
        contentContainerStyle={[styles.content, isTablet && styles.columns]}
      >
        <View style={[styles.overview, isTablet && styles.column]}>
          <CompletionSummary view={view} />
          <CompletionRequirements view={view} />
        </View>
        <View style={isTablet && styles.column}>
          <ResponsiblePicker
            candidates={responsibleCandidates}
            selectedId={responsibleId}
            onSelect={selectResponsible}
          />
        </View>
      </ScrollArea>
      <BottomBar
        caption={t(
          responsibleId === null && !isBlocked
            ? "inspection.completion.chooseResponsible"
            : "inspection.completion.finalityNote",
        )}
      >
        <Button
          label={t("inspection.completion.confirm")}
          icon={canConfirm ? "checkmark-circle-outline" : "lock-closed"}
          size="large"
          isDisabled={!canConfirm}
          isBusy={isSaving}
          onPress={() => void confirmCompletion()}
          style={commonStyles.fill}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingVertical: spacing.sm },
  columns: { flexDirection: "row", gap: 0 },
  column: { width: "50%" },
  overview: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
