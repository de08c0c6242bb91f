import { SEVERITIES } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { spacing } from "../../theme";
import { Text } from "../ui";
import type { Pin } from "./pinGeometry";
import { SeverityShape } from "./SeverityShape";

export function PlanLegend({ pins }: { pins: readonly Pin[] }) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  return (
    <View style={styles.legend}>
      {SEVERITIES.map((severity) => (
        <View key={severity} style={styles.entry}>
          <SeverityShape severity={severity} size={13} />
          <Text
            variant={isCompact ? "tab" : "metadata"}
            weight="medium"
            color="textInverse"
          >
            {t(`common.severity.${severity}`)}{" "}
            {pins.filter((pin) => pin.severity === severity).length}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
