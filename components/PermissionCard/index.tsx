import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { BORDER_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

export type PermissionCardProps = {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
};

export function PermissionCard({
  icon,
  title,
  message,
  action,
}: PermissionCardProps) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.surface, borderColor: theme.border },
      ]}
    >
      <View style={styles.explanation}>
        {!isLargeText && <IconBadge icon={icon} size={40} />}
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="secondary" tone="secondary">
            {message}
          </AppText>
        </View>
      </View>
      <ActionButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
  explanation: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
