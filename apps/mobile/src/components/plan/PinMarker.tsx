import type { Severity } from "@novosel/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, severityColors } from "../../theme";
import { commonStyles, Text } from "../ui";
import { PIN_SIZE } from "./pinGeometry";
import { SeverityShape } from "./SeverityShape";

const HALO_WIDTH = 12;
/** For labels of one, two and three characters. */
const LABEL_VARIANTS = ["body", "metadata", "tab"] as const;

interface PinMarkerProps {
  label: string;
  severity: Severity;
  isCurrent?: boolean;
}

export function PinMarker({
  label,
  severity,
  isCurrent = false,
}: PinMarkerProps) {
  const { fill, numeral } = severityColors[severity];
  return (
    <View style={[commonStyles.centered, styles.marker]}>
      {isCurrent && (
        <>
          <View
            style={[
              styles.halo,
              styles.haloFill,
              { backgroundColor: colors[fill] },
            ]}
          />
          <View style={[styles.halo, { borderColor: colors[fill] }]} />
        </>
      )}
      <SeverityShape
        severity={severity}
        size={PIN_SIZE}
        hasOutline
        style={StyleSheet.absoluteFill}
      />
      <Text
        variant={LABEL_VARIANTS[label.length - 1]}
        weight="bold"
        color={numeral}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: PIN_SIZE, height: PIN_SIZE },
  halo: {
    position: "absolute",
    inset: -HALO_WIDTH,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  haloFill: { opacity: 0.25 },
});
