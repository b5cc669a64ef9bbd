import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { RADII, SCREEN_PADDING, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const TAB_BAR_CLEARANCE = 80;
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

/** Shows toasts above the tab bar. Touches pass through them. */
export function ToastOutlet() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.outlet]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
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
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flexShrink: 1 },
});
