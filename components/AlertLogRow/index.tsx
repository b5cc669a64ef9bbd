import { getAlertText } from "@bascule/domain/alerts/alertText";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { formatClockTime } from "@bascule/domain/time/timeFormats";
import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { StatusSymbol } from "@/components/StatusSymbol";
import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type AlertLogRowProps = {
  alert: BridgeAlert;
  onOpenBridge: (bridgeId: string) => void;
};

function getAlertStatus({ kind, isClosingAgain }: BridgeAlert): BridgeStatus {
  if (kind !== "reopened") return kind;
  return isClosingAgain ? "closing_soon" : "open";
}

/** Memoised, because a history of hundreds of rows renders again each minute. */
export const AlertLogRow = memo(function AlertLogRow({
  alert,
  onOpenBridge,
}: AlertLogRowProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const isLargeText = useIsLargeText();
  // Without the vessel, a row keeps to two lines.
  const { title, body } = getAlertText(
    { ...alert, vesselName: null },
    timeFormat,
  );
  const time = formatClockTime(Date.parse(alert.occurredAt), timeFormat);
  return (
    <Pressable
      role="button"
      onPress={() => onOpenBridge(alert.bridgeId)}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: theme.surface },
      ]}
    >
      <StatusSymbol status={getAlertStatus(alert)} size={28} />
      <View style={styles.text}>
        <View style={!isLargeText && styles.titleLine}>
          <AppText variant="button" style={!isLargeText && styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="secondary" isTabular>
            {time}
          </AppText>
        </View>
        <AppText variant="secondary" tone="secondary">
          {body}
        </AppText>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  title: { flex: 1 },
});
