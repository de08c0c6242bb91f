import { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../../../theme";

export function CameraDeniedDrawing() {
  return (
    <>
      <Path
        d="M62 52h20l8-13h34l8 13h20a10 10 0 0 1 10 10v48a10 10 0 0 1-10 10H62a10 10 0 0 1-10-10V62a10 10 0 0 1 10-10z"
        fill={colors.surface}
      />
      <Circle cx="107" cy="85" r="22" fill={colors.tintStrong} />
      <Circle cx="107" cy="85" r="12" fill={colors.surface} />
      <Path d="M64 66h8" stroke={colors.accent} />
      <Path
        d="M147 104v-8a11 11 0 0 1 22 0v8"
        stroke={colors.accent}
        fill={colors.surface}
      />
      <Rect
        x="139"
        y="104"
        width="38"
        height="30"
        rx="6"
        fill={colors.accent}
        stroke={colors.accent}
      />
      <Circle cx="158" cy="116" r="4" fill={colors.surface} stroke="none" />
      <Path d="M158 118v7" stroke={colors.surface} strokeWidth="3" />
      <Path d="M170 40h16M176 48h16" stroke={colors.outline} />
    </>
  );
}
