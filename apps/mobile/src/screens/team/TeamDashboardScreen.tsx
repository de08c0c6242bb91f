import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTeamContactsResource } from "../../api/team";
import { AccountButton } from "../../components/account/AccountButton";
import { ActionRow } from "../../components/team/ActionRow";
import { DashboardSkeleton } from "../../components/team/DashboardSkeleton";
import { ExportBar } from "../../components/team/ExportBar";
import { ManagementContacts } from "../../components/team/ManagementContacts";
import { MonthSwitcher } from "../../components/team/MonthSwitcher";
import { RewardTable } from "../../components/team/RewardTable";
import { useTeamRewards } from "../../components/team/useTeamRewards";
import {
  commonStyles,
  OfflineBanner,
  ResourceView,
  Screen,
  ScrollArea,
  TabHeader,
} from "../../components/ui";
import { useResource } from "../../hooks/useResource";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { useWorkspace } from "../../store/workspace";
import { spacing } from "../../theme";

const SIDE_PANEL_WIDTH = 300;
const MIN_WIDTH_WITH_SIDE_PANEL = 700;

export function TeamDashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSidePanel =
    useWindowLayout().contentWidth >= MIN_WIDTH_WITH_SIDE_PANEL;
  // Null follows the current month, also when a new one begins.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const { rewards, month, currentMonth } = useTeamRewards(pastMonth);
  const contacts = useResource(getTeamContactsResource(useWorkspace().staffId));

  const refresh = () => Promise.all([rewards.refresh(), contacts.refresh()]);

  const header = (
    <TabHeader hasLogo title={t("common.tabs.team")}>
      <AccountButton />
    </TabHeader>
  );

  if (month === undefined || currentMonth === undefined) {
    return (
      <Screen>
        {header}
        <ResourceView
          state={{ ...rewards, refresh }}
          skeleton={<DashboardSkeleton />}
        >
          {() => null}
        </ResourceView>
      </Screen>
    );
  }

  const links = (
    <View style={[styles.links, !hasSidePanel && styles.linksBelowTable]}>
      <View style={[commonStyles.card, styles.inspectionsCard]}>
        <ActionRow
          icon="clipboard-outline"
          title={t("team.inspections.title")}
          subtitle={t("team.inspections.linkHelp")}
          onPress={() => navigation.navigate("TeamInspections")}
        />
      </View>
      <ManagementContacts contacts={contacts} />
    </View>
  );

  return (
    <Screen>
      {header}
      {rewards.failure && rewards.fetchedAt && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAt={rewards.fetchedAt} onRetry={refresh} />
        </View>
      )}
      <View style={styles.columns}>
        <RewardTable
          rewards={rewards}
          monthSwitcher={
            <MonthSwitcher
              month={month}
              latestMonth={currentMonth}
              onChange={(next) =>
                setPastMonth(next === currentMonth ? null : next)
              }
            />
          }
          footer={hasSidePanel ? null : links}
          onRefresh={refresh}
        />
        {hasSidePanel && (
          <View style={styles.sidePanel}>
            <ScrollArea>{links}</ScrollArea>
          </View>
        )}
      </View>
      <ExportBar month={month} rewards={rewards} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  columns: { flex: 1, flexDirection: "row" },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    marginTop: spacing.xs,
    marginLeft: spacing.sm,
    marginRight: spacing.gutter,
  },
  links: { gap: spacing.lg },
  linksBelowTable: { paddingTop: spacing.lg },
  inspectionsCard: { paddingVertical: spacing.xs },
});
