import type { RewardRate } from "@novosel/domain";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { Banner, commonStyles, Icon, Text } from "../ui";

export function RateNote({ rate }: { rate: RewardRate | null }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  if (rate === null)
    return (
      <Banner
        isInset
        tone="warning"
        icon="calculator-outline"
        message={t("team.rateNotSetHelp")}
      />
    );
  return (
    <View style={commonStyles.row}>
      <Icon name="calculator-outline" size={16} color="textSecondary" />
      <Text variant="metadata" color="textSecondary" style={commonStyles.fill}>
        <Trans
          i18nKey="team.rate"
          values={{
            perInspection: formatPrice(rate.perInspection),
            perRemark: formatPrice(rate.perRemark),
          }}
          components={{ amount: <Text variant="metadata" weight="semibold" /> }}
        />
      </Text>
    </View>
  );
}
