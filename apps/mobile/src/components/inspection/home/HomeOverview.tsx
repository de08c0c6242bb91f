import type { StaffStats } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { NO_VALUE } from "../../../i18n/formatters";
import { useAppSelector } from "../../../store/hooks";
import { selectAssignedInspections } from "../../../store/workspace";
import { spacing } from "../../../theme";
import { StatTiles, TabStrip } from "../../ui";

export type HomeTab = "assigned" | "history";

interface HomeOverviewProps {
  stats: StaffStats | undefined;
  selectedTab: HomeTab;
  onSelectTab: (tab: HomeTab) => void;
}

export function HomeOverview({
  stats,
  selectedTab,
  onSelectTab,
}: HomeOverviewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // The list on the phone knows of completions and reassignments before the statistics do.
  const openCount =
    useAppSelector((state) => selectAssignedInspections(state)?.length) ??
    stats?.openCount;

  function formatStat(value: number | null = null): string {
    return value === null
      ? NO_VALUE
      : formatNumber(Math.round(value * 10) / 10);
  }

  return (
    <>
      <View style={styles.tiles}>
        <StatTiles
          tiles={[
            {
              label: t("inspection.home.completedThisMonth"),
              value: formatStat(stats?.completedThisMonthCount),
            },
            { label: t("inspection.home.open"), value: formatStat(openCount) },
            {
              label: t("inspection.home.averageRemarks"),
              value: formatStat(stats?.averageRemarkCount),
            },
          ]}
        />
      </View>
      <TabStrip
        isStretched
        tabs={[
          {
            value: "assigned",
            label: t("inspection.home.assigned"),
            count: openCount,
          },
          {
            value: "history",
            label: t("inspection.home.history"),
            count: stats?.completedCount,
          },
        ]}
        selectedValue={selectedTab}
        onSelect={onSelectTab}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
