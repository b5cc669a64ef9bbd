import type { TimeRange } from "@bascule/domain/schemas/install";
import { splitRangeAtMidnight } from "@bascule/domain/subscriptions/scheduleEditing";
import { formatMinuteOfDay } from "@bascule/domain/subscriptions/scheduleText";
import { MINUTES_PER_DAY } from "@bascule/domain/time/durations";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type ScheduleBarProps = { timeRanges: TimeRange[] };

/** Evenly spaced, so that equal columns centre each label on its time. */
const LABEL_MINUTES = [0.25, 0.5, 0.75].map(
  (fraction) => fraction * MINUTES_PER_DAY,
);

function getDayPercentage(minuteCount: number): DimensionValue {
  return `${(100 * minuteCount) / MINUTES_PER_DAY}%`;
}

/** Decorative: one day from midnight to midnight, with `timeRanges` filled. */
export function ScheduleBar({ timeRanges }: ScheduleBarProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor: theme.border }]}>
        {timeRanges
          .flatMap(splitRangeAtMidnight)
          .map(({ startMinute, endMinute }, index) => (
            <View
              key={index}
              style={[
                styles.range,
                {
                  backgroundColor: theme.accent,
                  left: getDayPercentage(startMinute),
                  width: getDayPercentage(endMinute - startMinute),
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.labels}>
        {LABEL_MINUTES.map((minuteOfDay) => (
          <AppText
            key={minuteOfDay}
            variant="caption"
            tone="secondary"
            maxScale={1.1}
            style={styles.label}
          >
            {formatMinuteOfDay(minuteOfDay, timeFormat)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  track: { height: 10, overflow: "hidden", borderRadius: RADII.pill },
  range: { position: "absolute", height: "100%", borderRadius: RADII.pill },
  labels: { flexDirection: "row", justifyContent: "center" },
  label: { width: "25%", textAlign: "center" },
});
