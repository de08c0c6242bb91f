import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../../theme";

export function AppLogo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Rect rx="256" width="1024" height="1024" fill={colors.navy} />
      <Path
        fill={colors.sky}
        d="M196 530q0-17 16-22l72-23v331h-68q-20 0-20-20zM740 426l62-20q26-8 26 19v371q0 20-20 20h-68z"
      />
      <Path
        fill={colors.surface}
        fillRule="evenodd"
        d="M316 314q0-20 19-26l339-108q34-11 34 25v611H590l-38-178a88 88 0 1 0-80 0l-38 178H316zM394 340a10 10 0 0 0-10 10v52a10 10 0 0 0 10 10h44a10 10 0 0 0 10-10v-52a10 10 0 0 0-10-10zM490 340a10 10 0 0 0-10 10v52a10 10 0 0 0 10 10h44a10 10 0 0 0 10-10v-52a10 10 0 0 0-10-10zM586 340a10 10 0 0 0-10 10v52a10 10 0 0 0 10 10h44a10 10 0 0 0 10-10v-52a10 10 0 0 0-10-10z"
      />
    </Svg>
  );
}
