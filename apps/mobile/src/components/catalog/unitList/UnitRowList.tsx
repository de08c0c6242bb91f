import type { Unit } from "@novosel/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useLayoutEffect, useRef } from "react";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { List } from "../../ui";
import { gridStyles } from "../gridStyles";
import { UnitRow } from "../UnitRow";

/** About one row beyond each edge: a filter or a sort renders every mounted row again. */
const DRAW_DISTANCE = 140;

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
    <List
      ref={listRef}
      testID="unit-list"
      data={units}
      renderItem={renderUnit}
      keyExtractor={getUnitId}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={gridStyles.list}
      onRefresh={onRefresh}
    />
  );
}

function getUnitId(unit: Unit): string {
  return unit.id;
}
