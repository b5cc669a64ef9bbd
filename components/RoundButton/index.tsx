import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type RoundButtonProps = Omit<PressableProps, "style" | "children"> & {
  icon: IconName;
  /** The accessible name; the button shows only `icon`. */
  label: string;
  /** Default: "outlined". */
  variant?: "outlined" | "filled" | "plain";
  /** The icon colour. Default: the primary text colour. */
  color?: string;
  /** Shows a spinner and ignores presses. Default: false. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function RoundButton({
  icon,
  label,
  variant = "outlined",
  color,
  isLoading = false,
  style,
  ...pressableProps
}: RoundButtonProps) {
  const theme = useTheme();
  const variantStyle = {
    outlined: {
      backgroundColor: theme.background,
      borderColor: theme.border,
      borderWidth: BORDER_WIDTH,
    },
    filled: { backgroundColor: theme.surface },
    plain: null,
  }[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={({ pressed }) => [
        styles.button,
        variantStyle,
        pressed && { opacity: PRESSED_OPACITY },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={theme.textSecondary} />
      ) : (
        <Icon name={icon} size={variant === "plain" ? 24 : 20} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
