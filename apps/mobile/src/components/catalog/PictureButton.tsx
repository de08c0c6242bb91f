import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colors } from "../../theme";

interface PictureButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** The button lies over the picture instead of containing it, so a screen reader still reaches a placeholder's text. */
export function PictureButton({
  label,
  onPress,
  children,
}: PictureButtonProps) {
  return (
    <View style={styles.frame}>
      {children}
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && styles.pressed,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  pressed: { backgroundColor: colors.surface, opacity: 0.35 },
});
