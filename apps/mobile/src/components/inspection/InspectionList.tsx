import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { spacing } from "../../theme";
import { EmptyMessage, List, LoadFailure, OfflineBanner } from "../ui";
import { InspectionCard, type ListedInspection } from "./InspectionCard";
import { InspectionListSkeleton } from "./InspectionListSkeleton";

const PLACEHOLDER_HEIGHT = 420;
const COMPACT_PLACEHOLDER_HEIGHT = 280;

export interface InspectionListProps {
  /** Null until the first load succeeds. */
  inspections: readonly ListedInspection[] | null;
  fetchedAt: string | null;
  /** Why the last refresh failed. */
  failure: { isOffline: boolean } | null;
  refresh: () => Promise<unknown>;
  header?: ReactNode;
  footer?: ReactElement | null;
  emptyMessage: ComponentProps<typeof EmptyMessage>;
  isInspectorShown?: boolean;
  /** False where the screen shows an offline banner of its own. */
  hasOfflineBanner?: boolean;
  /** Keeps the last card clear of the home indicator on a screen without a tab bar. */
  hasBottomInset?: boolean;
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
  hasOfflineBanner = true,
  hasBottomInset = false,
  onEndReached,
}: InspectionListProps) {
  const insets = useSafeAreaInsets();
  const { columnCount, isCompact } = useWindowLayout();
  const { refreshing: isRetrying, onRefresh: retry } =
    usePullToRefresh(refresh);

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
      <View
        style={{
          height: isCompact ? COMPACT_PLACEHOLDER_HEIGHT : PLACEHOLDER_HEIGHT,
        }}
      >
        {failure ? (
          <LoadFailure
            isOffline={failure.isOffline}
            hasIllustration={!isCompact}
            isRetrying={isRetrying}
            onRetry={retry}
          />
        ) : (
          <InspectionListSkeleton />
        )}
      </View>
    );
  }

  return (
    <List
      testID="inspection-list"
      tabIndex={0}
      data={inspections ?? []}
      renderItem={renderCard}
      keyExtractor={getInspectionId}
      numColumns={columnCount}

      ListHeaderComponent={
        <>
          {header}
          {hasOfflineBanner && inspections && failure && fetchedAt && (
            <View style={styles.banner}>
              <OfflineBanner fetchedAt={fetchedAt} onRetry={retry} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={footer}
      contentContainerStyle={{
        paddingBottom: spacing.lg + (hasBottomInset ? insets.bottom : 0),
      }}
      onRefresh={refresh}
      onEndReached={onEndReached}
    />
  );
}

function getInspectionId({ id }: ListedInspection): string {
  return id;
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md / 2,
  },
  firstColumn: { paddingLeft: spacing.gutter },
  lastColumn: { paddingRight: spacing.gutter },
  banner: { paddingTop: spacing.md },
});
