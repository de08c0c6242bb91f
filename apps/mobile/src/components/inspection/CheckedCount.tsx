import { useTranslation } from "react-i18next";
import { joinDetails } from "../../i18n/formatters";
import { commonStyles, Text } from "../ui";

interface CheckedCountProps {
  checkedCount: number;
  itemCount: number;
  remarkCount?: number;
  isEmphasized?: boolean;
}

/** "18 of 24 checked · 5 remarks" */
export function CheckedCount({
  checkedCount,
  itemCount,
  remarkCount = 0,
  isEmphasized = false,
}: CheckedCountProps) {
  const { t } = useTranslation();
  return (
    <Text variant="metadata" color="textSecondary" style={commonStyles.shrink}>
      <Text
        variant="metadata"
        weight={isEmphasized ? "semibold" : "regular"}
        color={isEmphasized ? "text" : "textSecondary"}
      >
        {t("inspection.checkedFraction", { checkedCount, itemCount })}
      </Text>{" "}
      {joinDetails(
        t("inspection.checked"),
        remarkCount > 0 && t("inspection.remarkCount", { count: remarkCount }),
      )}
    </Text>
  );
}
