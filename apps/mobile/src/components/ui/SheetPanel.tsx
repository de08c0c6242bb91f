import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { colors, radii, sizes, spacing } from "../../theme";
import { BottomBar } from "./BottomBar";
import { commonStyles } from "./commonStyles";
import { IconButton } from "./IconButton";
import { SheetScrollArea } from "./SheetScrollArea";
import { Text } from "./Text";

const ENTRY_OFFSET = 120;
const CLOSING_DRAG_DISTANCE = 80;
const TRANSITION = { duration: 180 };

interface SheetPanelProps {
  title: string;
  hasHeader?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  hasHeader = true,
  onClose,
  footer,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => offsetY.set(withTiming(0, TRANSITION)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, TRANSITION));
    });

  return (
    // A modal is a separate native root on Android, so gestures need a root view of their own.
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {hasHeader && (
                <View style={styles.header}>
                  <Text
                    role="heading"
                    variant="price"
                    color="navy"
                    style={commonStyles.fill}
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </View>
              )}
            </View>
          </GestureDetector>
          <SheetScrollArea bottomInset={footer ? 0 : insets.bottom}>
            {children}
          </SheetScrollArea>
          {footer && <BottomBar>{footer}</BottomBar>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  panel: {
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.inputOutline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
});
