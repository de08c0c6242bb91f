import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAssignedInspections, useWorkspace } from "../../../store/workspace";
import { InspectionList } from "../InspectionList";
import { StatusFilter, type StatusFilterValue } from "./StatusFilter";

interface AssignedInspectionListProps {
  header: ReactNode;
  /** Refreshes the header's own data when the list is pulled down. Must not reject. */
  onRefresh: () => Promise<unknown>;
}

export function AssignedInspectionList({
  header,
  onRefresh,
}: AssignedInspectionListProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { inspections, fetchedAt, load } = useAssignedInspections();
  const [selectedFilter, setSelectedFilter] =
    useState<StatusFilterValue>("all");

  const inProgress =
    inspections?.filter(({ status }) => status === "in_progress") ?? [];
  const notStarted =
    inspections?.filter(({ status }) => status === "assigned") ?? [];
  const inspectionsByFilter = {
    all: inspections && [...inProgress, ...notStarted],
    in_progress: inProgress,
    assigned: notStarted,
  };
  const hasInspections = Boolean(inspections?.length);
  const filter = hasInspections ? selectedFilter : "all";
  const hasFailed = load !== "loading" && load !== "loaded";

  return (
    <InspectionList
      inspections={inspectionsByFilter[filter]}
      fetchedAt={fetchedAt}
      failure={hasFailed ? { isOffline: load === "offline" } : null}
      refresh={() =>
        Promise.all([workspace.refreshAssignedInspections(), onRefresh()])
      }
      header={
        <>
          {header}
          {hasInspections && (
            <StatusFilter
              inProgressCount={inProgress.length}
              notStartedCount={notStarted.length}
              selectedValue={filter}
              onSelect={setSelectedFilter}
            />
          )}
        </>
      }
      emptyMessage={{
        illustration: "clipboard-outline",
        title: t(`inspection.home.emptyTitle.${filter}`),
        message: t(`inspection.home.emptyMessage.${filter}`),
      }}
    />
  );
}
