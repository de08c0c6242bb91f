import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormatters } from "../../../hooks/useFormatters";
import type { RemarkView } from "../../../offline/view/types";
import { useInspectionValue } from "../../../store/workspace";
import { spacing } from "../../../theme";
import { createPin } from "../../plan/pinGeometry";
import {
  Avatar,
  Banner,
  commonStyles,
  FormField,
  ScrollArea,
  Text,
} from "../../ui";
import { RemarkPhotoGrid } from "../photos/RemarkPhotoGrid";
import { SeverityPill } from "../SeverityPill";
import { FieldStack } from "./FieldStack";
import { PinField } from "./PinField";

interface RemarkDetailsProps {
  remark: RemarkView;
  onOpenPlan: () => void;
}

/** A remark without its editing controls. */
export function RemarkDetails({ remark, onOpenPlan }: RemarkDetailsProps) {
  const { inspectionId, authorName, photos } = remark;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const insets = useSafeAreaInsets();
  const readOnlyReason = useInspectionValue(
    inspectionId,
    (view) => view.readOnlyReason,
  );
  const pin = createPin(remark.id, remark);

  return (
    <ScrollArea contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {!remark.isEditable && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t(`remark.readOnly.${readOnlyReason ?? "otherAuthor"}`)}
          style={styles.banner}
        />
      )}
      <FieldStack>
        <View style={styles.author}>
          <Avatar name={authorName} />
          <View style={commonStyles.fill}>
            <Text weight="semibold">{authorName}</Text>
            <Text variant="metadata" color="textSecondary">
              {formatDateTime(remark.createdAt)}
            </Text>
          </View>
          <SeverityPill severity={remark.severity} />
        </View>
        <FormField label={t("remark.description")}>
          <Text variant="control" selectable>
            {remark.text}
          </Text>
        </FormField>
        {photos.length > 0 && (
          <FormField
            label={t("remark.photos.title")}
            hint={String(photos.length)}
          >
            <RemarkPhotoGrid
              inspectionId={inspectionId}
              photoIds={photos.map(({ id }) => id)}
            />
          </FormField>
        )}
        {pin && (
          <PinField
            inspectionId={inspectionId}
            pin={pin}
            onOpenPlan={onOpenPlan}
          />
        )}
      </FieldStack>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
