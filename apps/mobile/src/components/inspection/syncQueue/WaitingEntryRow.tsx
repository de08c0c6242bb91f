import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import type { QueueEntry } from "../../../offline/view/types";
import { usePhotoStatus } from "../../../store/workspace";
import { spacing } from "../../../theme";
import { commonStyles, Icon, ProgressBar, Text } from "../../ui";
import { QueueEntryHeading } from "./QueueEntryHeading";
import { useSecondsUntil } from "./useSecondsUntil";

const BYTES_PER_TENTH_MEGABYTE = 100_000;
const WAITING_ICON = <Icon name="time-outline" color="textSecondary" />;

export const WaitingEntryRow = memo(function WaitingEntryRow({
  entry,
}: {
  entry: QueueEntry;
}) {
  return (
    <View accessible style={[commonStyles.dividerBelow, styles.row]}>
      {entry.kind === "photo" ? (
        <PhotoProgress entry={entry} />
      ) : (
        <QueueEntryHeading entry={entry} trailing={WAITING_ICON} />
      )}
    </View>
  );
});

function PhotoProgress({ entry }: { entry: QueueEntry & { kind: "photo" } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { uploadState, sentBytes, totalBytes, nextAttemptAt } = usePhotoStatus(
    entry.inspectionId,
    entry.photoId,
  );
  const seconds = useSecondsUntil(nextAttemptAt);

  function formatMegabytes(bytes: number): string {
    return formatNumber(Math.ceil(bytes / BYTES_PER_TENTH_MEGABYTE) / 10);
  }

  function formatNextAttempt(): string | null {
    if (seconds === 0) return null;
    return seconds < 60
      ? t("syncQueue.nextAttemptInSeconds", { seconds })
      : t("syncQueue.nextAttemptInMinutes", {
          minutes: Math.round(seconds / 60),
        });
  }

  if (uploadState !== "uploading") {
    return (
      <QueueEntryHeading
        entry={entry}
        detail={formatNextAttempt()}
        trailing={WAITING_ICON}
      />
    );
  }
  const fraction = totalBytes ? Math.min((sentBytes ?? 0) / totalBytes, 1) : 0;
  return (
    <QueueEntryHeading
      entry={entry}
      detail={
        totalBytes
          ? t("syncQueue.uploadedSize", {
              sent: formatMegabytes(sentBytes ?? 0),
              total: formatMegabytes(totalBytes),
            })
          : null
      }
      trailing={
        <Text variant="metadata" weight="semibold" color="accent">
          {Math.round(fraction * 100)}%
        </Text>
      }
    >
      <ProgressBar
        segments={[{ fraction, color: "accent" }]}
        style={styles.progress}
      />
    </QueueEntryHeading>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  progress: { marginTop: 2 },
});
