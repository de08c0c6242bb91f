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

interface CatalogListProps<Item> extends Omit<
  FlashListProps<Item>,
  "onRefresh"
> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh: () => Promise<unknown>;
}

/** A FlashList with pull to refresh, for data that is reordered and shortened while it is shown. */
export function CatalogList<Item>({
  onRefresh,
  ...props
}: CatalogListProps<Item>) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      CellRendererComponent={ListCell}
      {...usePullToRefresh(onRefresh)}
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
