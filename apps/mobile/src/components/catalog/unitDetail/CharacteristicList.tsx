import type { Characteristic } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import { commonStyles, Text } from "../../ui";

export function CharacteristicList({
  characteristics,
}: {
  characteristics: Characteristic[];
}) {
  const { t } = useTranslation();
  if (characteristics.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="header" color="navy">
        {t("catalog.unit.characteristics")}
      </Text>
      {characteristics.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[commonStyles.dividerBelow, styles.row]}
        >
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text weight="semibold" align="right" style={commonStyles.fill}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  label: { maxWidth: "55%" },
});
