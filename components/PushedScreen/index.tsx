import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { ScreenBody } from "@/components/ScreenBody";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type PushedScreenProps = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** One `RoundButton` at the end of the header. */
  action?: ReactNode;
  /** Rendered inside a `ScreenBody`. */
  children: ReactNode;
};

const HEADER_MAX_TEXT_SCALE = 1.4;

export function PushedScreen({
  title,
  subtitle,
  onBack,
  action,
  children,
}: PushedScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const messages = useMessages(COMMON_MESSAGES);
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: theme.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>
        <RoundButton
          variant="plain"
          icon="chevron-back"
          label={messages.back}
          onPress={onBack}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            maxScale={HEADER_MAX_TEXT_SCALE}
            style={styles.centered}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              tone="secondary"
              maxScale={HEADER_MAX_TEXT_SCALE}
              style={styles.centered}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <ScreenBody
        contentContainerStyle={{
          paddingTop: SPACING.xs,
          paddingBottom: insets.bottom + SPACING.xxl,
        }}
      >
        {children}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  centered: { textAlign: "center" },
  action: { minWidth: MIN_TOUCH_SIZE },
});
