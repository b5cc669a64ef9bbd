import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import {
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const HEADER_BUTTON_WIDTH = MIN_TOUCH_SIZE + SPACING.md;
const MAX_TEXT_SCALE = 1.3;
const VISIBILITY_TIME_MS = 4000;

type ToastMessageProps = { icon: IconName; message: string | undefined };

function ToastMessage({ icon, message }: ToastMessageProps) {
  const theme = useTheme();
  if (message === undefined) return null;
  // `useToast` announces the message, and the library keeps it mounted.
  return (
    <View
      aria-hidden
      style={[styles.toast, { backgroundColor: theme.textPrimary }]}
    >
      <Icon name={icon} color={theme.background} />
      <AppText
        variant="secondary"
        weight="semibold"
        color={theme.background}
        maxScale={MAX_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (
    <ToastMessage icon="checkmark-circle" message={text1} />
  ),
  error: ({ text1 }) => <ToastMessage icon="alert-circle" message={text1} />,
};

/** Shows toasts over the screen's title, where no control is. Touches pass through them. */
export function ToastOutlet({
  hasHeaderButtons,
}: {
  hasHeaderButtons: boolean;
}) {
  const insets = useSafeAreaInsets();
  const margin = hasHeaderButtons ? HEADER_BUTTON_WIDTH : SCREEN_PADDING;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.outlet,
        { left: margin, right: margin },
      ]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="top"
        topOffset={insets.top + SPACING.xs}
        visibilityTime={VISIBILITY_TIME_MS}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { pointerEvents: "none" },
  toast: {
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  message: { flexShrink: 1 },
});
