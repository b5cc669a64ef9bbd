import type { Palette } from "@bascule/domain/display/palette";
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import {
  BORDER_WIDTH,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

type Variant = "primary" | "outlined" | "selected" | "destructive";

export type ActionButtonProps = Omit<
  PressableProps,
  "style" | "children" | "disabled"
> & {
  label: string;
  icon?: IconName;
  /** "selected" is a toggle that is on. Default: "primary". */
  variant?: Variant;
  /** Shows a spinner and ignores presses. Default: false. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_SIZE = 18;
const LARGE_TEXT_ICON_SIZE = 26;

function getVariantColors(theme: Palette, variant: Variant) {
  const { fill, onFill } = theme.status.closed;
  return {
    primary: { fill: theme.accent, border: theme.accent, text: theme.onAccent },
    outlined: {
      fill: theme.background,
      border: theme.border,
      text: theme.textPrimary,
    },
    selected: {
      fill: theme.accentTint,
      border: theme.accent,
      text: theme.accent,
    },
    destructive: { fill, border: fill, text: onFill },
  }[variant];
}

export function ActionButton({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  style,
  ...pressableProps
}: ActionButtonProps) {
  const { fill, border, text } = getVariantColors(useTheme(), variant);
  const iconSize = useIsLargeText() ? LARGE_TEXT_ICON_SIZE : ICON_SIZE;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: border },
        pressed && { opacity: PRESSED_OPACITY },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator
          color={text}
          style={{ width: iconSize, height: iconSize }}
        />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={text} />
      )}
      <AppText variant="button" color={text} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
