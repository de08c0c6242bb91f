import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useShareInspectionReport } from "../../report/useShareInspectionReport";
import { Button, IconButton } from "../ui";

interface ShareReportButtonProps {
  inspectionId: string;
  variant: "primary" | "secondary" | "icon";
  style?: StyleProp<ViewStyle>;
}

export function ShareReportButton({
  inspectionId,
  variant,
  style,
}: ShareReportButtonProps) {
  const { t } = useTranslation();
  const { shareReport, isSharing } = useShareInspectionReport(inspectionId);
  const sharedProps = {
    label: t("report.share"),
    icon: "share-outline",
    onPress: shareReport,
    style,
  } as const;

  return variant === "icon" ? (
    <IconButton {...sharedProps} disabled={isSharing} />
  ) : (
    <Button
      {...sharedProps}
      variant={variant}
      size="large"
      isBusy={isSharing}
    />
  );
}
