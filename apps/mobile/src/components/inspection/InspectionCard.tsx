import type { InspectionSummary } from "@novosel/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { AssignedInspection } from "../../store/workspace";
import { radii, sizes, spacing } from "../../theme";
import {
  commonStyles,
  Picture,
  Pill,
  StatusLabel,
  Text,
  Touchable,
} from "../ui";
import { DownloadButton } from "./DownloadButton";
import { InspectionCardFooter, listFooterTexts } from "./InspectionCardFooter";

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

  const getMediaUrl = useMediaUrl();
  const { isCompact } = useWindowLayout();
  const formatters = useFormatters();

  const { id, unit, offlineState } = inspection;
  const title = formatters.formatUnitTitle(unit);
  const location = formatters.formatUnitLocation(unit);
  const status = inspection.isCompletionWaiting ? "waiting" : inspection.status;
  const statusLabel = t(`inspection.status.${status}`);
  const visibleTexts = [
    title,
    statusLabel,
    unit.complexName,
    location,
    isInspectorShown && inspection.inspectorName,
    ...listFooterTexts(inspection, t, formatters),
  ];

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={visibleTexts.filter(Boolean).join(", ")}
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
              <Pill label={statusLabel} tone={STATUS_TONES[status]} />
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
        <InspectionCardFooter inspection={inspection} />
      </Touchable>
      {offlineState === "missing" && (
        <DownloadButton
          inspectionId={id}
          unitTitle={title}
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
