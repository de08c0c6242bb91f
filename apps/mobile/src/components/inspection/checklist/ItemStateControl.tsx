import type { ItemState } from "@novosel/domain";
import { startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ItemView } from "../../../offline/view/types";
import { colors, radii, sizes, spacing, tones } from "../../../theme";
import { commonStyles, Icon, Pill, Text, Touchable } from "../../ui";
import type { MarkItem } from "./useChecklistActions";

const ICON_SIZE = 16;

const STATE_APPEARANCES = {
  unchecked: { tone: "neutral", icon: "remove" },
  ok: { tone: "success", icon: "checkmark" },
  defect: { tone: "error", icon: "alert-circle" },
} as const;

interface ItemStateControlProps {
  item: ItemView;
  isEditable: boolean;
  /** The buttons share the row's full width. */
  isStretched: boolean;
  onMark: MarkItem;
}

/** The OK and Defect buttons, or the item's state alone when it is read-only. */
export function ItemStateControl({
  item,
  isEditable,
  isStretched,
  onMark,
}: ItemStateControlProps) {
  const { t } = useTranslation();

  // A tap shows while it is being stored, and reverts if that fails. The list may recycle the row meanwhile.
  const [optimisticItem, setOptimisticItem] = useOptimistic(item);
  const shownState = (optimisticItem.id === item.id ? optimisticItem : item)
    .state;

  function markItem(state: ItemState) {
    const write = onMark(item, state);
    if (write === null) return;
    startTransition(async () => {
      setOptimisticItem({ ...item, state });
      await write;
    });
  }

  if (!isEditable) {
    return (
      <Pill
        label={t(`inspection.checklist.state.${item.state}`)}
        {...STATE_APPEARANCES[item.state]}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={item.text} style={commonStyles.row}>
      {(["ok", "defect"] as const).map((state) => {
        const label = t(`inspection.checklist.state.${state}`);
        const isSelected = shownState === state;
        const isPending = isSelected && item.syncState === "pending";
        const { tone, icon } = STATE_APPEARANCES[state];
        const { foreground, background } = tones[tone];
        return (
          <Touchable
            key={state}
            role="radio"
            aria-label={`${label}: ${item.text}${isPending ? `, ${t("syncQueue.status.waiting")}` : ""}`}
            aria-checked={isSelected}
            onPress={() => markItem(state)}
            style={[
              styles.button,
              isStretched ? commonStyles.fill : styles[state],
              !isSelected && styles.withoutIcon,
              isSelected && {
                borderColor: colors[foreground],
                backgroundColor: colors[background],
              },
            ]}
          >
            {isSelected && (
              <Icon name={icon} size={ICON_SIZE} color={foreground} />
            )}
            <Text
              weight="semibold"
              color={isSelected ? foreground : "textSecondary"}
            >
              {label}
            </Text>
            {isPending && (
              <View style={styles.pendingMark}>
                <Icon name="time" size={16} color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.inspectionTouchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  // Keeps the width, so that a tap does not rewrap the text beside the buttons.
  withoutIcon: { paddingHorizontal: spacing.sm + (ICON_SIZE + spacing.xs) / 2 },
  ok: { minWidth: 64 },
  defect: { minWidth: 88 },
  pendingMark: {
    position: "absolute",
    top: -7,
    right: -6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
