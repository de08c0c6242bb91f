export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 16,
} as const;

export const radii = {
  pill: 6,
  input: 8,
  card: 12,
  sheet: 20,
  round: 999,
} as const;

export const sizes = {
  header: 56,
  button: 52,
  input: 48,
  chip: 40,
  touchTarget: 44,
  /** Inspectors wear gloves. */
  inspectionButton: 56,
  inspectionTouchTarget: 48,
  tabletBreakpoint: 600,
  maxContentWidth: 960,
  maxFormWidth: 560,
} as const;

export const shadows = {
  floating: { boxShadow: "0 4px 16px rgba(15, 23, 42, 0.18)" },
} as const;
