import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { useCallback, useEffect, useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import type { StaffState } from "../../auth/sessionState";
import type { InspectionView } from "../../offline/view/types";
import type { Workspace } from "../../offline/workspace";
import { useServices } from "../../services";
import * as selectors from "./selectors";

const useStaffSelector = useSelector.withTypes<StaffState>();

/** For selectors that build new objects: every unchanged part keeps its previous reference. */
function useStableSelector<T>(selector: (state: StaffState) => T): T {
  const stableSelector = useMemo(() => shareStructure(selector), [selector]);
  return useStaffSelector(stableSelector);
}

function shareStructure<T>(selector: (state: StaffState) => T) {
  let previous: { selected: T; result: T } | undefined;
  return (state: StaffState): T => {
    const selected = selector(state);
    if (!previous || previous.selected !== selected) {
      const result = copyWithStructuralSharing(previous?.result, selected);
      previous = { selected, result };
    }
    return previous.result;
  };
}

export function useSession() {
  return useStaffSelector(selectors.selectSession);
}

export function useCurrentStaff() {
  return useStaffSelector(selectors.selectCurrentStaff);
}

/** Returns the signed-in user's actions. Only for components that mount during a session. */
export function useWorkspace(): Workspace {
  const { staff } = useServices();
  // Selected through the store, so that a new session re-renders the caller.
  return useStaffSelector(() => staff.getWorkspace());
}

export function useAssignedInspections() {
  const inspections = useStableSelector(selectors.selectAssignedInspections);
  const fetchedAt = useStaffSelector(
    ({ workspace }) => workspace.assignedList?.fetchedAt ?? null,
  );
  const load = useStaffSelector(({ workspace }) => workspace.assignedListLoad);
  return { inspections, fetchedAt, load };
}

/** Refreshes the inspection on mount. A stored copy is available at once, whatever `load` is. */
export function useOpenInspection(inspectionId: string) {
  const workspace = useWorkspace();
  const reload = useCallback(
    () => workspace.loadInspection(inspectionId),
    [workspace, inspectionId],
  );
  useEffect(() => void reload(), [reload]);

  const isAvailable = useInspectionValue(inspectionId, () => true) ?? false;
  const load = useStaffSelector(
    ({ workspace: { loadsById } }) => loadsById[inspectionId] ?? "loading",
  );
  return { isAvailable, load, reload };
}

/** selectValue must return an existing part of the view or a primitive. */
export function useInspectionValue<T>(
  inspectionId: string,
  selectValue: (view: InspectionView) => T,
): T | undefined {
  return useStaffSelector((state) => {
    const view = selectors.selectInspectionView(state, inspectionId);
    return view && selectValue(view);
  });
}

/** Re-renders on every change to the inspection. */
export function useInspectionView(inspectionId: string) {
  return useInspectionValue(inspectionId, (view) => view);
}

export function useItemView(inspectionId: string, itemId: string) {
  return useInspectionValue(inspectionId, (view) => view.itemsById[itemId]);
}

export function useRemarkView(inspectionId: string, remarkId: string) {
  return useInspectionValue(inspectionId, (view) => view.remarksById[remarkId]);
}

export function useRemarkDraft(inspectionId: string, remarkId: string) {
  return useInspectionValue(inspectionId, (view) =>
    view.drafts.find((draft) => draft.remarkId === remarkId),
  );
}

export function useRemarkDrafts() {
  return useStaffSelector(selectors.selectRemarkDrafts, shallowEqual);
}

export function usePlanUri(inspectionId: string): string | null {
  return useStaffSelector((state) =>
    selectors.selectPlanUri(state, inspectionId),
  );
}

export function usePhotoStatus(inspectionId: string, photoId: string) {
  return useStaffSelector(
    (state) => selectors.selectPhotoStatus(state, inspectionId, photoId),
    shallowEqual,
  );
}

export function useSyncQueue() {
  return useStableSelector(selectors.selectSyncQueue);
}

export function useSyncCounts() {
  return useStaffSelector(selectors.selectSyncCounts, shallowEqual);
}

export function useSyncStatus() {
  return useStaffSelector(selectors.selectSyncStatus, shallowEqual);
}

export function useConfirmedCompletionCount(): number {
  return useStaffSelector(
    ({ workspace }) => workspace.confirmedCompletionCount,
  );
}
