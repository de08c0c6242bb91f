import { addMonths } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../device/haptics";
import { useFormatters } from "../../hooks/useFormatters";
import { spacing } from "../../theme";
import { commonStyles, IconButton, Text } from "../ui";

interface MonthSwitcherProps {
  month: string;
  latestMonth: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({
  month,
  latestMonth,
  onChange,
}: MonthSwitcherProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  function moveMonth(monthCount: number): void {
    playHaptic("selection");
    onChange(addMonths(month, monthCount));
  }

  return (
    <View style={[commonStyles.row, styles.switcher]}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={t("team.previousMonth")}
        color="textInverse"
        onPress={() => moveMonth(-1)}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="control"
        weight="semibold"
        color="textInverse"
        align="center"
        style={commonStyles.fill}
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={t("team.nextMonth")}
        color="textInverse"
        disabled={month >= latestMonth}
        onPress={() => moveMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.xs },
});
