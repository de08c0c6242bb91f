import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ItemView } from "../../../offline/view/types";
import { colors, sizes, spacing } from "../../../theme";
import { RemarkRow } from "../../remark/RemarkRow";
import { useRemarkNavigation } from "../../remark/useRemarkNavigation";
import { commonStyles, Icon, Text, Touchable } from "../../ui";

interface ItemRemarksProps {
  inspectionId: string;
  item: ItemView;
  isEditable: boolean;
}

export function ItemRemarks({
  inspectionId,
  item,
  isEditable,
}: ItemRemarksProps) {
  const { t } = useTranslation();
  const { openNewRemark } = useRemarkNavigation(inspectionId);
  const addLabel = t("inspection.checklist.addRemark");

  return (
    <View style={styles.remarks}>
      {item.remarkIds.map((remarkId) => (
        <RemarkRow
          key={remarkId}
          inspectionId={inspectionId}
          remarkId={remarkId}
        />
      ))}
      {isEditable && (
        <Touchable
          aria-label={`${addLabel}: ${item.text}`}
          onPress={() => openNewRemark(item.id)}
          style={styles.addButton}
        >
          <View style={[commonStyles.centered, styles.addIcon]}>
            <Icon name="add-circle-outline" size={26} color="accent" />
          </View>
          <Text weight="semibold" color="info" style={commonStyles.fill}>
            {addLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remarks: {
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.errorOutline,
  },
  addButton: {
    minHeight: sizes.inspectionTouchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  addIcon: { width: sizes.inspectionTouchTarget },
});
