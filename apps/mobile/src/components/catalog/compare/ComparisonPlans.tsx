import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogFormatters } from "../../../hooks/catalog/useCatalogFormatters";
import { useCatalogNavigation } from "../../../hooks/catalog/useCatalogNavigation";
import { useUndoableRemoval } from "../../../hooks/catalog/useUndoableRemoval";
import type { ShortlistEntry } from "../../../store/catalog/shortlist";
import { colors, radii, spacing } from "../../../theme";
import { commonStyles, Icon, Text, Touchable } from "../../ui";
import { PictureButton } from "../PictureButton";
import { UnitThumbnail } from "../UnitThumbnail";
import { columnStyles } from "./columnLayout";

const MAX_PLAN_HEIGHT = 220;

interface ComparisonPlansProps {
  entries: ShortlistEntry[];
  columnWidth: number;
}

export function ComparisonPlans({
  entries,
  columnWidth,
}: ComparisonPlansProps) {
  const { t } = useTranslation();
  const { formatUnitName } = useCatalogFormatters();
  const { openUnit, resumeBrowsing } = useCatalogNavigation();
  const removeEntries = useUndoableRemoval("compared");
  const size = {
    width: columnWidth,
    height: Math.min(columnWidth * 0.92, MAX_PLAN_HEIGHT),
  };

  return (
    <View style={[columnStyles.columns, styles.plans]}>
      {entries.map((entry) => (
        <View key={entry.unit.id}>
          <PictureButton
            label={`${t("catalog.images.plan")}: ${formatUnitName(entry.unit)}`}
            onPress={() => openUnit(entry.unit)}
          >
            <UnitThumbnail unit={entry.unit} {...size} />
          </PictureButton>
          <Touchable
            aria-label={t("catalog.compared.remove", {
              unit: formatUnitName(entry.unit),
            })}
            onPress={() => removeEntries([entry])}
            style={styles.removeButton}
          >
            <View style={[commonStyles.centered, styles.removeDisc]}>
              <Icon name="close" size={16} color="text" />
            </View>
          </Touchable>
        </View>
      ))}
      {entries.length === 1 && (
        <Touchable
          aria-label={t("catalog.compared.addAnother")}
          onPress={resumeBrowsing}
          style={[commonStyles.centered, styles.addButton, size]}
        >
          <Icon name="add-circle-outline" size={28} color="accent" />
          <Text weight="semibold" color="accent" align="center">
            {t("catalog.compared.addAnother")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  removeButton: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    width: 44,
    height: 44,
    alignItems: "flex-end",
  },
  removeDisc: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  addButton: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.sky,
    backgroundColor: colors.tint,
  },
});
