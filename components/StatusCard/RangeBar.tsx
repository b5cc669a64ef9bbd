import type { ClosureTimeline } from "@bascule/domain/display/closureTimeline";
import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import { formatClockTime } from "@bascule/domain/time/timeFormats";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { applyOpacity } from "@/utils/applyOpacity";

const BAR_HEIGHT = 8;
const RANGE_HEIGHT = 16;
const MARKER_HEIGHT = 22;

function getSegmentStyle(start: number, end: number): ViewStyle {
  return { left: `${start * 100}%`, width: `${(end - start) * 100}%` };
}

/** The elapsed time, the usual range and the estimate, on one time axis. */
export function RangeBar({ timeline }: { timeline: ClosureTimeline }) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const { closedAt } = useMessages(BRIDGE_DETAIL_MESSAGES);
  const { usualRange } = useMessages(STATUS_MESSAGES);
  const isLargeText = useIsLargeText();
  const { fill } = theme.status.closed;
  const start = formatClockTime(timeline.startedAtMs, timeFormat);
  const low = formatClockTime(timeline.lowAtMs, timeFormat);
  const high = formatClockTime(timeline.highAtMs, timeFormat);
  const rangeText = usualRange(low === high ? low : `${low}–${high}`);
  return (
    <View accessible aria-label={`${closedAt(start)}. ${rangeText}`}>
      <View style={styles.axis}>
        <View
          style={[
            styles.bar,
            getSegmentStyle(0, 1),
            { backgroundColor: applyOpacity(fill, 0.15) },
          ]}
        />
        <View
          style={[
            styles.range,
            getSegmentStyle(timeline.lowFraction, timeline.highFraction),
            { backgroundColor: applyOpacity(fill, 0.26) },
          ]}
        />
        <View
          style={[
            styles.bar,
            getSegmentStyle(0, timeline.nowFraction),
            { backgroundColor: fill },
          ]}
        />
        {timeline.estimateFraction !== null && (
          <View
            style={[
              styles.marker,
              {
                left: `${timeline.estimateFraction * 100}%`,
                backgroundColor: theme.textPrimary,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        <AppText variant="secondary" tone="secondary" isTabular>
          {isLargeText ? closedAt(start) : start}
        </AppText>
        <AppText variant="secondary" weight="medium" isTabular>
          {rangeText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: MARKER_HEIGHT, justifyContent: "center" },
  bar: {
    position: "absolute",
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.pill,
  },
  range: {
    position: "absolute",
    height: RANGE_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: 5,
  },
  marker: {
    position: "absolute",
    width: 3,
    height: MARKER_HEIGHT,
    marginLeft: -1.5,
    borderRadius: RADII.pill,
  },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
});
