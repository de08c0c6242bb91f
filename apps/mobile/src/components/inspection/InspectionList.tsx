import { FlashList } from "@shopify/flash-list";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { spacing } from "../../theme";
import {
  EmptyMessage,
  LoadFailure,
  OfflineBanner,
  Skeleton,
  SkeletonBlock,
} from "../ui";
import { InspectionCard, type ListedInspection } from "./InspectionCard";

const PLACEHOLDER_HEIGHT = 420;
const CARD_HEIGHT = 132;

export type EmptyMessageContent = ComponentProps<typeof EmptyMessage>;

interface InspectionListProps {
  /** Null until the first load succeeds. */
  inspections: readonly ListedInspection[] | null;
  fetchedAt: string | null;
  /** Why the last refresh failed. */
  failure: "offline" | "error" | null;
  refresh: () => Promise<unknown>;
  header?: ReactNode;
  footer?: ReactElement | null;
  emptyMessage: EmptyMessageContent;
  isInspectorShown?: boolean;
  onEndReached?: () => void;
}

/** Inspection cards under a header that scrolls with them, in every loading state. */
export function InspectionList({
  inspections,
  fetchedAt,
  failure,
  refresh,
  header,
  footer,
  emptyMessage,
  isInspectorShown,
  onEndReached,
}: InspectionListProps) {
  const { columnCount } = useWindowLayout();
  const { refreshing, onRefresh } = usePullToRefresh(refresh);

  const renderCard = useCallback(
    ({ item, index }: { item: ListedInspection; index: number }) => (
      <View
        style={[
          styles.cell,
          index % columnCount === 0 && styles.firstColumn,
          index % columnCount === columnCount - 1 && styles.lastColumn,
        ]}
      >
        <InspectionCard inspection={item} isInspectorShown={isInspectorShown} />
      </View>
    ),
    [columnCount, isInspectorShown],
  );

  function renderPlaceholder() {
    if (inspections !== null) return <EmptyMessage {...emptyMessage} />;
    return (
      <View style={styles.placeholder}>
        {failure ? (
          <LoadFailure
            isOffline={failure === "offline"}
            isRetrying={refreshing}
            onRetry={onRefresh}
          />
        ) : (
          <Skeleton>
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
          </Skeleton>
        )}
      </View>
    );
  }

  return (
    <FlashList
      testID="inspection-list"
      data={inspections ?? []}
      renderItem={renderCard}
      keyExtractor={getInspectionId}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          {inspections && failure && fetchedAt && (
            <View style={styles.banner}>
              <OfflineBanner fetchedAt={fetchedAt} onRetry={onRefresh} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      refreshing={refreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
    />
  );
}

function getInspectionId({ id }: ListedInspection): string {
  return id;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  cell: {
    flexGrow: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md / 2,
  },
  firstColumn: { paddingLeft: spacing.gutter },
  lastColumn: { paddingRight: spacing.gutter },
  banner: { paddingTop: spacing.md },
  placeholder: { height: PLACEHOLDER_HEIGHT },
});
