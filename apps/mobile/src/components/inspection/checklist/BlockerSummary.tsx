import { useTranslation } from "react-i18next";
import { useInspectionValue } from "../../../store/workspace";
import { Banner } from "../../ui";

interface BlockerSummaryProps {
  inspectionId: string;
  onShowNext: () => void;
}

/** Counts the items that block completion. Renders nothing once none is left. */
export function BlockerSummary({
  inspectionId,
  onShowNext,
}: BlockerSummaryProps) {
  const { t } = useTranslation();
  const blockers = useInspectionValue(inspectionId, (view) => view.blockers);
  const uncheckedCount = blockers?.uncheckedItemIds.length ?? 0;
  const withoutRemarkCount = blockers?.defectItemIdsWithoutRemark.length ?? 0;
  const causes = [
    uncheckedCount > 0 &&
      t("inspection.blockers.unchecked", { count: uncheckedCount }),
    withoutRemarkCount > 0 &&
      t("inspection.blockers.withoutRemark", { count: withoutRemarkCount }),
  ].filter(Boolean);
  if (causes.length === 0) return null;

  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={t("inspection.checklist.blocked", { causes: causes.join(", ") })}
      action={{
        label: t("inspection.checklist.nextCause"),
        onPress: onShowNext,
      }}
    />
  );
}
