import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme";
import { commonStyles, Picture } from "../ui";
import { useAspectRatio } from "../viewer/useAspectRatio";
import type { Point } from "../viewer/zoomGeometry";
import { ZoomSurface, type ZoomSurfaceHandle } from "../viewer/ZoomSurface";
import { type Pin, PIN_SIZE } from "./pinGeometry";
import { type CurrentPin, PinLayer } from "./PinLayer";
import { usePlacementActions } from "./usePlacementActions";
import { usePlanTaps } from "./usePlanTaps";

interface PlanCanvasProps {
  ref: Ref<ZoomSurfaceHandle>;
  planUri: string;
  /** The pins that open their remark when tapped. */
  pins: readonly Pin[];
  currentPin: CurrentPin | null;
  /** Narrows the pins' touch targets to their visible size, so that a pin can be placed beside another. */
  isPlacing: boolean;
  onPinPress: (remarkId: string) => void;
  /** Undefined when the plan is read-only. A null point removes the pin. */
  onPlace?: (point: Point | null) => void;
}

export function PlanCanvas({
  ref,
  planUri,
  pins,
  currentPin,
  isPlacing,
  onPinPress,
  onPlace,
}: PlanCanvasProps) {
  const { t } = useTranslation();
  const { aspectRatio, onLoad } = useAspectRatio();
  const placementProps = usePlacementActions(currentPin, onPlace);
  const isLoaded = aspectRatio !== null;
  const tapHandlers = usePlanTaps({
    pins,
    pinTargetSize: isPlacing ? PIN_SIZE : sizes.inspectionTouchTarget,
    placedPoint: currentPin,
    onPinPress,
    onPlace,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("remark.plan.title")}
      style={commonStyles.fill}
      {...placementProps}
    >
      <ZoomSurface
        ref={ref}
        aspectRatio={aspectRatio}
        padding={PIN_SIZE / 2}
        {...(isLoaded && tapHandlers)}
      >
        {(scale) => (
          <>
            <Picture
              uri={planUri}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={onLoad}
              style={StyleSheet.absoluteFill}
            />
            {isLoaded && (
              <PinLayer pins={pins} currentPin={currentPin} scale={scale} />
            )}
          </>
        )}
      </ZoomSurface>
    </View>
  );
}
