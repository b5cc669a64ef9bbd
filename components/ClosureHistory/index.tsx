import { formatRelativeDay } from "@bascule/domain/display/dayText";
import { formatClosureDuration } from "@bascule/domain/display/durationText";
import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import { STATUS_MESSAGES } from "@bascule/domain/messages/statusMessages";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import { SECOND_MS } from "@bascule/domain/time/durations";
import { formatClockTime } from "@bascule/domain/time/timeFormats";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { RADII, SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type ClosureHistoryProps = {
  /** Newest first. */
  closures: readonly ClosureRecord[];
  nowMs: number;
};

type ClosureRowProps = {
  closure: ClosureRecord;
  maxDurationSec: number;
  nowMs: number;
};

function ClosureRow({ closure, maxDurationSec, nowMs }: ClosureRowProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const { notTimed } = useMessages(BRIDGE_DETAIL_MESSAGES);
  const { maintenance } = useMessages(STATUS_MESSAGES);
  const isLargeText = useIsLargeText();
  const { durationSec, reason } = closure;
  const startMs = Date.parse(closure.startedAt);
  const start = `${formatRelativeDay(startMs, nowMs, timeFormat)}, ${formatClockTime(startMs, timeFormat)}`;
  const duration =
    durationSec === null
      ? notTimed
      : formatClosureDuration(durationSec * SECOND_MS, timeFormat.locale);
  const hasBar = reason === "vessel" && durationSec !== null && !isLargeText;
  return (
    <View accessible style={[styles.row, isLargeText && styles.wrapped]}>
      <AppText
        variant="secondary"
        tone="secondary"
        isTabular
        style={styles.start}
      >
        {start}
      </AppText>
      {hasBar && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: `${(durationSec / maxDurationSec) * 100}%`,
                backgroundColor: theme.accent,
              },
            ]}
          />
        </View>
      )}
      <AppText
        variant="secondary"
        weight={durationSec === null ? "regular" : "semibold"}
        tone={durationSec === null ? "secondary" : "primary"}
        isTabular
        style={styles.duration}
      >
        {reason === "maintenance" ? `${duration} (${maintenance})` : duration}
      </AppText>
    </View>
  );
}

export function ClosureHistory({ closures, nowMs }: ClosureHistoryProps) {
  const messages = useMessages(BRIDGE_DETAIL_MESSAGES);
  // Maintenance lasts for hours or days, and would flatten every other bar.
  const liftDurationsSec = closures
    .filter(({ reason }) => reason === "vessel")
    .map(({ durationSec }) => durationSec ?? 0);
  const maxDurationSec = Math.max(1, ...liftDurationsSec);
  return (
    <Section title={messages.lastClosures}>
      {closures.length === 0 ? (
        <EmptyState
          variant="inline"
          icon="time-outline"
          title={messages.noClosuresTitle}
          message={messages.noClosuresMessage}
        />
      ) : (
        <View style={styles.rows}>
          {closures.map((closure) => (
            <ClosureRow
              key={closure.id}
              closure={closure}
              maxDurationSec={maxDurationSec}
              nowMs={nowMs}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md, padding: 14 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  wrapped: { flexWrap: "wrap" },
  start: { minWidth: 132 },
  track: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.pill },
  duration: { flexShrink: 1, minWidth: 52, textAlign: "right" },
});
