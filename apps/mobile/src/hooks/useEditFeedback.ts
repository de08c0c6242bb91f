import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../components/ui";
import { playHaptic } from "../device/haptics";
import { EditRefusedError } from "../offline/errors";
import { useFormatters } from "./useFormatters";

/** Returns a function that explains a failed workspace write in the user's words. */
export function useEditErrorFormatter() {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  return useCallback(
    (error: unknown): string =>
      error instanceof EditRefusedError
        ? formatErrorCode(error.code)
        : t("common.saveFailed"),
    [formatErrorCode, t],
  );
}

/** Returns a function that awaits a workspace write, shows its failure, and resolves to whether it was saved. */
export function useEditFeedback() {
  const showToast = useShowToast();
  const formatEditError = useEditErrorFormatter();
  return useCallback(
    async (edit: Promise<unknown>): Promise<boolean> => {
      try {
        await edit;
        return true;
      } catch (error) {
        playHaptic("warning");
        showToast({ message: formatEditError(error) });
        return false;
      }
    },
    [formatEditError, showToast],
  );
}
