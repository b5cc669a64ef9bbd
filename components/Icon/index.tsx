import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

export type IconProps = {
  name: IconName;
  /** Default: 20. */
  size?: number;
  /** Default: the primary text colour. */
  color?: string;
};

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 20, color }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme.textPrimary}
    />
  );
}
