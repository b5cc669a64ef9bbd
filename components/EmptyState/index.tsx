import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { SPACING } from "@/constants/theme";

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** "inline" fits inside a `Section`. Default: "screen". */
  variant?: "screen" | "inline";
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  variant = "screen",
}: EmptyStateProps) {
  const isInline = variant === "inline";
  return (
    <View style={[styles.container, !isInline && styles.screen]}>
      <IconBadge icon={icon} size={isInline ? 44 : 80} />
      <View style={styles.text}>
        <AppText
          variant={isInline ? "button" : "title"}
          style={styles.centered}
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant={isInline ? "secondary" : "body"}
            tone="secondary"
            style={styles.centered}
          >
            {message}
          </AppText>
        )}
      </View>
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  screen: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.sm },
  text: { width: "100%", maxWidth: 300, gap: 6 },
  centered: { textAlign: "center" },
  action: { minWidth: 180, paddingHorizontal: SPACING.xl },
});
