import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEditFeedback } from "../../../hooks/useEditFeedback";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { QueueEntry } from "../../../offline/view/types";
import { useWorkspace } from "../../../store/workspace";
import { colors, spacing } from "../../../theme";
import { Button, commonStyles, Pill, Text } from "../../ui";
import { KeptContent } from "./KeptContent";
import { QueueEntryHeading } from "./QueueEntryHeading";

interface FailedEntryCardProps {
  entry: QueueEntry;
  onDiscard: (entry: QueueEntry) => void;
}

export const FailedEntryCard = memo(function FailedEntryCard({
  entry,
  onDiscard,
}: FailedEntryCardProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const { formatErrorCode } = useFormatters();
  const { isCompact } = useWindowLayout();
  const isLocalFailure =
    entry.kind === "photo" || entry.kind === "unreadableRecord";
  const statusPill = (
    <Pill
      tone="error"
      label={t(`syncQueue.status.${isLocalFailure ? "failed" : entry.status}`)}
    />
  );

  return (
    <View style={[commonStyles.card, styles.card]}>
      <QueueEntryHeading entry={entry} trailing={!isCompact && statusPill}>
        {isCompact && <View style={commonStyles.row}>{statusPill}</View>}
      </QueueEntryHeading>
      <Text color="error">
        {entry.kind === "unreadableRecord"
          ? t("syncQueue.unreadableReason")
          : formatErrorCode(entry.errorCode)}
      </Text>
      <KeptContent entry={entry} />
      <View style={commonStyles.row}>
        {entry.canDiscard && (
          <Button
            label={t("syncQueue.discard")}
            icon="trash-outline"
            variant="danger"
            size="small"
            onPress={() => onDiscard(entry)}
            style={styles.action}
          />
        )}
        {entry.canRetry && (
          <Button
            label={t("common.retry")}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={() => runEdit(workspace.retryQueueEntry(entry))}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.gutter,
    borderColor: colors.errorOutline,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
