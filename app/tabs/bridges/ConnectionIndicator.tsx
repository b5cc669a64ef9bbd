import { selectFeedBanner } from "@bascule/domain/display/feedBanner";
import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII } from "@/constants/theme";
import type { FeedState } from "@/context/feed/feedStore";
import { useFeed } from "@/context/FeedContext";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

function selectIndicator({ connection, bridgesById, nowMs }: FeedState) {
  if (connection === "offline" || connection === "suspended") return null;
  if (connection !== "live") return "connecting";
  // An open socket is not "Live" while the server itself has only old data.
  const banner = selectFeedBanner(Object.values(bridgesById), false, nowMs);
  return banner?.kind === "stale" ? null : "live";
}

export function ConnectionIndicator() {
  const theme = useTheme();
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  const indicator = useFeed(selectIndicator);
  if (indicator === null) return null;
  const color = indicator === "live" ? theme.accent : theme.textSecondary;
  return (
    <View style={styles.indicator}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="caption" weight="semibold" color={color} maxScale={1.3}>
        {messages[indicator]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", alignItems: "center", gap: 5 },
  dot: { width: 7, height: 7, borderRadius: RADII.pill },
});
