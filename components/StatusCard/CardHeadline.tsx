import type { Headline } from "@bascule/domain/display/bridgeText";
import { capitalizeText } from "@bascule/domain/display/capitalizeText";
import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING, type TextVariant } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages } from "@/hooks/useMessages";

export type CardHeadlineProps = {
  headline: Headline;
  clockTime: string | null;
};

const VALUE_VARIANTS: Record<Headline["kind"], TextVariant> = {
  minutes: "headline",
  time: "headlinePhrase",
  imminent: "headlinePhrase",
  notice: "estimate",
};

export function CardHeadline({ headline, clockTime }: CardHeadlineProps) {
  const { around } = useMessages(BRIDGE_DETAIL_MESSAGES);
  const isLargeText = useIsLargeText();
  const { kind, caption, value, unit, spokenText } = headline;
  return (
    <View
      accessible
      aria-label={
        clockTime === null
          ? spokenText
          : `${spokenText}, ${around} ${clockTime}`
      }
      style={isLargeText ? styles.stacked : styles.columns}
    >
      <View style={styles.value}>
        {caption !== null && (
          <AppText tone="secondary">{capitalizeText(caption)}</AppText>
        )}
        <AppText variant={VALUE_VARIANTS[kind]} isTabular>
          {value}
          {unit !== null && <AppText variant="estimate">{` ${unit}`}</AppText>}
        </AppText>
      </View>
      {clockTime !== null && (
        <View style={!isLargeText && styles.clockTime}>
          <AppText variant="secondary" tone="secondary">
            {around}
          </AppText>
          <AppText variant="estimate" isTabular>
            {clockTime}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  stacked: { gap: SPACING.xs },
  value: { flexShrink: 1 },
  // The padding puts both times on one baseline.
  clockTime: { alignItems: "flex-end", paddingBottom: SPACING.xs },
});
