import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { AppLogo } from "./AppLogo";
import { commonStyles } from "./commonStyles";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** Shown after the title, for example a count. */
  detail?: string;
  hasLogo?: boolean;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({
  title,
  detail,
  hasLogo = false,
  children,
}: TabHeaderProps) {
  return (
    <View style={[commonStyles.row, commonStyles.gutter, styles.header]}>
      {hasLogo && <AppLogo size={36} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          color="navy"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
