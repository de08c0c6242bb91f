import { StyleSheet, View } from "react-native";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { colors, spacing } from "../../theme";
import { commonStyles, Picture } from "../ui";
import { useAspectRatio } from "../viewer/useAspectRatio";
import type { Pin } from "./pinGeometry";
import { PinMarker } from "./PinMarker";

/** The length of the plan's longer side around a pin, which shows a room or two. */
const MAGNIFIED_PLAN_SIZES = { phone: 440, tablet: 800 };

interface PlanPreviewProps {
  planUri: string | null;
  pin: Pin | null;
}

/** The whole plan, or the part of it around a pin. Decorative. */
export function PlanPreview({ planUri, pin }: PlanPreviewProps) {
  const { aspectRatio, onLoad } = useAspectRatio();
  const planSize =
    MAGNIFIED_PLAN_SIZES[useWindowLayout().isTablet ? "tablet" : "phone"];
  const isMagnified = pin !== null && aspectRatio !== null;
  return (
    <View aria-hidden style={[commonStyles.centered, styles.frame]}>
      <Picture
        uri={planUri}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={onLoad}
        style={
          isMagnified
            ? getMagnifiedStyle(pin, aspectRatio, planSize)
            : styles.whole
        }
      />
      {isMagnified && (
        <PinMarker label={String(pin.number)} severity={pin.severity} />
      )}
    </View>
  );
}

/** Positions the plan so that the pin is at the centre of the frame. */
function getMagnifiedStyle(pin: Pin, aspectRatio: number, planSize: number) {
  const width = planSize * Math.min(1, aspectRatio);
  const height = width / aspectRatio;
  return [
    styles.magnified,
    { width, height, marginLeft: -pin.x * width, marginTop: -pin.y * height },
  ];
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.surface },
  whole: { position: "absolute", inset: spacing.sm },
  magnified: { position: "absolute", left: "50%", top: "50%" },
});
