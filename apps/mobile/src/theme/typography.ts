/** Each weight is a family of its own, because Android does not select weights of loaded fonts. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  hero: {
    fontSize: 28,
    lineHeight: 34,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.4,
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.3,
  },
  price: {
    fontSize: 20,
    lineHeight: 26,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.2,
  },
  header: {
    fontSize: 18,
    lineHeight: 24,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.2,
  },
  control: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  metadata: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.6;
