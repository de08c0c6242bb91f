import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";

/** FlashList would otherwise keep the first visible row in place when the order changes. */
const NO_POSITION_ANCHORING = { disabled: true };

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  "onRefresh" | "refreshing"
> {
  ref?: Ref<FlashListRef<Item>>;
  /** Enables pull to refresh. Must not reject. */
  onRefresh?: () => Promise<unknown>;
}

/** A FlashList whose data may be reordered and shortened while it is shown. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  const pullToRefresh = usePullToRefresh(async () => onRefresh?.());

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      CellRendererComponent={ListCell}
      {...(onRefresh && pullToRefresh)}
      {...props}
    />
  );
}

/**
 * A layout event can arrive after its cell was removed or reused. FlashList throws if the event's
 * handler then names an index past the end of the data, so only the current handler is called.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...props} onLayout={(event) => currentHandler.current?.(event)} />
  );
}
