import type { TemplateSection } from "@novosel/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "../../../device/haptics";
import { ConfirmationSheet, List } from "../../ui";
import { BlockerSummary } from "./BlockerSummary";
import { ChecklistActionBar } from "./ChecklistActionBar";
import type { ChecklistRow } from "./checklistRows";
import { ItemRow } from "./ItemRow";
import { SectionHeader } from "./SectionHeader";
import { useChecklistActions } from "./useChecklistActions";
import { useChecklistRows } from "./useChecklistRows";
import { useToggleSet } from "./useToggleSet";

interface ChecklistProps {
  inspectionId: string;
  sections: readonly TemplateSection[];
  isEditable: boolean;
  refresh: () => Promise<unknown>;
}

/** Subscribes to no item: each row and counter follows its own part of the inspection. */
export const Checklist = memo(function Checklist({
  inspectionId,
  sections,
  isEditable,
  refresh,
}: ChecklistProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    listRef,
    rows,
    collapsedSectionIds,
    toggleSection,
    revealBlockingItem,
  } = useChecklistRows(inspectionId, sections);
  const { markItem, markRestOk, okConfirmation } =
    useChecklistActions(inspectionId);
  const [collapsedItemIds, toggleItemRemarks] = useToggleSet();
  const [wasCompletionRequested, setWasCompletionRequested] = useState(false);
  const shouldHighlightBlockers = isEditable && wasCompletionRequested;

  function requestCompletion() {
    setWasCompletionRequested(true);
    if (revealBlockingItem("first")) playHaptic("warning");
    else navigation.navigate("CompleteInspection", { inspectionId });
  }

  function renderRow({ item: row }: { item: ChecklistRow }) {
    return row.kind === "section" ? (
      <SectionHeader
        inspectionId={inspectionId}
        section={row.section}
        isEditable={isEditable}
        isCollapsed={collapsedSectionIds.has(row.section.id)}
        onToggle={toggleSection}
        onMarkRestOk={markRestOk}
      />
    ) : (
      <ItemRow
        inspectionId={inspectionId}
        itemId={row.itemId}
        isEditable={isEditable}
        shouldHighlightBlocker={shouldHighlightBlockers}
        areRemarksCollapsed={collapsedItemIds.has(row.itemId)}
        onToggleRemarks={toggleItemRemarks}
        onMark={markItem}
      />
    );
  }

  return (
    <>
      <List
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}

        onRefresh={refresh}
      />
      {shouldHighlightBlockers && (
        <BlockerSummary
          inspectionId={inspectionId}
          onShowNext={() => revealBlockingItem("next")}
        />
      )}
      <ChecklistActionBar
        inspectionId={inspectionId}
        isEditable={isEditable}
        onComplete={requestCompletion}
      />
      <ConfirmationSheet
        {...okConfirmation.sheetProps}
        title={t("inspection.checklist.okConfirmation.title")}
        message={t("inspection.checklist.okConfirmation.message", {
          item: okConfirmation.subject?.text ?? "",
          count: okConfirmation.subject?.remarkIds.length ?? 0,
        })}
        confirmLabel={t("inspection.checklist.okConfirmation.confirm")}
      />
    </>
  );
});
