import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const VISIBLE_DURATION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 92;
const TAB_BAR_HEIGHT = 58;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** The screen has both a bottom bar and the tab bar. */
  isAboveBothBars?: boolean;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (showToast === null)
    throw new Error("useShowToast requires a ToastProvider ancestor");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  const clearance =
    BOTTOM_BAR_CLEARANCE + (toast?.isAboveBothBars ? TAB_BAR_HEIGHT : 0);
  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { bottom: insets.bottom + clearance }]}>
          <View
            role="alert"
            style={[
              commonStyles.row,
              styles.toast,
              !toast.action && styles.passive,
            ]}
          >
            <Text weight="medium" color="textInverse" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton
                label={toast.action.label}
                color="sky"
                onPress={runAction}
              />
            )}
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceDark,
    ...shadows.floating,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md },
});
