import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useAppStore } from "../../store/hooks";
import { selectAssignedInspections, useWorkspace } from "../../store/workspace";
import { TextButton, useShowToast } from "../ui";

interface DownloadButtonProps {
  inspectionId: string;
  unitTitle: string;
  style?: StyleProp<ViewStyle>;
}

export function DownloadButton({
  inspectionId,
  unitTitle,
  style,
}: DownloadButtonProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const store = useAppStore();
  const showToast = useShowToast();

  async function downloadInspection() {
    await workspace.loadInspection(inspectionId);
    const inspection = selectAssignedInspections(store.getState())?.find(
      ({ id }) => id === inspectionId,
    );
    if (inspection?.offlineState === "missing")
      showToast({ message: t("inspection.card.downloadFailed") });
  }

  return (
    <TextButton
      label={t("inspection.card.download")}
      accessibilityLabel={t("inspection.card.downloadLabel", {
        unit: unitTitle,
      })}
      icon="download-outline"
      onPress={() => void downloadInspection()}
      style={style}
    />
  );
}
