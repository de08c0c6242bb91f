import type { ItemState, TemplateSection } from "@novosel/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "../../../device/haptics";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import type { ItemView } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";
import { useConfirmation, useShowToast } from "../../ui";
import { useReadInspectionView } from "./useReadInspectionView";

/** Returns the write, which never rejects, or null when the user must confirm first. */
export type MarkItem = (
  item: ItemView,
  state: ItemState,
) => Promise<unknown> | null;

/** markItem and markRestOk keep their references, because every row receives them. */
export function useChecklistActions(inspectionId: string) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const showToast = useShowToast();
  const readView = useReadInspectionView(inspectionId);

  const saveStates = useCallback(
    (itemIds: string[], state: ItemState, expectedState?: ItemState) => {
      playHaptic("impact");
      const changes = itemIds.map((itemId) => ({
        itemId,
        state,
        expectedState,
      }));
      return runEdit(workspace.setItemStates(inspectionId, changes));
    },
    [inspectionId, runEdit, workspace],
  );

  const okConfirmation = useConfirmation((item: ItemView) =>
    saveStates([item.id], "ok"),
  );
  const { requestConfirmation } = okConfirmation;

  const markItem = useCallback<MarkItem>(
    (item, state) => {
      const needsConfirmation =
        state === "ok" && item.state !== "ok" && item.remarkIds.length > 0;
      if (!needsConfirmation) return saveStates([item.id], state);
      requestConfirmation(item);
      return null;
    },
    [requestConfirmation, saveStates],
  );

  const markRestOk = useCallback(
    async (section: TemplateSection) => {
      const itemsById = readView()?.itemsById;
      const itemIds = section.items
        .map(({ id }) => id)
        .filter((id) => itemsById?.[id]?.state === "unchecked");
      if (
        itemIds.length === 0 ||
        !(await saveStates(itemIds, "ok", "unchecked"))
      )
        return;

      showToast({
        message: t("inspection.checklist.markedRest", {
          count: itemIds.length,
        }),
        action: {
          label: t("inspection.checklist.undo"),
          onPress: () => saveStates(itemIds, "unchecked", "ok"),
        },
      });
    },
    [readView, saveStates, showToast, t],
  );

  return { markItem, markRestOk, okConfirmation };
}
