import { useTranslation } from "react-i18next";
import { getTeamInspectionsResource } from "../../api/team";
import { PagedInspectionList } from "../../components/inspection/PagedInspectionList";
import { DashboardSkeleton } from "../../components/team/DashboardSkeleton";
import { EmployeeOverview } from "../../components/team/EmployeeOverview";
import { useTeamRewards } from "../../components/team/useTeamRewards";
import {
  EmptyState,
  ResourceView,
  Screen,
  ScreenHeader,
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useWorkspace } from "../../store/workspace";

export function EmployeeDetailScreen({
  route,
}: RootScreenProps<"EmployeeDetail">) {
  const { staffId, month } = route.params;
  const { t } = useTranslation();
  const headId = useWorkspace().staffId;
  const { rewards } = useTeamRewards(month);
  const row = rewards.data?.find(({ staff }) => staff.id === staffId);

  return (
    <Screen>
      <ScreenHeader title={t("team.employee.title")} />
      <ResourceView state={rewards} skeleton={<DashboardSkeleton />}>
        {() =>
          row ? (
            <PagedInspectionList
              getPageResource={(range) =>
                getTeamInspectionsResource(headId, { staffId, month, ...range })
              }
              header={<EmployeeOverview row={row} />}
              emptyMessage={{
                illustration: "clipboard-outline",
                title: t("team.employee.noWork"),
                message: t("team.employee.noWorkHelp"),
              }}
              hasOfflineBanner={rewards.failure === undefined}
              hasBottomInset
              onRefresh={rewards.refresh}
            />
          ) : (
            <EmptyState
              illustration="person-outline"
              title={t("team.employee.notFound")}
              message={t("team.employee.notFoundHelp")}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
