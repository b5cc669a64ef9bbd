import type { ComponentPropsWithRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_PADDING, SPACING } from "@/constants/theme";

/** The scrolling content of a screen, with its padding and section spacing. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
