import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../../hooks/useWindowLayout";
import { joinDetails } from "../../../i18n/formatters";
import { useInspectionValue, usePlanUri } from "../../../store/workspace";
import { colors, sizes, spacing } from "../../../theme";
import type { Pin } from "../../plan/pinGeometry";
import { PlanPreview } from "../../plan/PlanPreview";
import {
  commonStyles,
  FormField,
  Icon,
  Text,
  TextButton,
  Touchable,
} from "../../ui";

interface PinFieldProps {
  inspectionId: string;
  pin: Pin | null;
  onOpenPlan: () => void;
  /** Undefined when the remark is read-only. */
  onRemove?: () => void;
}

/** Renders nothing for a unit without a plan. */
export function PinField({
  inspectionId,
  pin,
  onOpenPlan,
  onRemove,
}: PinFieldProps) {
  const { t } = useTranslation();
  const hasPlan = useInspectionValue(
    inspectionId,
    (view) => view.inspection.unit.planUrl !== null,
  );
  const { isTablet } = useWindowLayout();
  const planUri = usePlanUri(inspectionId);
  if (!hasPlan) return null;

  const title = t("remark.pin.title");
  const status = pin
    ? t("remark.pin.pinned", { number: pin.number })
    : t("remark.pin.notPinned");
  const editAction = pin ? t("remark.pin.move") : t("remark.pin.place");
  const action = onRemove ? editAction : t("remark.pin.show");

  return (
    <FormField label={title} hint={onRemove && t("remark.optional")}>
      <Touchable
        aria-label={joinDetails(
          title,
          pin && String(pin.number),
          status,
          action,
        )}
        style={[commonStyles.card, styles.card, isTablet && styles.tabletCard]}
        onPress={onOpenPlan}
      >
        <View style={[styles.preview, isTablet && styles.tabletPreview]}>
          <PlanPreview planUri={planUri} pin={pin} />
        </View>
        <View style={[commonStyles.row, styles.details]}>
          <View style={styles.texts}>
            <Text weight="semibold">{status}</Text>
            <View style={styles.action}>
              <Icon name="locate-outline" size={18} color="accent" />
              <Text
                weight="semibold"
                color="accent"
                style={commonStyles.shrink}
              >
                {action}
              </Text>
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      </Touchable>
      {pin && onRemove && (
        <TextButton
          label={t("remark.pin.remove")}
          icon="close-circle-outline"
          color="textSecondary"
          style={styles.remove}
          onPress={onRemove}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 104,
    flexDirection: "row",
    padding: 0,
    overflow: "hidden",
  },
  preview: {
    width: "42%",
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  tabletCard: { minHeight: 280 },
  tabletPreview: { width: "70%" },
  details: { flex: 1, padding: spacing.md, paddingRight: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  action: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  remove: {
    alignSelf: "flex-start",
    minHeight: sizes.inspectionTouchTarget,
    marginTop: -spacing.sm,
  },
});
