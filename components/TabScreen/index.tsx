import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type TabScreenProps = {
  title: string;
  /** Follows the title on its line. */
  titleAccessory?: ReactNode;
  /** At the end of the title line. */
  action?: ReactNode;
  /** Fills the rest of the screen. Use `ScreenBody` to scroll. */
  children: ReactNode;
};

export function TabScreen({
  title,
  titleAccessory,
  action,
  children,
}: TabScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: theme.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="tabTitle" style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  titleLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
  },
  title: { letterSpacing: -0.6 },
});
