import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../components/ui";
import { useFormatters } from "../hooks/useFormatters";
import { useShareAction } from "../hooks/useShareAction";
import type { Workspace } from "../offline/workspace";
import { useServices } from "../services";
import { useWorkspace } from "../store/workspace";
import { buildReportHtml } from "./reportHtml";
import { loadReportImages } from "./reportImages";

const PHOTOS_PER_PROGRESS_TOAST = 20;

/** Makes the PDF from what the phone holds. Leaving the calling screen cancels it. */
export function useShareInspectionReport(inspectionId: string) {
  const { t, i18n } = useTranslation();
  const { formatUnitTitle } = useFormatters();
  const { sharing } = useServices().device;
  const workspace = useWorkspace();
  const showToast = useShowToast();
  const { runShare, isSharing } = useShareAction(t("report.failed"));
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function showProgress(photoNumber: number, photoCount: number): void {
    if (photoNumber % PHOTOS_PER_PROGRESS_TOAST === 0)
      showToast({ message: t("report.progress", { photoNumber, photoCount }) });
  }

  async function printAndShare(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    const { view, planUri } = await loadInspectionWithPlan(
      workspace,
      inspectionId,
    );
    const photoIds = view.remarks.flatMap(({ photos }) =>
      photos.map(({ id }) => id),
    );
    const images = await loadReportImages({
      planUri,
      photoIds,
      findPhotoUri: (photoId) => workspace.findPhotoUri(inspectionId, photoId),
      downloadPhoto: (photoId) => workspace.getPhotoUri(inspectionId, photoId),
      createInlineImage: sharing.createInlineImage,
      onProgress: (photoNumber) => showProgress(photoNumber, photoIds.length),
      signal,
    });
    if (signal.aborted) return;

    const { unit, status } = view.inspection;
    await sharing.sharePdf(
      t(status === "completed" ? "report.fileName" : "report.draftFileName", {
        unit: formatUnitTitle(unit),
        complex: unit.complexName,
      }),
      buildReportHtml(view, images, i18n, new Date().toISOString()),
    );

    const missingCount = [
      ...(unit.planUrl === null ? [] : [images.plan]),
      ...images.photosById.values(),
    ].filter((image) => image === null).length;
    if (missingCount > 0)
      showToast({
        message: t("report.missingImages", { count: missingCount }),
      });
  }

  return { shareReport: () => void runShare(printAndShare), isSharing };
}

/** Waits for the network only when the plan's file is not on the phone yet. */
async function loadInspectionWithPlan(
  workspace: Workspace,
  inspectionId: string,
) {
  function readInspection() {
    const { viewsById, planUrisById } = workspace.getState();
    const view = viewsById[inspectionId];
    if (!view) throw new Error(`Inspection "${inspectionId}" is not loaded`);
    return { view, planUri: planUrisById[inspectionId] ?? null };
  }

  const { view, planUri } = readInspection();
  if (view.inspection.unit.planUrl !== null && planUri === null)
    await workspace.loadInspection(inspectionId);
  return readInspection();
}
