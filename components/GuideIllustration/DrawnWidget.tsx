import { GUIDE_MESSAGES } from "@bascule/domain/messages/guideMessages";
import { formatMinuteOfDay } from "@bascule/domain/subscriptions/scheduleText";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import { DrawnStatus } from "./DrawnStatus";
import { DOUBLE_CELL_SIZE } from "./PhoneFrame";

const REOPENING_MINUTE_OF_DAY = 8 * 60 + 21;

/** The small widget of a closed bridge. */
export function DrawnWidget() {
  const theme = useTheme();
  const { reopensAround } = useMessages(GUIDE_MESSAGES);
  const timeFormat = useTimeFormat();
  return (
    <View
      style={[styles.widget, { backgroundColor: theme.status.closed.tint }]}
    >
      <DrawnStatus bridgeId="carlton-st" status="closed" />
      <View>
        <AppText tone="secondary" style={styles.caption}>
          {reopensAround}
        </AppText>
        <AppText variant="title" weight="bold">
          {formatMinuteOfDay(REOPENING_MINUTE_OF_DAY, timeFormat)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: DOUBLE_CELL_SIZE,
    height: DOUBLE_CELL_SIZE,
    justifyContent: "space-between",
    padding: 10,
    borderRadius: 18,
  },
  caption: { fontSize: 10, lineHeight: 13 },
});
