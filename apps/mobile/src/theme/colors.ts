export const colors = {
  navy: "#1e3a8a",
  accent: "#2563eb",
  sky: "#93c5fd",
  tint: "#f0f9ff",
  tintStrong: "#e0f2fe",
  outline: "#bfdbfe",
  divider: "#e2e8f0",
  inputOutline: "#cbd5e1",
  surface: "#ffffff",
  surfaceMuted: "#f1f5f9",
  surfaceDark: "#0f172a",
  scrim: "rgba(15, 23, 42, 0.5)",
  scrimStrong: "rgba(15, 23, 42, 0.75)",
  transparent: "transparent",

  text: "#0f172a",
  textSecondary: "#475569",
  textPlaceholder: "#64748b",
  textInverse: "#ffffff",
  textInverseSecondary: "#dbeafe",

  success: "#065f46",
  successFill: "#059669",
  successTint: "#d1fae5",
  warning: "#92400e",
  warningFill: "#f59e0b",
  warningTint: "#fef3c7",
  error: "#991b1b",
  errorFill: "#dc2626",
  errorOutline: "#fecaca",
  errorTint: "#fee2e2",
  info: "#1e40af",
  infoTint: "#dbeafe",
} as const;

export type ColorToken = keyof typeof colors;

/** Pairs of text and background colours with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  brand: { foreground: "navy", background: "tint" },
  info: { foreground: "info", background: "infoTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  error: { foreground: "error", background: "errorTint" },
} as const satisfies Record<
  string,
  { foreground: ColorToken; background: ColorToken }
>;

export type Tone = keyof typeof tones;

export const severityColors = {
  minor: { fill: "accent", numeral: "textInverse", tone: "info" },
  major: { fill: "warningFill", numeral: "text", tone: "warning" },
  critical: { fill: "errorFill", numeral: "textInverse", tone: "error" },
} as const satisfies Record<
  string,
  { fill: ColorToken; numeral: ColorToken; tone: Tone }
>;
