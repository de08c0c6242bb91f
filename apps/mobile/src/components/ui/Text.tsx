import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from "react-native";
import {
  colors,
  type ColorToken,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from "../../theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: keyof typeof alignmentStyles;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && alignmentStyles[align],
        style,
      ]}
      {...props}
    />
  );
}

/** Created once, because a list renders hundreds of texts at a time. */
function createTokenStyles(
  property: "color" | "fontFamily",
  tokens: Record<string, string>,
) {
  const entries = Object.entries(tokens).map(
    ([name, value]) => [name, { [property]: value }] as const,
  );
  return StyleSheet.create(Object.fromEntries(entries));
}

const variantStyles = StyleSheet.create(textVariants);
const colorStyles = createTokenStyles("color", colors);
const weightStyles = createTokenStyles("fontFamily", fontFamilies);
const alignmentStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
