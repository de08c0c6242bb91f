import { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../../../theme";

export function OfflineDrawing() {
  return (
    <>
      <Path d="M44 138V92l28-9v55" fill={colors.tintStrong} />
      <Path d="M122 138V94h36v44" fill={colors.tintStrong} />
      <Path d="M72 138V56l50-16v98" fill={colors.surface} />
      {[66, 82, 98].flatMap((y) =>
        [80, 93.5, 107].map((x) => (
          <Rect
            key={`${x}-${y}`}
            x={x}
            y={y}
            width="7"
            height="9"
            rx="1.5"
            fill={colors.outline}
            stroke="none"
          />
        )),
      )}
      <Path d="M91 138v-14a6 6 0 0 1 12 0v14" />
      <Path
        d="M54 102v6M62 102v6M54 118v6M62 118v6M134 105v6M146 105v6M134 120v6M146 120v6"
        stroke={colors.accent}
      />
      <Path d="M26 138h168" />
      <Circle cx="177" cy="117" r="9" fill={colors.surface} />
      <Path d="M177 138v-20" />
      <Path
        d="M146 64a12 12 0 0 1-1-24 18 18 0 0 1 34-3 13.500 13.500 0 0 1 1 27z"
        fill={colors.surface}
        stroke={colors.accent}
      />
      <Path d="M156 41l13 13M169 41l-13 13" stroke={colors.accent} />
      <Path d="M34 54h18M42 62h14" stroke={colors.outline} />
    </>
  );
}
