import type { Headline } from "@bascule/domain/display/bridgeText";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";

export type RowHeadlineProps = {
  headline: Headline;
  color: string;
  alignment: "flex-start" | "flex-end";
};

export function RowHeadline({ headline, color, alignment }: RowHeadlineProps) {
  const { kind, caption, value, unit } = headline;
  if (kind === "notice") {
    return (
      <AppText variant="secondary" weight="semibold">
        {value}
      </AppText>
    );
  }
  return (
    <View style={{ alignItems: alignment }}>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
      <AppText
        variant={kind === "minutes" ? "estimate" : "title"}
        weight="bold"
        color={color}
        isTabular
        style={styles.value}
      >
        {value}
        {unit !== null && (
          <AppText variant="secondary" weight="semibold" color={color}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ value: { letterSpacing: -0.3 } });
