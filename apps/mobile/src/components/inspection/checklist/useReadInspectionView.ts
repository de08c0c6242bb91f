import { useCallback } from "react";
import { useServices } from "../../../services";
import { selectInspectionView } from "../../../store/workspace";

/** Returns a function that reads the current view without subscribing the caller to its changes. */
export function useReadInspectionView(inspectionId: string) {
  const { staff } = useServices();
  return useCallback(
    () => selectInspectionView(staff.getState(), inspectionId),
    [inspectionId, staff],
  );
}
