import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { joinDetails } from "../../../i18n/formatters";
import type { QueueEntry } from "../../../offline/view/types";
import { colors, radii, sizes, spacing, tones } from "../../../theme";
import { RemarkPhoto } from "../../remark/RemarkPhoto";
import { commonStyles, Icon, Text } from "../../ui";
import { isToday } from "./isToday";
import { formatQueueEntryTitle } from "./queueEntryTitle";

const ICONS_BY_KIND = {
  items: "checkmark-done",
  remark: "create-outline",
  remarkDeletion: "trash-outline",
  completion: "flag-outline",
  unreadableRecord: "document-outline",
} as const;

interface QueueEntryHeadingProps {
  entry: QueueEntry;
  /** Replaces the time of the change. */
  detail?: string | null;
  trailing: ReactNode;
  /** Shown under the texts. */
  children?: ReactNode;
}

/** The picture, title, unit and time that every queue entry starts with. */
export function QueueEntryHeading({
  entry,
  detail,
  trailing,
  children,
}: QueueEntryHeadingProps) {
  const { t } = useTranslation();
  const { formatUnitTitle, formatTime, formatDateTime } = useFormatters();
  const { foreground, background } =
    tones[entry.status === "waiting" ? "brand" : "error"];

  function formatCreationTime(createdAt: string): string {
    return isToday(createdAt)
      ? formatTime(createdAt)
      : formatDateTime(createdAt);
  }

  return (
    <View style={styles.heading}>
      {entry.kind === "photo" ? (
        <RemarkPhoto
          inspectionId={entry.inspectionId}
          photoId={entry.photoId}
          style={styles.picture}
        />
      ) : (
        <View
          style={[
            commonStyles.centered,
            styles.picture,
            { backgroundColor: colors[background] },
          ]}
        >
          <Icon name={ICONS_BY_KIND[entry.kind]} size={22} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="semibold">{formatQueueEntryTitle(entry, t)}</Text>
        {entry.kind !== "unreadableRecord" && (
          <Text variant="metadata" color="textSecondary">
            {joinDetails(
              formatUnitTitle(entry.unit),
              detail ?? formatCreationTime(entry.createdAt),
            )}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  picture: {
    width: sizes.inspectionTouchTarget,
    height: sizes.inspectionTouchTarget,
    borderRadius: radii.input,
  },
  texts: { flex: 1, gap: 2 },
});
