import type { Unit } from "@novosel/domain";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useLayoutEffect, useRef } from "react";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { gridStyles, NO_POSITION_ANCHORING } from "../gridLayout";
import { UnitRow } from "../UnitRow";

interface UnitRowListProps {
  units: Unit[];
  fetchedAt: string;
  /** The list scrolls to its top when this changes. */
  queryKey: string;
  onRefresh: () => Promise<unknown>;
}

export function UnitRowList({
  units,
  fetchedAt,
  queryKey,
  onRefresh,
}: UnitRowListProps) {
  const { columnCount } = useWindowLayout();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Unit>>(null);
  const renderUnit = useCallback(
    ({ item }: { item: Unit }) => <UnitRow unit={item} fetchedAt={fetchedAt} />,
    [fetchedAt],
  );

  useLayoutEffect(
    () => listRef.current?.scrollToOffset({ offset: 0 }),
    [queryKey],
  );

  return (
    <FlashList
      ref={listRef}
      testID="unit-list"
      data={units}
      renderItem={renderUnit}
      keyExtractor={getUnitId}
      numColumns={columnCount}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      contentContainerStyle={gridStyles.list}
      {...pullToRefresh}
    />
  );
}

function getUnitId(unit: Unit): string {
  return unit.id;
}
