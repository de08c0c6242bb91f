import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../i18n/formatters";
import { commonStyles, Text } from "../ui";

interface Counts {
  checkedCount: number;
  itemCount: number;
  remarkCount?: number;
}

function formatParts(
  { checkedCount, itemCount, remarkCount = 0 }: Counts,
  t: TFunction,
) {
  return [
    t("inspection.checkedFraction", { checkedCount, itemCount }),
    joinDetails(
      t("inspection.checked"),
      remarkCount > 0 && t("inspection.remarkCount", { count: remarkCount }),
    ),
  ];
}

/** "18 of 24 checked · 5 remarks" */
export function formatCheckedCount(counts: Counts, t: TFunction): string {
  return formatParts(counts, t).join(" ");
}

/** The text of formatCheckedCount, with the fraction emphasised. */
export function CheckedCount(counts: Counts) {
  const { t } = useTranslation();
  const [fraction, details] = formatParts(counts, t);
  return (
    <Text variant="metadata" color="textSecondary" style={commonStyles.shrink}>
      <Text variant="metadata" weight="semibold">
        {fraction}
      </Text>{" "}
      {details}
    </Text>
  );
}
