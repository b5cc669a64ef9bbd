import { getBridgeDisplay } from "@bascule/domain/display/bridgeDisplay";
import {
  formatSpokenStatus,
  getBridgeText,
} from "@bascule/domain/display/bridgeText";
import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { StatusSymbol } from "@/components/StatusSymbol";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useBridge, useNowMs } from "@/context/FeedContext";
import { useBridgeName } from "@/hooks/useBridgeName";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { PHRASE_SEPARATOR } from "@/utils/joinPhrases";

type LiveViewRowProps = {
  bridgeId: string;
  onPress?: () => void;
  onEnd: () => void;
};

export function LiveViewRow({ bridgeId, onPress, onEnd }: LiveViewRowProps) {
  const theme = useTheme();
  const messages = useMessages(LIVE_VIEW_MESSAGES);
  const timeFormat = useTimeFormat();
  const isLargeText = useIsLargeText();
  const nowMs = useNowMs();
  const bridgeName = useBridgeName(bridgeId);
  const bridge = useBridge(bridgeId);
  const display = bridge && getBridgeDisplay(bridge, nowMs);
  const text = display && getBridgeText(display, nowMs, timeFormat);
  const status = display?.status ?? "unknown";
  const headline = text?.headline;
  // "Closing soon" already says what the caption "closing in" would.
  const caption = status === "closing_soon" ? null : headline?.caption;
  const detail = headline
    ? [caption, [headline.value, headline.unit].join("\u00A0")].join(" ").trim()
    : text?.ageText;

  const endButton = (
    <ActionButton
      variant="outlined"
      label={messages.end}
      aria-label={messages.endFor(bridgeName)}
      onPress={onEnd}
      style={isLargeText ? styles.stackedButton : styles.inlineButton}
    />
  );
  return (
    <View>
      <ListRow
        aria-label={text && formatSpokenStatus(bridgeName, text)}
        leading={<StatusSymbol status={status} size={28} />}
        title={bridgeName}
        subtitle={
          <>
            <AppText
              variant="secondary"
              weight="semibold"
              color={theme.status[status].text}
            >
              {STATUS_MESSAGES[timeFormat.locale].status[status]}
            </AppText>
            {detail && PHRASE_SEPARATOR + detail}
          </>
        }
        control={!isLargeText && endButton}
        onPress={onPress}
      />
      {isLargeText && endButton}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  stackedButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
