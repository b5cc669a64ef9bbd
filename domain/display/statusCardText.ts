import { BRIDGE_DETAIL_MESSAGES } from "../messages/bridgeDetailMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Bridge } from "../schemas/bridge";
import {
  formatClockTime,
  formatClockTimeWithDate,
  type TimeFormat,
} from "../time/timeFormats";
import type { BridgeDisplay } from "./bridgeDisplay";
import { formatMinuteRange } from "./durationText";
import { selectHistoryEstimate } from "./reopeningEstimate";

/** What Bridge detail says in addition to `BridgeText`. */
export type StatusCardText = {
  /** Takes the place of the headline when `BridgeText` has none. */
  summary: string | null;
  /** The headline's minutes as a clock time. */
  clockTime: string | null;
  notes: string[];
};

type TextInput = {
  bridge: Bridge;
  isRailOnly: boolean;
  nowMs: number;
  timeFormat: TimeFormat;
};

type DisplayOf<Status> = Extract<BridgeDisplay, { status: Status }>;

function listUsualDuration(
  { bridge, timeFormat }: TextInput,
  formatNote: (range: string) => string,
): string[] {
  if (bridge.usualMinutes === null) return [];
  return [
    formatNote(formatMinuteRange(bridge.usualMinutes, timeFormat.locale)),
  ];
}

/** The history formula's result, for a headline that has another source. */
function formatHistoryResult({ bridge, nowMs, timeFormat }: TextInput): string {
  const messages = BRIDGE_DETAIL_MESSAGES[timeFormat.locale];
  if (selectHistoryEstimate(bridge, nowMs).kind === "overdue") {
    return messages.historyOverdue;
  }
  if (bridge.predictedReopenAt === null) return messages.historyMissing;
  const reopenAtMs = Date.parse(bridge.predictedReopenAt);
  return messages.historyExpected(formatClockTime(reopenAtMs, timeFormat));
}

function listClosedNotes(
  { estimate, sinceMs }: DisplayOf<"closed">,
  input: TextInput,
): string[] {
  const { nowMs, timeFormat } = input;
  const messages = BRIDGE_DETAIL_MESSAGES[timeFormat.locale];
  const { usuallyBy, usualDuration } = STATUS_MESSAGES[timeFormat.locale];
  switch (estimate.kind) {
    case "maintenance": {
      if (estimate.endsAtMs === null) return [messages.maintenanceNote];
      const end = formatClockTimeWithDate(estimate.endsAtMs, nowMs, timeFormat);
      return [messages.announcedEnd(end)];
    }
    case "no_estimate":
      return sinceMs === null
        ? [messages.startUnobserved, ...listUsualDuration(input, usualDuration)]
        : [messages.tooFewClosures];
    case "overdue":
      return [messages.overdueNote, messages.estimateSource.history];
    case "expected":
    case "any_minute": {
      const source = messages.estimateSource[estimate.source];
      if (estimate.source !== "history") {
        return [source, formatHistoryResult(input)];
      }
      return estimate.kind === "any_minute" && estimate.usuallyByMs !== null
        ? [usuallyBy(formatClockTime(estimate.usuallyByMs, timeFormat)), source]
        : [source];
    }
  }
}

function buildClosedText(
  display: DisplayOf<"closed">,
  input: TextInput,
): StatusCardText {
  const { estimate } = display;
  return {
    summary: null,
    clockTime:
      "reopenAtMs" in estimate
        ? formatClockTime(estimate.reopenAtMs, input.timeFormat)
        : null,
    notes: listClosedNotes(display, input),
  };
}

function buildClosingSoonText(
  { closingAtMs }: DisplayOf<"closing_soon">,
  input: TextInput,
): StatusCardText {
  const { locale } = input.timeFormat;
  const messages = BRIDGE_DETAIL_MESSAGES[locale];
  const notes = listUsualDuration(input, STATUS_MESSAGES[locale].usualDuration);
  if (closingAtMs === null) {
    return {
      summary: messages.liftExpected,
      clockTime: null,
      notes: [messages.noClosingTime, ...notes],
    };
  }
  const clockTime = formatClockTime(closingAtMs, input.timeFormat);
  return { summary: null, clockTime, notes };
}

export function getStatusCardText(
  display: BridgeDisplay,
  input: TextInput,
): StatusCardText {
  const messages = BRIDGE_DETAIL_MESSAGES[input.timeFormat.locale];
  switch (display.status) {
    case "closed":
      return buildClosedText(display, input);
    case "closing_soon":
      return buildClosingSoonText(display, input);
    case "open":
      return {
        summary: input.isRailOnly
          ? messages.openToTrains
          : messages.openToTraffic,
        clockTime: null,
        notes: listUsualDuration(input, messages.usualLift),
      };
    case "unknown":
      return {
        summary:
          display.staleStatus === null
            ? messages.noStatusReported
            : messages.noRecentUpdate,
        clockTime: null,
        notes: [messages.followSignals],
      };
  }
}
