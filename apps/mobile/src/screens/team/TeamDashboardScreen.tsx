import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTeamContactsResource } from "../../api/team";
import { AccountButton } from "../../components/account/AccountButton";
import { ActionRow } from "../../components/team/ActionRow";
import { DashboardLayout } from "../../components/team/DashboardLayout";
import { DashboardSkeleton } from "../../components/team/DashboardSkeleton";
import { ExportBar } from "../../components/team/ExportBar";
import { ManagementContacts } from "../../components/team/ManagementContacts";
import { MonthSwitcher } from "../../components/team/MonthSwitcher";
import { RewardTable } from "../../components/team/RewardTable";
import { useTeamRewards } from "../../components/team/useTeamRewards";
import {
  commonStyles,
  LoadFailure,
  OfflineBanner,
  Screen,
  TabHeader,
} from "../../components/ui";
import { useResource } from "../../hooks/useResource";
import { useWorkspace } from "../../store/workspace";
import { spacing } from "../../theme";

export function TeamDashboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader hasLogo title={t("common.tabs.team")}>
        <AccountButton />
      </TabHeader>
      <DashboardContent />
    </Screen>
  );
}

function DashboardContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Null follows the current month, also when a new one begins.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const { rewards, month, currentMonth } = useTeamRewards(pastMonth);
  const contacts = useResource(getTeamContactsResource(useWorkspace().staffId));
  const { failure, fetchedAt, isRefreshing } = rewards;

  const refresh = () => Promise.all([rewards.refresh(), contacts.refresh()]);

  const secondaryContent = (
    <>
      <View style={[commonStyles.card, styles.inspectionsCard]}>
        <ActionRow
          icon="clipboard-outline"
          title={t("team.inspections.title")}
          subtitle={t("team.inspections.linkHelp")}
          onPress={() => navigation.navigate("TeamInspections")}
        />
      </View>
      <ManagementContacts contacts={contacts} />
    </>
  );

  if (month === undefined || currentMonth === undefined) {
    return failure ? (
      <LoadFailure
        isOffline={failure.kind === "offline"}
        isRetrying={isRefreshing}
        onRetry={refresh}
      />
    ) : (
      <DashboardLayout
        renderTable={() => <DashboardSkeleton />}
        secondaryContent={secondaryContent}
      />
    );
  }

  const monthSwitcher = (
    <MonthSwitcher
      month={month}
      latestMonth={currentMonth}
      onChange={(next) => setPastMonth(next === currentMonth ? null : next)}
    />
  );

  return (
    <>
      {failure && fetchedAt && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAt={fetchedAt} onRetry={refresh} />
        </View>
      )}
      <DashboardLayout
        renderTable={(footer) => (
          <RewardTable
            rewards={rewards}
            monthSwitcher={monthSwitcher}
            footer={footer}
            onRefresh={refresh}
          />
        )}
        secondaryContent={secondaryContent}
      />
      <ExportBar month={month} rewards={rewards} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  inspectionsCard: { paddingVertical: spacing.xs },
});
