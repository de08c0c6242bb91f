import { Modal, type ModalProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** A transparent modal that extends under the system bars and rotates with a tablet. */
export function FullScreenModal(props: ModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={isMotionReduced ? "none" : "fade"}
      {...props}
    />
  );
}
