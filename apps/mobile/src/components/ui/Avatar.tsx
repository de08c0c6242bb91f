import { View } from "react-native";
import { colors, radii } from "../../theme";
import { commonStyles } from "./commonStyles";
import { Text } from "./Text";

export function getInitials(name: string): string {
  const words = name.trim().toUpperCase().split(/\s+/, 2);
  return words.map(([letter]) => letter).join("");
}

interface AvatarProps {
  name: string;
  size?: number;
  isFilled?: boolean;
}

export function Avatar({ name, size = 40, isFilled = false }: AvatarProps) {
  const backgroundColor = isFilled ? colors.navy : colors.tintStrong;
  return (
    <View
      aria-hidden
      style={[
        commonStyles.centered,
        {
          width: size,
          height: size,
          borderRadius: radii.round,
          backgroundColor,
        },
      ]}
    >
      <Text
        variant={size > 48 ? "price" : "body"}
        weight="semibold"
        color={isFilled ? "textInverse" : "navy"}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
