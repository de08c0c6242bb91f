import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { Text } from "../ui";

export function FromPrice({ price }: { price: number }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Text variant="control" weight="bold" color="navy" numberOfLines={1}>
      <Text variant="metadata" color="textSecondary">
        {t("catalog.from")}{" "}
      </Text>
      {formatPrice(price)}
    </Text>
  );
}
