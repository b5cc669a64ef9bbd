import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type BannerProps = {
  message: string;
  /** Default: "alert-circle-outline". */
  icon?: IconName;
  /** Default: "warning". */
  tone?: "warning" | "info";
  action?: { label: string; onPress: () => void };
};

export function Banner({
  message,
  icon = "alert-circle-outline",
  tone = "warning",
  action,
}: BannerProps) {
  const theme = useTheme();
  const { text, tint } =
    tone === "warning"
      ? theme.status.closing_soon
      : { text: theme.accent, tint: theme.accentTint };
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} size={18} color={text} />
        <AppText
          variant="secondary"
          weight="semibold"
          color={text}
          style={styles.text}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [
            styles.action,
            pressed && { opacity: PRESSED_OPACITY },
          ]}
        >
          <AppText
            variant="secondary"
            weight="bold"
            color={text}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "55%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
  },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
