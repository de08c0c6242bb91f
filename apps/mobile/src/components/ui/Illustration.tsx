import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { colors } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Icon, type IconName } from "./Icon";
import { CameraDeniedDrawing } from "./illustrations/CameraDeniedDrawing";
import { NoResultsDrawing } from "./illustrations/NoResultsDrawing";
import { OfflineDrawing } from "./illustrations/OfflineDrawing";

const DRAWINGS = {
  offline: OfflineDrawing,
  noResults: NoResultsDrawing,
  cameraDenied: CameraDeniedDrawing,
};

/** A drawing, or an icon on the same backdrop. */
export type IllustrationName = keyof typeof DRAWINGS | IconName;

function isDrawingName(name: IllustrationName): name is keyof typeof DRAWINGS {
  return name in DRAWINGS;
}

export function Illustration({ name }: { name: IllustrationName }) {
  const scale = useWindowLayout().isCompact ? 0.7 : 1;
  const Drawing = isDrawingName(name) ? DRAWINGS[name] : null;
  return (
    <View aria-hidden>
      <Svg width={220 * scale} height={160 * scale} viewBox="0 0 220 160">
        <Circle cx={110} cy={80} r={Drawing ? 76 : 64} fill={colors.tint} />
        <G
          fill="none"
          stroke={colors.navy}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {Drawing && <Drawing />}
        </G>
      </Svg>
      {!isDrawingName(name) && (
        <View style={[StyleSheet.absoluteFill, commonStyles.centered]}>
          <Icon name={name} size={56 * scale} />
        </View>
      )}
    </View>
  );
}
