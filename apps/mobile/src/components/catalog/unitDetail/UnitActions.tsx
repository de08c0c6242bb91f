import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShortlistToggle } from "../../../hooks/catalog/useShortlistToggle";
import { useOpenContact } from "../../../hooks/useOpenContact";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import type { UnitSnapshot } from "../../../store/catalog/shortlist";
import { BottomBar, Button } from "../../ui";

interface UnitActionsProps {
  snapshot: UnitSnapshot;
  salesPhone: string | null;
}

export function UnitActions({ snapshot, salesPhone }: UnitActionsProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const { callPhone } = useOpenContact();
  const { isListed, toggleUnit } = useShortlistToggle("compared", snapshot);
  const size = isCompact ? "small" : "medium";
  return (
    <BottomBar>
      <Button
        variant={salesPhone || isListed ? "secondary" : "primary"}
        size={size}
        icon={isListed ? "checkmark-circle" : "git-compare-outline"}
        label={t(isListed ? "catalog.compared.added" : "catalog.compared.add")}
        onPress={toggleUnit}
        style={styles.compareButton}
      />
      {salesPhone ? (
        <Button
          size={size}
          icon="call"
          label={t("catalog.unit.callSales")}
          onPress={() => callPhone(salesPhone)}
          style={styles.callButton}
        />
      ) : null}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  compareButton: { flex: 6 },
  callButton: { flex: 5 },
});
