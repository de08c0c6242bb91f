import type { TemplateSection } from "@novosel/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { useInspectionValue } from "../../../store/workspace";
import { colors, sizes, spacing } from "../../../theme";
import { commonStyles, Icon, Text, TextButton, Touchable } from "../../ui";
import { formatCheckedCount } from "../CheckedCount";

interface SectionHeaderProps {
  inspectionId: string;
  section: TemplateSection;
  isEditable: boolean;
  isCollapsed: boolean;
  onToggle: (sectionId: string) => void;
  onMarkRestOk: (section: TemplateSection) => void;
}

export const SectionHeader = memo(function SectionHeader({
  inspectionId,
  section,
  isEditable,
  isCollapsed,
  onToggle,
  onMarkRestOk,
}: SectionHeaderProps) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const progress = useInspectionValue(
    inspectionId,
    (view) => view.sectionProgressById[section.id],
  );
  const isRemarkMissing = useInspectionValue(
    inspectionId,
    ({ blockers, itemsById }) =>
      blockers.defectItemIdsWithoutRemark.some(
        (id) => itemsById[id]?.sectionId === section.id,
      ),
  );
  if (!progress) return null;

  const { checkedCount, itemCount, remarkCount } = progress;
  const isFullyChecked = checkedCount === itemCount;
  const canMarkRest = isEditable && !isFullyChecked && !isCollapsed;
  const progressText = formatCheckedCount(
    { checkedCount, itemCount, remarkCount: canMarkRest ? 0 : remarkCount },
    t,
  );
  const markRestLabel = t("inspection.checklist.markRest");

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${section.title}, ${progressText}`}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(section.id)}
        style={[commonStyles.row, styles.toggle]}
      >
        <View style={commonStyles.fill}>
          <Text variant="control" weight="bold" color="navy">
            {section.title}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {progressText}
          </Text>
        </View>
        {isFullyChecked && !isRemarkMissing && (
          <Icon name="checkmark-circle" size={22} color="successFill" />
        )}
        {!canMarkRest && (
          <Icon
            name={isCollapsed ? "chevron-down" : "chevron-up"}
            color="textSecondary"
          />
        )}
      </Touchable>
      {canMarkRest && (
        <TextButton
          label={markRestLabel}
          accessibilityLabel={`${markRestLabel}: ${section.title}`}
          icon="checkmark-done"
          onPress={() => onMarkRestOk(section)}
          style={[
            styles.markRestButton,
            isCompact && styles.compactMarkRestButton,
          ]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: spacing.sm,
    marginTop: 2,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.tint,
  },
  toggle: { flex: 1, minHeight: sizes.header, paddingVertical: spacing.sm },
  markRestButton: { maxWidth: "50%" },
  compactMarkRestButton: { maxWidth: "40%" },
});
