import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { QueueEntry } from "../../../offline/view/types";
import { colors, radii, sizes, spacing } from "../../../theme";
import { RemarkPhoto } from "../../remark/RemarkPhoto";
import { SeverityPill } from "../../remark/SeverityPill";
import { commonStyles, Text } from "../../ui";

const MAX_LISTED_ITEM_COUNT = 10;

/** What a failed entry still holds on the phone. */
export function KeptContent({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();

  if (entry.kind === "items") {
    const unlistedCount = entry.itemTexts.length - MAX_LISTED_ITEM_COUNT;
    return (
      <ContentBox>
        {entry.itemTexts.slice(0, MAX_LISTED_ITEM_COUNT).map((text, index) => (
          <Text key={index} variant="metadata">
            {text}
          </Text>
        ))}
        {unlistedCount > 0 && (
          <Text variant="metadata" color="textSecondary">
            {t("syncQueue.moreItems", { count: unlistedCount })}
          </Text>
        )}
      </ContentBox>
    );
  }
  if (entry.kind === "remark") {
    return (
      <ContentBox>
        <View style={commonStyles.row}>
          <SeverityPill severity={entry.severity} />
          <Text
            variant="caption"
            color="textSecondary"
            style={commonStyles.fill}
          >
            {entry.itemText}
          </Text>
        </View>
        <Text selectable>{entry.text}</Text>
        {entry.photoIds.length > 0 && (
          <View style={styles.photos}>
            {entry.photoIds.map((photoId) => (
              <RemarkPhoto
                key={photoId}
                inspectionId={entry.inspectionId}
                photoId={photoId}
                label={t("syncQueue.entry.photo")}
                style={styles.photo}
              />
            ))}
          </View>
        )}
      </ContentBox>
    );
  }
  if (entry.kind === "completion" && entry.responsibleName !== null) {
    return (
      <ContentBox>
        <Text variant="metadata">
          {t("syncQueue.responsible", { name: entry.responsibleName })}
        </Text>
      </ContentBox>
    );
  }
  return null;
}

function ContentBox({ children }: { children: ReactNode }) {
  return <View style={styles.box}>{children}</View>;
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  photos: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  photo: {
    width: sizes.header,
    height: sizes.header,
    borderRadius: radii.pill,
  },
});
