import type { Unit } from "@novosel/domain";
import { StyleSheet, View } from "react-native";
import { useUnitFacts } from "../../../hooks/catalog/useUnitFacts";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { colors, radii, spacing } from "../../../theme";
import { Text } from "../../ui";

/** "2 кв. 2027" fits a phone's single row, and "Ready · Q3 2021" does not. */
const MAX_SINGLE_ROW_VALUE_LENGTH = 10;

export function UnitFacts({ unit }: { unit: Unit }) {
  const { isCompact, isTablet } = useWindowLayout();
  const facts = useUnitFacts()
    .map(({ label, formatValue }) => ({ label, value: formatValue(unit) }))
    .filter(({ value }) => value !== null);

  const hasLongValue = facts.some(
    ({ value }) => (value?.length ?? 0) > MAX_SINGLE_ROW_VALUE_LENGTH,
  );
  const isWrapped = isCompact || (hasLongValue && !isTablet);
  return (
    <View style={[styles.panel, isWrapped && styles.wrappedPanel]}>
      {facts.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={
            isWrapped
              ? styles.wrappedFact
              : [styles.fact, index > 0 && styles.dividedFact]
          }
        >
          <Text variant="control" weight="bold" color="navy">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  wrappedPanel: { flexWrap: "wrap", rowGap: spacing.md },
  fact: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  dividedFact: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  wrappedFact: { width: "50%", paddingLeft: spacing.md },
});
