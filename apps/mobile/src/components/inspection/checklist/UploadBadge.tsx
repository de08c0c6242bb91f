import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { useInspectionValue } from "../../../store/workspace";
import { radii, sizes, spacing } from "../../../theme";
import { Pill, Touchable } from "../../ui";

/** Counts the inspection's unsent changes and photos, and opens the sync queue. */
export function UploadBadge({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useWindowLayout();
  const counts = useInspectionValue(inspectionId, (view) => view.syncCounts);
  if (!counts || counts.unsyncedCount === 0) return null;

  const hasFailures = counts.failedCount > 0;
  const count = hasFailures ? counts.failedCount : counts.waitingCount;
  const label = t(
    hasFailures
      ? "inspection.checklist.notSent"
      : "inspection.checklist.toUpload",
    { count },
  );
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("SyncQueue")}
      style={styles.button}
    >
      <Pill
        label={isCompact ? String(count) : label}
        tone={hasFailures ? "error" : "warning"}
        icon={hasFailures ? "warning-outline" : "cloud-upload-outline"}
        style={styles.pill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.inspectionTouchTarget,
    minWidth: sizes.inspectionTouchTarget,
    justifyContent: "center",
    paddingRight: spacing.xs,
  },
  pill: {
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
