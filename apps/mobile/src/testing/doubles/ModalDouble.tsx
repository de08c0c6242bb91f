import { useEffect, useRef } from "react";
import { type ModalProps, Platform, View } from "react-native";

/** Like the native modal, and unlike the preset's mock, it calls onDismiss on iOS only. */
export function ModalDouble({
  visible = true,
  onDismiss,
  ...props
}: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === "ios" && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });

  return visible ? <View testID="modal" {...props} /> : null;
}
