import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAssignedInspections, useWorkspace } from "../../../store/workspace";
import { InspectionList } from "../InspectionList";
import { StatusFilter, type StatusFilterValue } from "./StatusFilter";

interface AssignedInspectionListProps {
  header: ReactNode;
  /** Refreshes the header's own data when the list is pulled down. Must not reject. */
  onRefresh: () => Promise<unknown>;
}

type FilteredListProps = AssignedInspectionListProps &
  ReturnType<typeof useAssignedInspections> & { isFocused: boolean };

export function AssignedInspectionList(props: AssignedInspectionListProps) {
  const assigned = useAssignedInspections();
  const isFocused = useIsFocused();
  return <FocusedFilteredList {...props} {...assigned} isFocused={isFocused} />;
}

/** Every tap on a checklist changes a card's counts, so the list waits while that screen covers it. */
const FocusedFilteredList = memo(
  FilteredList,
  (previous, next) => !next.isFocused || shallowEqual(previous, next),
);

function FilteredList({
  header,
  onRefresh,
  inspections,
  fetchedAt,
  load,
}: FilteredListProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();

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
