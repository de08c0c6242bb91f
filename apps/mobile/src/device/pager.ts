import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  isScrollEnabled?: boolean;
  /** Needs an explicit height inside a scroll view, where the native pager would collapse. */
  style?: StyleProp<ViewStyle>;
  /** One keyed element per page. */
  children: ReactElement[];
}
