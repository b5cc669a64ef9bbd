import { getBridgeDisplay } from "@bascule/domain/display/bridgeDisplay";
import {
  formatSpokenStatus,
  getBridgeText,
} from "@bascule/domain/display/bridgeText";
import { getClosureProgress } from "@bascule/domain/display/closureProgress";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { StatusSymbol } from "@/components/StatusSymbol";
import { PRESSED_OPACITY, SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { joinPhrases } from "@/utils/joinPhrases";

import { RowHeadline } from "./RowHeadline";
import { StatusLine } from "./StatusLine";

export type BridgeRowProps = {
  bridge: Bridge;
  isRailOnly: boolean;
  nowMs: number;
  onPress: () => void;
};

const SYMBOL_SIZE = 32;

export function BridgeRow({
  bridge,
  isRailOnly,
  nowMs,
  onPress,
}: BridgeRowProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const messages = useMessages(STATUS_MESSAGES);
  const isLargeText = useIsLargeText();

  const display = getBridgeDisplay(bridge, nowMs);
  const text = getBridgeText(display, nowMs, timeFormat);
  const progress = getClosureProgress(display, nowMs);
  const statusColors = theme.status[display.status];
  const name = bridge.names[timeFormat.locale];
  const railLabel = isRailOnly ? messages.railOnly : null;
  const note = joinPhrases([railLabel, text.nextShipText]);
  const needsAttention =
    display.status === "closed" || display.status === "closing_soon";
  const isHeadlineBelow = isLargeText || text.headline?.kind === "notice";
  const headline = text.headline && (
    <RowHeadline
      headline={text.headline}
      color={statusColors.text}
      alignment={isHeadlineBelow ? "flex-start" : "flex-end"}
    />
  );

  return (
    <Pressable
      role="button"
      aria-label={formatSpokenStatus(
        railLabel === null ? name : `${name}, ${railLabel}`,
        text,
      )}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        needsAttention && { backgroundColor: statusColors.tint },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <View style={styles.columns}>
        <StatusSymbol status={display.status} size={SYMBOL_SIZE} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          <StatusLine text={text} color={statusColors.text} />
          {note !== "" && (
            <AppText variant="secondary" tone="secondary">
              {note}
            </AppText>
          )}
          {isHeadlineBelow && headline && (
            <View style={styles.headlineBelow}>{headline}</View>
          )}
        </View>
        {headline && !isHeadlineBelow ? (
          headline
        ) : (
          <Icon name="chevron-forward" size={16} color={theme.textSecondary} />
        )}
      </View>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} color={statusColors.fill} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: 14, paddingVertical: SPACING.md },
  columns: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 1 },
  headlineBelow: { marginTop: SPACING.xxs },
  progress: { marginStart: SYMBOL_SIZE + SPACING.md },
});
