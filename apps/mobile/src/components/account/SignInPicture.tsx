import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors } from "../../theme";
import signInPicture from "./signInPicture.jpg";

/** What the heading and the form need below the picture. */
const FORM_HEIGHT = 560;
const MIN_HEIGHT = 112;
const MAX_HEIGHT = 480;

/** Takes the height that the form leaves free. */
export function SignInPicture() {
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(
    Math.max(windowHeight - FORM_HEIGHT, MIN_HEIGHT),
    MAX_HEIGHT,
  );
  return (
    <View aria-hidden style={{ height, backgroundColor: colors.navy }}>
      <Image
        source={signInPicture}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
