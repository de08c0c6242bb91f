import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { RemarkRow } from "../remark/RemarkRow";
import { EmptyState, List } from "../ui";
import type { Pin } from "./pinGeometry";

interface PinListProps {
  inspectionId: string;
  pins: readonly Pin[];
}

export function PinList({ inspectionId, pins }: PinListProps) {
  const { t } = useTranslation();
  if (pins.length === 0)
    return (
      <EmptyState
        illustration="location-outline"
        title={t("remark.plan.noPins")}
        message={t("remark.plan.noPinsHelp")}
      />
    );
  return (
    <List
      data={pins}
      keyExtractor={(pin) => pin.remarkId}

      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <RemarkRow inspectionId={inspectionId} remarkId={item.remarkId} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
