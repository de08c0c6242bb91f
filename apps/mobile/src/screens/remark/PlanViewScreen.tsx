import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MissingPlan } from "../../components/plan/MissingPlan";
import type { CurrentPin } from "../../components/plan/PinLayer";
import { PinList } from "../../components/plan/PinList";
import { PinnedRemarkCard } from "../../components/plan/PinnedRemarkCard";
import { PlanCanvas } from "../../components/plan/PlanCanvas";
import { PlanLegend } from "../../components/plan/PlanLegend";
import { usePlanPins } from "../../components/plan/usePlanPins";
import { useRemarkNavigation } from "../../components/remark/useRemarkNavigation";
import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
} from "../../components/ui";
import type { Point } from "../../components/viewer/zoomGeometry";
import type { ZoomSurfaceHandle } from "../../components/viewer/ZoomSurface";
import { playHaptic } from "../../device/haptics";
import { useEditFeedback } from "../../hooks/useEditFeedback";
import { useFormatters } from "../../hooks/useFormatters";
import { joinDetails } from "../../i18n/formatters";
import type { RootScreenProps } from "../../navigation/rootStack";
import {
  useInspectionValue,
  usePlanUri,
  useWorkspace,
} from "../../store/workspace";
import { colors, radii, sizes, spacing } from "../../theme";

const NEW_PIN = { label: "+", severity: "minor" } as const;

export function PlanViewScreen({
  route,
  navigation,
}: RootScreenProps<"PlanView">) {
  const { inspectionId, remarkId } = route.params;
  const { t } = useTranslation();
  const { formatUnitTitle } = useFormatters();
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const runEdit = useEditFeedback();
  const { openRemark } = useRemarkNavigation(inspectionId);
  const unit = useInspectionValue(inspectionId, (view) => view.inspection.unit);
  const isEditable = useInspectionValue(
    inspectionId,
    (view) => view.isEditable,
  );
  const planUri = usePlanUri(inspectionId);
  const { otherPins, currentPin, currentRemark, draft } = usePlanPins(
    inspectionId,
    remarkId,
  );
  const zoomRef = useRef<ZoomSurfaceHandle>(null);
  const [isListShown, setIsListShown] = useState(false);
  const [newRemarkPoint, setNewRemarkPoint] = useState<Point | null>(null);

  const allPins = currentPin ? [...otherPins, currentPin] : otherPins;
  const canStartRemark = isEditable === true && remarkId === undefined;
  const isCanvasShown = planUri !== null && !isListShown;
  const highlightedPin: CurrentPin | null = currentPin
    ? { ...currentPin, label: String(currentPin.number) }
    : newRemarkPoint && { ...newRemarkPoint, ...NEW_PIN };

  function placePin(point: Point | null) {
    playHaptic("impact");
    if (draft)
      void runEdit(
        workspace.updateRemarkDraft(inspectionId, draft.remarkId, {
          planX: point?.x ?? null,
          planY: point?.y ?? null,
        }),
      );
    else setNewRemarkPoint(point);
  }

  function startRemark({ x, y }: Point) {
    navigation.navigate("ItemPicker", { inspectionId, planX: x, planY: y });
    setNewRemarkPoint(null);
  }

  function getHintKey() {
    if (draft) return currentPin ? "move" : "place";
    if (canStartRemark) return allPins.length > 0 ? "browse" : "start";
    return allPins.length > 0 ? "readOnly" : "readOnlyEmpty";
  }

  return (
    <Screen isDark>
      <ScreenHeader
        isDark
        leadingAction="close"
        title={t("remark.plan.title")}
        subtitle={joinDetails(
          unit && formatUnitTitle(unit),
          allPins.length > 0
            ? t("remark.plan.pinCount", { count: allPins.length })
            : t("remark.plan.noPins"),
        )}
      >
        {isCanvasShown && (
          <IconButton
            icon="scan-outline"
            label={t("remark.plan.fit")}
            color="textInverse"
            onPress={() => zoomRef.current?.resetZoom()}
          />
        )}
        <IconButton
          icon={isListShown ? "map-outline" : "list"}
          label={t(
            isListShown ? "remark.plan.showPlan" : "remark.plan.pinList",
          )}
          color="textInverse"
          onPress={() => setIsListShown(!isListShown)}
        />
      </ScreenHeader>

      <View
        style={[
          styles.body,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <PlanLegend pins={allPins} />
        <View style={styles.panel}>
          {isListShown && (
            <PinList inspectionId={inspectionId} pins={allPins} />
          )}
          {!isListShown && planUri === null && (
            <MissingPlan inspectionId={inspectionId} />
          )}
          {isCanvasShown && (
            <PlanCanvas
              ref={zoomRef}
              planUri={planUri}
              pins={otherPins}
              currentPin={highlightedPin}
              isPlacing={draft !== undefined}
              onPinPress={openRemark}
              onPlace={draft || canStartRemark ? placePin : undefined}
            />
          )}
        </View>
        {currentRemark && (
          <PinnedRemarkCard
            inspectionId={inspectionId}
            remark={currentRemark}
            onDone={() => navigation.goBack()}
          />
        )}
        {/* The button replaces the hint in a slot of fixed height, so that the plan does not move. */}
        {isCanvasShown && (
          <View style={canStartRemark && styles.actionSlot}>
            {newRemarkPoint ? (
              <Button
                label={t("remark.plan.newRemarkHere")}
                icon="add"
                variant="secondary"
                size="large"
                onPress={() => startRemark(newRemarkPoint)}
              />
            ) : (
              <Text
                variant="metadata"
                color="textInverseSecondary"
                align="center"
              >
                {t(`remark.plan.hint.${getHintKey()}`)}
              </Text>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    paddingTop: spacing.sm,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  panel: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  actionSlot: { minHeight: sizes.inspectionButton, justifyContent: "center" },
});
