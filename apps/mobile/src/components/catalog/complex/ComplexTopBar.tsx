import type { Complex } from "@novosel/domain";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCatalogSharing } from "../../../hooks/catalog/useCatalogSharing";
import { colors, sizes, spacing } from "../../../theme";
import { commonStyles, IconButton, ScreenHeader } from "../../ui";

interface ComplexTopBarProps {
  complex: Complex;
  /** The gallery has scrolled away, so the buttons become an ordinary header. */
  isCollapsed: boolean;
}

export function ComplexTopBar({ complex, isCollapsed }: ComplexTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { shareComplex } = useCatalogSharing();
  // On a wide tablet the clock and the battery are beside the photo, over white.
  const isFullWidth = useWindowDimensions().width <= sizes.maxContentWidth;
  const isOverPhoto =
    isFullWidth && !isCollapsed && complex.photoUrls.length > 0;

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t("catalog.complex.share")}
      isFloating={!isCollapsed}
      onPress={() => shareComplex(complex)}
    />
  );

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top },
        isCollapsed && [styles.collapsed, commonStyles.dividerBelow],
      ]}
    >
      {isFocused && !isOverPhoto && <StatusBar style="dark" />}
      {isCollapsed ? (
        <ScreenHeader title={complex.name}>{shareButton}</ScreenHeader>
      ) : (
        <View
          style={[
            commonStyles.spacedRow,
            commonStyles.gutter,
            styles.floatingButtons,
          ]}
        >
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            isFloating
            onPress={() => navigation.goBack()}
          />
          {shareButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It comes first in reading order, and zIndex draws it above the content that follows.
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  collapsed: { backgroundColor: colors.surface, pointerEvents: "auto" },
  floatingButtons: {
    height: sizes.header + spacing.sm,
    pointerEvents: "box-none",
  },
});
