import type { TemplateSection } from "@novosel/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import {
  buildChecklistRows,
  type ChecklistRow,
  findInitiallyCollapsedSectionIds,
  listBlockingItems,
} from "./checklistRows";
import { useReadInspectionView } from "./useReadInspectionView";
import { useToggleSet } from "./useToggleSet";

/** Where a revealed item stops, as a fraction of the list's height. */
const REVEAL_VIEW_POSITION = 0.25;

interface ScrollTarget {
  itemId: string;
  rowIndex: number;
}

/** The checklist's rows, with its collapsed sections and the scrolling to completion blockers. */
export function useChecklistRows(
  inspectionId: string,
  sections: readonly TemplateSection[],
) {
  const readView = useReadInspectionView(inspectionId);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const [collapsedSectionIds, toggleSection] = useToggleSet(() => {
    const view = readView();
    return view ? findInitiallyCollapsedSectionIds(view) : new Set();
  });
  // An object, so that revealing the same item again scrolls again.
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(null);

  const rows = useMemo(
    () => buildChecklistRows(sections, collapsedSectionIds),
    [sections, collapsedSectionIds],
  );

  // Not useEffectEvent: React 19.2 never updates it inside a memo component, such as Checklist.
  useEffect(() => {
    if (scrollTarget === null) return;
    void listRef.current?.scrollToIndex({
      index: scrollTarget.rowIndex,
      viewPosition: REVEAL_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [scrollTarget, isMotionReduced]);

  /** Expands and scrolls to a blocking item. Returns false when no item blocks completion. */
  function revealBlockingItem(position: "first" | "next"): boolean {
    const view = readView();
    const items = view ? listBlockingItems(view) : [];
    const previousIndex =
      position === "next"
        ? items.findIndex(({ id }) => id === scrollTarget?.itemId)
        : -1;
    const item = items[previousIndex + 1] ?? items[0];
    if (!item) return false;

    const nextCollapsedIds = new Set(collapsedSectionIds);
    if (nextCollapsedIds.delete(item.sectionId)) toggleSection(item.sectionId);
    const rowIndex = buildChecklistRows(sections, nextCollapsedIds).findIndex(
      (row) => row.kind === "item" && row.itemId === item.id,
    );
    setScrollTarget({ itemId: item.id, rowIndex });
    return true;
  }

  return {
    listRef,
    rows,
    collapsedSectionIds,
    toggleSection,
    revealBlockingItem,
  };
}
