import { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../../../theme";

export function NoResultsDrawing() {
  return (
    <>
      <Rect
        x="44"
        y="30"
        width="112"
        height="92"
        rx="4"
        fill={colors.surface}
      />
      <Path
        d="M45.500 85H80v35.500H45.500z"
        fill={colors.tintStrong}
        stroke="none"
      />
      <Path d="M102 30v38M44 84h20M80 84v38M78 84h10M130 68h26M102 68h10" />
      <Path
        d="M64 84V70a14 14 0 0 1 14 14"
        stroke={colors.sky}
        strokeWidth="1.600"
      />
      <Rect x="58" y="27" width="28" height="6" rx="1" fill={colors.outline} />
      <Rect x="116" y="27" width="28" height="6" rx="1" fill={colors.outline} />
      <Circle
        cx="146"
        cy="102"
        r="27"
        fill={colors.surface}
        stroke={colors.accent}
      />
      <Circle cx="146" cy="102" r="20" fill={colors.tintStrong} stroke="none" />
      <Path d="M139 95l14 14M153 95l-14 14" stroke={colors.accent} />
      <Path d="M166 122l18 18" stroke={colors.accent} strokeWidth="6" />
      <Path d="M172 48h16M178 56h16" stroke={colors.outline} />
    </>
  );
}
