import { useMemo } from "react";
import { useInspectionValue, useRemarkDraft } from "../../store/workspace";
import { createPin } from "./pinGeometry";
import type { PinnedRemark } from "./PinnedRemarkCard";

/** Returns the pins to draw. The current remark's draft, if it has one, replaces its saved state. */
export function usePlanPins(inspectionId: string, currentRemarkId = "") {
  const remarks = useInspectionValue(inspectionId, (view) => view.remarks);
  const draft = useRemarkDraft(inspectionId, currentRemarkId);
  const savedRemark = remarks?.find(({ id }) => id === currentRemarkId);
  const currentRemark: PinnedRemark | undefined =
    draft ??
    (savedRemark && {
      ...savedRemark,
      photoIds: savedRemark.photos.map(({ id }) => id),
    });

  const otherPins = useMemo(
    () =>
      (remarks ?? [])
        .filter(({ id }) => id !== currentRemarkId)
        .flatMap((remark) => createPin(remark.id, remark) ?? []),
    [remarks, currentRemarkId],
  );
  const currentPin = currentRemark
    ? createPin(currentRemarkId, currentRemark)
    : null;
  return { otherPins, currentPin, currentRemark, draft };
}
