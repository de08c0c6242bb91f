import { useWindowDimensions } from "react-native";
import { sizes } from "../theme";

const COMPACT_WIDTH = 360;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= sizes.tabletBreakpoint;
  return {
    isTablet,
    /** A narrow phone, or text so large that rows need their narrow arrangement. */
    isCompact: width / fontScale < COMPACT_WIDTH,
    contentWidth: Math.min(width, sizes.maxContentWidth),
    columnCount: isTablet ? 2 : 1,
  };
}
