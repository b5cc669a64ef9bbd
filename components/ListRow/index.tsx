import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type PressableProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type ListRowProps = Omit<PressableProps, "style" | "children"> & {
  title: string;
  /** Default: the primary text colour. */
  titleColor?: string;
  /** A string, or nested `AppText` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A decoration at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  /** A switch or button, which a screen reader reaches on its own. */
  control?: ReactNode;
  /** Default: true for a row with `onPress` and no `trailing` or `control`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !control,
  ...pressableProps
}: ListRowProps) {
  const theme = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="button" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={16} color={theme.textSecondary} />
      )}
    </>
  );
  return (
    <View style={[styles.row, { backgroundColor: theme.background }]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [
            styles.content,
            pressed && { backgroundColor: theme.surface },
          ]}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content} {...pressableProps}>
          {content}
        </View>
      )}
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  control: { paddingEnd: 14 },
});
