import type { InspectionSummary } from "@novosel/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { type AssignedInspection, useWorkspace } from "../../store/workspace";
import { radii, sizes, spacing } from "../../theme";
import {
  commonStyles,
  Picture,
  Pill,
  Text,
  TextButton,
  Touchable,
} from "../ui";
import { InspectionCardFooter } from "./InspectionCardFooter";
import { StatusLabel } from "./StatusLabel";

const STATUS_TONES = {
  assigned: "neutral",
  in_progress: "info",
  waiting: "warning",
  completed: "success",
} as const;

/** The user's own open inspections also carry their state on this phone. */
export type ListedInspection = InspectionSummary & Partial<AssignedInspection>;

interface InspectionCardProps {
  inspection: ListedInspection;
  isInspectorShown?: boolean;
}

export const InspectionCard = memo(function InspectionCard({
  inspection,
  isInspectorShown = false,
}: InspectionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const getMediaUrl = useMediaUrl();
  const { isCompact } = useWindowLayout();
  const { formatUnitTitle, formatUnitLocation, formatDate } = useFormatters();

  const {
    id,
    unit,
    offlineState,
    completedAt,
    itemCount,
    checkedItemCount,
    remarkCount,
  } = inspection;
  const title = formatUnitTitle(unit);
  const location = formatUnitLocation(unit);
  const status = inspection.isCompletionWaiting ? "waiting" : inspection.status;
  const accessibleDetails = [
    title,
    unit.complexName,
    location,
    t(`inspection.status.${status}`),
    isInspectorShown && inspection.inspectorName,
    completedAt
      ? formatDate(completedAt)
      : `${t("inspection.checkedFraction", { checkedCount: checkedItemCount, itemCount })} ${t("inspection.checked")}`,
    t("inspection.remarkCount", { count: remarkCount }),
    offlineState === "ready" && t("inspection.card.ready"),
  ];

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={accessibleDetails.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Inspection", { inspectionId: id })}
        style={[commonStyles.card, styles.card]}
      >
        <View style={styles.summary}>
          <Picture
            uri={inspection.planUri ?? getMediaUrl(unit.planUrl, "thumbnail")}
            contentFit="contain"
            style={[styles.plan, isCompact && styles.compactPlan]}
          />
          <View style={styles.details}>
            <View style={styles.titleRow}>
              <Text
                variant="control"
                weight="bold"
                color="navy"
                style={commonStyles.shrink}
              >
                {title}
              </Text>
              <Pill
                label={t(`inspection.status.${status}`)}
                tone={STATUS_TONES[status]}
              />
            </View>
            <Text weight="medium">{unit.complexName}</Text>
            {location !== "" && (
              <Text variant="metadata" color="textSecondary">
                {location}
              </Text>
            )}
            {isInspectorShown && (
              <StatusLabel
                label={inspection.inspectorName}
                icon="person-outline"
                color="navy"
              />
            )}
          </View>
        </View>
        <InspectionCardFooter
          inspection={inspection}
          offlineState={offlineState}
        />
      </Touchable>
      {offlineState === "missing" && (
        <TextButton
          label={t("inspection.card.download")}
          accessibilityLabel={t("inspection.card.downloadLabel", {
            unit: title,
          })}
          icon="download-outline"
          onPress={() => workspace.loadInspection(id)}
          style={styles.downloadButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: "space-between", gap: spacing.md },
  summary: { flexDirection: "row", gap: spacing.md },
  plan: { width: 64, height: 64, borderRadius: radii.input },
  compactPlan: { width: 48, height: 48 },
  details: { flex: 1, gap: 2 },
  titleRow: { ...commonStyles.spacedRow, flexWrap: "wrap", rowGap: 2 },
  downloadButton: {
    position: "absolute",
    right: 0,
    bottom: -2,
    minHeight: sizes.inspectionTouchTarget,
    paddingHorizontal: spacing.md,
  },
});
