import type { Complex, Unit } from "@novosel/domain";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme";
import { commonStyles } from "../../ui";
import { CharacteristicList } from "./CharacteristicList";
import { ComplexLink } from "./ComplexLink";
import { MortgageCalculator } from "./MortgageCalculator";
import { UnitFacts } from "./UnitFacts";
import { UnitGallery } from "./UnitGallery";
import { UnitHeadline } from "./UnitHeadline";

/** Leaves room for a field's error between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 72;

interface UnitOverviewProps {
  unit: Unit;
  complex: Complex | undefined;
  onRefresh: () => Promise<unknown>;
}

export function UnitOverview({ unit, complex, onRefresh }: UnitOverviewProps) {
  const { isTablet } = useWindowLayout();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const columnStyle = [styles.column, isTablet && commonStyles.fill];
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pullToRefresh} />}
    >
      <UnitGallery unit={unit} />
      <View style={styles.details}>
        <UnitHeadline unit={unit} complex={complex} />
        <UnitFacts unit={unit} />
        <View style={[styles.columns, isTablet && styles.tabletColumns]}>
          <View style={columnStyle}>
            <CharacteristicList characteristics={unit.characteristics} />
            {complex && <ComplexLink complex={complex} />}
          </View>
          <View style={columnStyle}>
            <MortgageCalculator price={unit.price} />
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  columns: { gap: spacing.xxl },
  tabletColumns: { flexDirection: "row" },
  column: { gap: spacing.lg },
});
