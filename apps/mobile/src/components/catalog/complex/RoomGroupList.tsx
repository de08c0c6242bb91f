import {
  type RoomGroup,
  summarizeRoomGroups,
  type Unit,
  type UnitType,
} from "@novosel/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ResourceState } from "../../../hooks/useResource";
import { spacing } from "../../../theme";
import { Banner, Skeleton, SkeletonBlock } from "../../ui";
import { RoomGroupRow } from "./RoomGroupRow";

interface RoomGroupListProps {
  unitList: ResourceState<Unit[]>;
  unitType: UnitType;
  onSelect: (roomGroup: RoomGroup | undefined) => void;
}

export function RoomGroupList({
  unitList,
  unitType,
  onSelect,
}: RoomGroupListProps) {
  const { t } = useTranslation();
  const { data: units, failure, refresh } = unitList;
  const summaries = useMemo(
    () =>
      units &&
      summarizeRoomGroups(units.filter((unit) => unit.type === unitType)),
    [units, unitType],
  );

  if (summaries) {
    return summaries.map((summary) => (
      <RoomGroupRow
        key={summary.roomGroup}
        summary={summary}
        unitType={unitType}
        onPress={() => onSelect(summary.roomGroup ?? undefined)}
      />
    ));
  }
  if (failure) {
    const isOffline = failure.kind === "offline";
    return (
      <Banner
        isInset
        tone="neutral"
        icon={isOffline ? "cloud-offline-outline" : "construct-outline"}
        message={t(
          isOffline ? "catalog.complex.unitsOffline" : "common.loadFailedHelp",
        )}
        action={{ label: t("common.retry"), onPress: refresh }}
        style={styles.failure}
      />
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} height={44} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  failure: { margin: spacing.gutter },
  skeleton: { flexBasis: "auto" },
});
