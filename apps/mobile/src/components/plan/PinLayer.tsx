import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { type Pin, PIN_SIZE } from "./pinGeometry";
import { PinMarker } from "./PinMarker";

/** A pin that is being placed, or that the user asked to see. */
export type CurrentPin = Pick<Pin, "x" | "y" | "severity"> & { label: string };

interface PinLayerProps {
  pins: readonly Pin[];
  currentPin: CurrentPin | null;
  scale: SharedValue<number>;
}

/** Lies on the zoomed plan. Screen readers use the list of pins instead. */
export function PinLayer({ pins, currentPin, scale }: PinLayerProps) {
  // One style for all pins: a pinch runs one worklet per frame, and a pan updates no pin.
  const inverseScaleStyle = useInverseScaleStyle(scale);
  return (
    <View testID="pin-layer" aria-hidden style={StyleSheet.absoluteFill}>
      {pins.map(({ remarkId, number, severity, x, y }) => (
        <PositionedPin
          key={remarkId}
          label={String(number)}
          {...{ severity, x, y, inverseScaleStyle }}
        />
      ))}
      {currentPin && (
        <PositionedPin
          {...currentPin}
          isCurrent
          inverseScaleStyle={inverseScaleStyle}
        />
      )}
    </View>
  );
}

function useInverseScaleStyle(scale: SharedValue<number>) {
  return useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
}

interface PositionedPinProps extends CurrentPin {
  isCurrent?: boolean;
  inverseScaleStyle: ReturnType<typeof useInverseScaleStyle>;
}

const PositionedPin = memo(function PositionedPin({
  label,
  severity,
  x,
  y,
  isCurrent,
  inverseScaleStyle,
}: PositionedPinProps) {
  return (
    <Animated.View
      testID={`pin-${label}`}
      style={[
        styles.pin,
        { left: `${x * 100}%`, top: `${y * 100}%` },
        inverseScaleStyle,
      ]}
    >
      <PinMarker label={label} severity={severity} isCurrent={isCurrent} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    width: PIN_SIZE,
    height: PIN_SIZE,
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_SIZE / 2,
  },
});
