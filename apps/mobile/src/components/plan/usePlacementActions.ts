import { useTranslation } from "react-i18next";
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  type ViewProps,
} from "react-native";
import type { Point } from "../viewer/zoomGeometry";
import { PLAN_CENTER, stepPoint } from "./pinGeometry";

const ACTION_NAMES = ["center", "left", "right", "up", "down"] as const;

/** Returns the props that let a screen reader user place a pin without seeing the plan. */
export function usePlacementActions(
  point: Point | null,
  onPlace: ((point: Point) => void) | undefined,
): ViewProps {
  const { t } = useTranslation();
  if (!onPlace) return {};

  const formatPosition = ({ x, y }: Point) =>
    t("remark.plan.position", {
      left: Math.round(x * 100),
      top: Math.round(y * 100),
    });

  const runAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const name = ACTION_NAMES.find(
      (actionName) => actionName === nativeEvent.actionName,
    );
    if (!name) return;
    const nextPoint =
      name === "center" ? PLAN_CENTER : stepPoint(point ?? PLAN_CENTER, name);
    onPlace(nextPoint);
    AccessibilityInfo.announceForAccessibility(formatPosition(nextPoint));
  };

  return {
    accessibilityHint: point ? formatPosition(point) : undefined,
    accessibilityActions: ACTION_NAMES.map((name) => ({
      name,
      label: t(`remark.plan.actions.${name}`),
    })),
    onAccessibilityAction: runAction,
  };
}
