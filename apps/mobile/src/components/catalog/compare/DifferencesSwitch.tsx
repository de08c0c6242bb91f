import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";
import { colors, sizes, spacing } from "../../../theme";
import { commonStyles, Text } from "../../ui";

interface DifferencesSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DifferencesSwitch({ isOn, onChange }: DifferencesSwitchProps) {
  const { t } = useTranslation();
  const label = t("catalog.compared.differencesOnly");
  return (
    <View style={[commonStyles.spacedRow, commonStyles.gutter, styles.row]}>
      <Text aria-hidden weight="medium" style={commonStyles.shrink}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.inputOutline, true: colors.accent }}
        thumbColor={colors.surface}
        ios_backgroundColor={colors.inputOutline}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
