import type { BridgeText } from "@bascule/domain/display/bridgeText";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useIsLargeText } from "@/hooks/useFontScale";
import { joinPhrases, PHRASE_SEPARATOR } from "@/utils/joinPhrases";

export type StatusLineProps = { text: BridgeText; color: string };

/** "Closed · 6 min so far". An age that does not fit moves down whole. */
export function StatusLine({ text, color }: StatusLineProps) {
  const { statusLabel, qualifier, ageText } = text;
  const isStacked = useIsLargeText() || qualifier !== null;
  return (
    <View style={!isStacked && styles.inline}>
      <AppText variant="secondary" weight="semibold" color={color}>
        {joinPhrases([statusLabel, qualifier])}
      </AppText>
      {ageText !== null && !isStacked && (
        <AppText variant="secondary" tone="secondary">
          {PHRASE_SEPARATOR}
        </AppText>
      )}
      {ageText !== null && (
        <AppText variant="secondary" tone="secondary">
          {ageText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap" },
});
