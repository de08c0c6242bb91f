import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import type { QueueEntry } from "../../../offline/view/types";
import { useSyncQueue, useWorkspace } from "../../../store/workspace";
import { spacing } from "../../../theme";
import {
  ConfirmationSheet,
  EmptyState,
  List,
  Text,
  useConfirmation,
} from "../../ui";
import { FailedEntryCard } from "./FailedEntryCard";
import { formatQueueEntryTitle } from "./queueEntryTitle";
import { WaitingEntryRow } from "./WaitingEntryRow";

const GROUPS = ["failed", "uploading", "waiting"] as const;
type Group = (typeof GROUPS)[number];

type QueueRow =
  | { type: "heading"; key: string; group: Group; entryCount: number }
  | { type: Group; key: string; entry: QueueEntry };

function buildQueueRows(queue: Record<Group, QueueEntry[]>): QueueRow[] {
  return GROUPS.filter((group) => queue[group].length > 0).flatMap(
    (group): QueueRow[] => [
      { type: "heading", key: group, group, entryCount: queue[group].length },
      ...queue[group].map((entry) => ({ type: group, key: entry.id, entry })),
    ],
  );
}

export function SyncQueueList() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const queue = useSyncQueue();
  const rows = useMemo(() => buildQueueRows(queue), [queue]);
  const discardConfirmation = useConfirmation((entry: QueueEntry) =>
    runEdit(workspace.discardQueueEntry(entry)),
  );
  const entryToDiscard = discardConfirmation.subject;

  function renderRow({ item: row }: { item: QueueRow }) {
    if (row.type === "failed")
      return (
        <FailedEntryCard
          entry={row.entry}
          onDiscard={discardConfirmation.requestConfirmation}
        />
      );
    if (row.type !== "heading") return <WaitingEntryRow entry={row.entry} />;
    return (
      <Text
        role="heading"
        variant="control"
        weight="bold"
        color="navy"
        style={styles.heading}
      >
        {t(`syncQueue.group.${row.group}`)}{" "}
        <Text variant="control" color="textSecondary">
          {row.entryCount}
        </Text>
      </Text>
    );
  }

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          illustration="cloud-done-outline"
          title={t("syncQueue.emptyTitle")}
          message={t("syncQueue.emptyMessage")}
        />
      ) : (
        <List
          tabIndex={0}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}

          contentContainerStyle={styles.content}
          onRefresh={workspace.syncNow}
        />
      )}
      <ConfirmationSheet
        {...discardConfirmation.sheetProps}
        title={t("syncQueue.discardTitle")}
        message={t("syncQueue.discardMessage", {
          entry: entryToDiscard ? formatQueueEntryTitle(entryToDiscard, t) : "",
        })}
        confirmLabel={t("syncQueue.confirmDiscard")}
        isDestructive
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
