import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LoadState } from "../../offline/workspaceState";
import { sizes } from "../../theme";
import {
  commonStyles,
  EmptyState,
  LoadFailure,
  Skeleton,
  SkeletonBlock,
} from "../ui";

const SKELETON_ROW_COUNT = 8;

interface InspectionPlaceholderProps {
  load: LoadState;
  onRetry: () => void;
}

/** Stands for an inspection that is not on the phone. */
export function InspectionPlaceholder({
  load,
  onRetry,
}: InspectionPlaceholderProps) {
  const { t } = useTranslation();

  if (load === "offline" || load === "error") {
    return (
      <LoadFailure
        isOffline={load === "offline"}
        offlineMessage={t("inspection.checklist.notDownloaded")}
        onRetry={onRetry}
      />
    );
  }
  if (load !== "loading") return <InspectionUnavailable />;
  return (
    <Skeleton>
      <SkeletonBlock height={8} />
      <SkeletonBlock height={sizes.header} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={commonStyles.row}>
          <SkeletonBlock style={commonStyles.fill} />
          <SkeletonBlock width={64} height={sizes.inspectionTouchTarget} />
          <SkeletonBlock width={88} height={sizes.inspectionTouchTarget} />
        </View>
      ))}
    </Skeleton>
  );
}

export function InspectionUnavailable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="lock-closed-outline"
      title={t("inspection.checklist.unavailableTitle")}
      message={t("inspection.checklist.unavailableMessage")}
    />
  );
}
