import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWindowLayout } from "../../../hooks/useWindowLayout";

import { useItemView } from "../../../store/workspace";
import { colors, sizes, spacing } from "../../../theme";
import {
  Banner,
  commonStyles,
  Icon,
  StatusLabel,
  Text,
  Touchable,
} from "../../ui";
import { ItemRemarks } from "./ItemRemarks";
import { ItemStateControl } from "./ItemStateControl";
import type { MarkItem } from "./useChecklistActions";

const EDITABLE_ROW_HEIGHT = 68;
const REMARK_TOGGLE_HIT_SLOP = { top: 14, bottom: 14 };

interface ItemRowProps {
  inspectionId: string;
  itemId: string;
  isEditable: boolean;
  /** Highlights the row for as long as it blocks completion. */
  shouldHighlightBlocker: boolean;
  areRemarksCollapsed: boolean;
  onToggleRemarks: (itemId: string) => void;
  onMark: MarkItem;
}

export const ItemRow = memo(function ItemRow({
  inspectionId,
  itemId,
  isEditable,
  shouldHighlightBlocker,
  areRemarksCollapsed,
  onToggleRemarks,
  onMark,
}: ItemRowProps) {
  const { t } = useTranslation();
  const isStacked = useWindowLayout().isCompact && isEditable;
  const item = useItemView(inspectionId, itemId);
  if (!item) return null;

  const remarkCount = item.remarkIds.length;
  const remarkCountLabel = t("inspection.remarkCount", { count: remarkCount });
  const isRemarkMissing = item.state === "defect" && remarkCount === 0;
  const isHighlighted =
    shouldHighlightBlocker && (item.state === "unchecked" || isRemarkMissing);
  const areRemarksShown =
    remarkCount > 0 ? !areRemarksCollapsed : isRemarkMissing && isEditable;

  return (
    <View
      testID={`checklist-item-${itemId}`}
      style={[commonStyles.gutter, isHighlighted && styles.highlighted]}
    >
      <View style={commonStyles.dividerBelow}>
        <View
          style={[
            styles.main,
            isEditable && styles.editable,
            !isStacked && commonStyles.row,
          ]}
        >
          <View style={[styles.texts, !isStacked && commonStyles.fill]}>
            <Text weight="medium">{item.text}</Text>
            {isHighlighted && (
              <StatusLabel
                label={t(
                  isRemarkMissing
                    ? "inspection.checklist.remarkRequired"
                    : "inspection.checklist.state.unchecked",
                )}
                icon="alert-circle"
                color="warning"
              />
            )}
            {remarkCount > 0 && (
              <Touchable
                aria-label={`${remarkCountLabel}: ${item.text}`}
                aria-expanded={!areRemarksCollapsed}
                hitSlop={REMARK_TOGGLE_HIT_SLOP}
                onPress={() => onToggleRemarks(itemId)}
                style={styles.remarkToggle}
              >
                <Text variant="metadata" weight="semibold" color="error">
                  {remarkCountLabel}
                </Text>
                <Icon
                  name={areRemarksCollapsed ? "chevron-down" : "chevron-up"}
                  size={16}
                  color="error"
                />
              </Touchable>
            )}
          </View>
          <ItemStateControl
            item={item}
            isEditable={isEditable}
            isStretched={isStacked}
            onMark={onMark}
          />
        </View>
        {item.syncState === "failed" && (
          <ItemFailure errorCode={item.errorCode} />
        )}
        {areRemarksShown && (
          <ItemRemarks
            inspectionId={inspectionId}
            item={item}
            isEditable={isEditable}
          />
        )}
      </View>
    </View>
  );
});

function ItemFailure({ errorCode }: { errorCode: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatErrorCode } = useFormatters();
  return (
    <Banner
      isInset
      tone="error"
      icon="warning-outline"
      message={formatErrorCode(errorCode)}
      action={{
        label: t("inspection.checklist.openQueue"),
        onPress: () => navigation.navigate("SyncQueue"),
      }}
      style={styles.failure}
    />
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: colors.warningTint },
  main: {
    minHeight: sizes.inspectionTouchTarget,
    gap: spacing.sm,
    paddingVertical: spacing.sm + 1,
  },
  editable: { minHeight: EDITABLE_ROW_HEIGHT },
  texts: { gap: 2 },
  remarkToggle: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  failure: { marginBottom: spacing.sm },
});
