import { Text, type TextProps } from "react-native";

import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/constants/theme";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

export type AppTextProps = TextProps & {
  /** Default: "body". */
  variant?: TextVariant;
  /** Default: the weight of `variant`. */
  weight?: FontWeight;
  /** Default: "primary". */
  tone?: "primary" | "secondary" | "accent";
  /** Replaces the colour of `tone`, for status colours. */
  color?: string;
  /** Equal-width digits, for times and countdowns. Default: false. */
  isTabular?: boolean;
  /** Lowers the variant's limit on the system's text size. */
  maxScale?: number;
};

const TONE_COLOR_KEYS = {
  primary: "textPrimary",
  secondary: "textSecondary",
  accent: "accent",
} as const;

/** Scales by `useFontScale`, the same value that decides when layouts stack. */
export function AppText({
  variant = "body",
  weight,
  tone = "primary",
  color,
  isTabular = false,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(useFontScale(), maxScale ?? metrics.maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color: color ?? theme[TONE_COLOR_KEYS[tone]],
          fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
          fontSize: metrics.fontSize * scale,
          lineHeight: metrics.lineHeight * scale,
        },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...textProps}
    />
  );
}
