import { SEVERITIES, type Severity } from "@novosel/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playHaptic } from "../../../device/haptics";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import {
  colors,
  radii,
  severityColors,
  sizes,
  spacing,
  tones,
} from "../../../theme";
import { SeverityShape } from "../../plan/SeverityShape";
import { FormField, Text, Touchable } from "../../ui";

interface SeverityFieldProps {
  severity: Severity;
  onChange: (severity: Severity) => void;
}

export function SeverityField({ severity, onChange }: SeverityFieldProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  return (
    <FormField label={t("remark.severity")}>
      <View
        role="radiogroup"
        aria-label={t("remark.severity")}
        style={styles.options}
      >
        {SEVERITIES.map((option) => {
          const isSelected = option === severity;
          const { foreground, background } = tones[severityColors[option].tone];
          const label = t(`common.severity.${option}`);
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={[
                styles.option,
                isCompact && styles.stackedOption,
                isSelected && {
                  borderWidth: 2,
                  borderColor: colors[foreground],
                  backgroundColor: colors[background],
                },
              ]}
              onPress={() => {
                playHaptic("selection");
                onChange(option);
              }}
            >
              <SeverityShape severity={option} size={13} />
              <Text
                variant={isCompact ? "metadata" : "body"}
                weight="semibold"
                color={isSelected ? foreground : "textSecondary"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.inspectionTouchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
  },
  stackedOption: {
    minHeight: sizes.inspectionButton,
    flexDirection: "column",
    gap: spacing.xs,
  },
});
