import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useEditErrorFormatter } from "../../hooks/useEditFeedback";
import { EditRefusedError } from "../../offline/errors";
import { useWorkspace } from "../../store/workspace";
import { useShowToast } from "../ui";
import type { Point } from "../viewer/zoomGeometry";

/** Opens the editor. It edits a stored draft, so each function starts one first. */
export function useRemarkNavigation(
  inspectionId: string,
  { shouldReplaceScreen = false } = {},
) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showToast = useShowToast();
  const formatEditError = useEditErrorFormatter();

  return useMemo(() => {
    const showError = (error: unknown) =>
      showToast({ message: formatEditError(error) });

    /** Two editors must not share a draft, so an editor that is already open is returned to. */
    function showEditor(remarkId: string) {
      // A second tap arrives here after the first one has left the screen.
      if (!navigation.isFocused()) return;
      const routes = navigation.getState()?.routes ?? [];
      const editorIndex = routes.findIndex(
        ({ name, params }) =>
          name === "RemarkEditor" &&
          params &&
          "remarkId" in params &&
          params.remarkId === remarkId,
      );
      const openEditor = shouldReplaceScreen
        ? StackActions.replace
        : StackActions.push;
      navigation.dispatch(
        editorIndex === -1
          ? openEditor("RemarkEditor", { inspectionId, remarkId })
          : StackActions.pop(routes.length - 1 - editorIndex),
      );
    }

    function openNewRemark(itemId: string, planPoint?: Point) {
      const pin = planPoint && { planX: planPoint.x, planY: planPoint.y };
      workspace
        .startRemarkDraft(inspectionId, { itemId, ...pin })
        .then(showEditor, showError);
    }

    /** A remark that the user may not edit gets no draft, and opens read-only. */
    function openRemark(remarkId: string) {
      void workspace
        .startRemarkDraft(inspectionId, { remarkId })
        .catch((error: unknown) => {
          if (!(error instanceof EditRefusedError)) showError(error);
        })
        .then(() => showEditor(remarkId));
    }

    return { openNewRemark, openRemark };
  }, [
    formatEditError,
    inspectionId,
    navigation,
    shouldReplaceScreen,
    showToast,
    workspace,
  ]);
}
