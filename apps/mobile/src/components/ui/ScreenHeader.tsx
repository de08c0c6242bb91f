import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leadingAction?: "back" | "close";
  isDark?: boolean;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leadingAction = "back",
  isDark,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = isDark ? "textInverse" : "navy";
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingAction === "back" ? "chevron-back" : "close"}
        label={t(`common.${leadingAction}`)}
        color={color}
        onPress={() => navigation.goBack()}
      />
      <View style={commonStyles.fill}>
        <Text role="heading" variant="header" color={color} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="metadata"
            color={isDark ? "textInverseSecondary" : "textSecondary"}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
