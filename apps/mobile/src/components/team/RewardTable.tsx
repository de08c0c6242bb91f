import { sortRewards, type StaffReward, sumRewards } from "@novosel/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ResourceState } from "../../hooks/useResource";
import { spacing } from "../../theme";
import { Banner, List } from "../ui";
import { RowsSkeleton } from "./DashboardSkeleton";
import { RateNote } from "./RateNote";
import { RetryBanner } from "./RetryBanner";
import { RewardCard } from "./RewardCard";
import { RewardRow, RewardTableHeader } from "./RewardRow";

interface RewardTableProps {
  rewards: ResourceState<StaffReward[]>;
  /** Stays usable while a month is loading or has failed. */
  monthSwitcher: ReactElement;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

/** One month's total, rate and rewards per employee. */
export function RewardTable({
  rewards,
  monthSwitcher,
  footer,
  onRefresh,
}: RewardTableProps) {
  const { data, failure, refresh } = rewards;
  const { t } = useTranslation();
  const rows = useMemo(() => sortRewards(data ?? []), [data]);
  const summary = data && sumRewards(data);
  const maxReward = rows[0]?.reward ?? 0;

  return (
    <List
      onRefresh={onRefresh}
      data={rows}
      keyExtractor={({ staff }) => staff.id}
      renderItem={({ item }) => <RewardRow row={item} maxReward={maxReward} />}

      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <RewardCard
            header={monthSwitcher}
            rewardLabel={t("team.totalReward")}
            summary={summary}
          />
          {!summary && !failure && <RowsSkeleton rowCount={4} />}
          {!summary && failure && (
            <RetryBanner
              message={t(
                failure.kind === "offline"
                  ? "team.monthOffline"
                  : "common.loadFailedHelp",
              )}
              failure={failure}
              onRetry={refresh}
            />
          )}
          {summary && <RateNote rate={summary.rate} />}
          {summary?.completedCount === 0 && (
            <Banner
              isInset
              tone="brand"
              icon="calendar-clear-outline"
              message={t("team.noWork")}
            />
          )}
          {summary && <RewardTableHeader />}
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md },
});
