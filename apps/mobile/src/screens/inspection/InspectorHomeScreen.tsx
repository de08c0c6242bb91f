import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getHistoryResource, getStatsResource } from "../../api/staffOverview";
import { AccountButton } from "../../components/account/AccountButton";
import { AssignedInspectionList } from "../../components/inspection/home/AssignedInspectionList";
import {
  HomeOverview,
  type HomeTab,
} from "../../components/inspection/home/HomeOverview";
import { SyncQueueButton } from "../../components/inspection/home/SyncQueueButton";
import { PagedInspectionList } from "../../components/inspection/PagedInspectionList";
import { useRefreshOnCompletion } from "../../components/inspection/useRefreshOnCompletion";
import { Screen, TabHeader } from "../../components/ui";
import { useResource } from "../../hooks/useResource";
import { useWorkspace } from "../../store/workspace";

export function InspectorHomeScreen() {
  const { t } = useTranslation();
  const { staffId } = useWorkspace();
  const [selectedTab, setSelectedTab] = useState<HomeTab>("assigned");
  const stats = useResource(getStatsResource(staffId));
  useRefreshOnCompletion(stats.refresh);

  const overview = (
    <HomeOverview
      stats={stats.data}
      selectedTab={selectedTab}
      onSelectTab={setSelectedTab}
    />
  );

  return (
    <Screen>
      <TabHeader title={t("common.tabs.inspections")} hasLogo>
        <SyncQueueButton />
        <AccountButton />
      </TabHeader>
      {selectedTab === "assigned" ? (
        <AssignedInspectionList header={overview} onRefresh={stats.refresh} />
      ) : (
        <PagedInspectionList
          getPageResource={(range) => getHistoryResource(staffId, range)}
          header={overview}
          onRefresh={stats.refresh}
          emptyMessage={{
            illustration: "checkmark-done-outline",
            title: t("inspection.home.emptyHistoryTitle"),
            message: t("inspection.home.emptyHistoryMessage"),
          }}
        />
      )}
    </Screen>
  );
}
