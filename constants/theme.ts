export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_PADDING = SPACING.lg;

export const RADII = {
  button: 12,
  card: 16,
  statusCard: 20,
  sheet: 24,
  pill: 999,
} as const;

export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

type TextMetrics = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Text that is already large grows less with the system's text size. */
  maxScale: number;
};

export const TEXT_VARIANTS = {
  headline: { fontSize: 56, lineHeight: 60, weight: "bold", maxScale: 1.25 },
  headlinePhrase: {
    fontSize: 40,
    lineHeight: 48,
    weight: "bold",
    maxScale: 1.2,
  },
  tabTitle: { fontSize: 28, lineHeight: 34, weight: "bold", maxScale: 1.4 },
  estimate: { fontSize: 24, lineHeight: 28, weight: "bold", maxScale: 1.5 },
  title: { fontSize: 18, lineHeight: 23, weight: "semibold", maxScale: 1.6 },
  rowTitle: { fontSize: 17, lineHeight: 22, weight: "semibold", maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 21, weight: "regular", maxScale: 2 },
  button: { fontSize: 15, lineHeight: 20, weight: "semibold", maxScale: 2 },
  secondary: { fontSize: 13, lineHeight: 18, weight: "regular", maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: "regular", maxScale: 2 },
} as const satisfies Record<string, TextMetrics>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
