import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import type { MaintenanceWindow } from "@bascule/domain/schemas/bridge";
import { selectRemainingWindows } from "@bascule/domain/status/maintenance";
import {
  formatClockTime,
  formatMonthDay,
} from "@bascule/domain/time/timeFormats";

import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";

export type MaintenanceListProps = {
  windows: readonly MaintenanceWindow[];
  nowMs: number;
};

/** The announced maintenance that has not ended. Nothing when there is none. */
export function MaintenanceList({ windows, nowMs }: MaintenanceListProps) {
  const timeFormat = useTimeFormat();
  const messages = useMessages(BRIDGE_DETAIL_MESSAGES);
  const remainingWindows = selectRemainingWindows(windows, nowMs);
  if (remainingWindows.length === 0) return null;

  function formatDateAndTime(instant: string): string {
    const timeMs = Date.parse(instant);
    return `${formatMonthDay(timeMs, timeFormat)}, ${formatClockTime(timeMs, timeFormat)}`;
  }

  return (
    <Section title={messages.plannedMaintenance}>
      {remainingWindows.map(({ startsAt, endsAt }) => (
        <ListRow
          key={`${startsAt}/${endsAt}`}
          leading={<IconBadge icon="construct-outline" />}
          title={messages.from(formatDateAndTime(startsAt))}
          subtitle={messages.until(formatDateAndTime(endsAt))}
        />
      ))}
    </Section>
  );
}
