import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getTeamInspectionsResource } from "../../api/team";
import { PagedInspectionList } from "../../components/inspection/PagedInspectionList";
import { EmployeeFilter } from "../../components/team/EmployeeFilter";
import { Screen, ScreenHeader, TabStrip } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/rootStack";
import { useWorkspace } from "../../store/workspace";

const STATUSES = ["open", "completed"] as const;

export function TeamInspectionsScreen({
  route,
}: RootScreenProps<"TeamInspections">) {
  const { t } = useTranslation();
  const headId = useWorkspace().staffId;
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("open");
  const [staffId, setStaffId] = useState(route.params?.staffId);

  return (
    <Screen>
      <ScreenHeader title={t("team.inspections.title")} />
      <TabStrip
        isStretched
        tabs={STATUSES.map((value) => ({
          value,
          label: t(`team.inspections.status.${value}`),
        }))}
        selectedValue={status}
        onSelect={setStatus}
      />
      <EmployeeFilter staffId={staffId} onChange={setStaffId} />
      <PagedInspectionList
        key={`${status} ${staffId}`}
        isInspectorShown
        hasBottomInset
        getPageResource={(range) =>
          getTeamInspectionsResource(headId, { staffId, status, ...range })
        }
        emptyMessage={{
          illustration: "clipboard-outline",
          title: t(`team.inspections.emptyTitle.${status}`),
          message: t(`team.inspections.emptyMessage.${status}`),
        }}
      />
    </Screen>
  );
}
