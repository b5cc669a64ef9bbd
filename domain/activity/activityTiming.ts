import { z } from "zod";

import type { BridgeDisplay } from "../display/bridgeDisplay";
import {
  formatClosureDuration,
  formatMinuteRange,
  getMinutesUntil,
} from "../display/durationText";
import { ACTIVITY_MESSAGES } from "../messages/activityMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Bridge } from "../schemas/bridge";
import type { ClosureRecord } from "../schemas/closure";
import type { Locale } from "../schemas/common";
import { DAY_MS, SECOND_MS } from "../time/durations";
import { parseOptionalInstant } from "../time/instants";
import { formatSeawayDate } from "../time/timeFormats";

/** Marks a clock time in a footnote, which the device formats. */
export const TIME_PLACEHOLDER = "{time}";

/** The answer to "when?" on an activity. Times are epoch milliseconds. */
export const activityTimingSchema = z.object({
  caption: z.string().nullable(),
  headline: z.discriminatedUnion("kind", [
    z.object({
      kind: z.enum(["countdown", "elapsed", "clock"]),
      timeMs: z.number(),
    }),
    z.object({
      kind: z.enum(["value", "imminent", "notice"]),
      text: z.string(),
    }),
  ]),
  /** The text of the compact Dynamic Island. Null shows the countdown. */
  compactText: z.string().nullable(),
  progress: z.discriminatedUnion("kind", [
    z.object({
      kind: z.literal("timer"),
      startMs: z.number(),
      endMs: z.number(),
    }),
    z.object({ kind: z.enum(["empty", "full"]) }),
  ]),
  /** `template` has one `TIME_PLACEHOLDER` per element of `timesMs`. */
  footnote: z
    .object({ template: z.string(), timesMs: z.array(z.number()) })
    .nullable(),
});
export type ActivityTiming = z.infer<typeof activityTimingSchema>;

type Footnote = ActivityTiming["footnote"];
type DisplayOf<Status> = Extract<BridgeDisplay, { status: Status }>;

export type TimingInput = {
  bridge: Bridge;
  /** The most recent ended closure of `bridge`. */
  lastClosure: ClosureRecord | null;
  locale: Locale;
  nowMs: number;
};

function buildFootnote(template: string, ...timesMs: number[]): Footnote {
  return { template, timesMs };
}

function buildCountdown(
  caption: string,
  startMs: number | null,
  endMs: number,
) {
  return {
    caption,
    headline: { kind: "countdown", timeMs: endMs },
    compactText: null,
    progress:
      startMs === null ? { kind: "empty" } : { kind: "timer", startMs, endMs },
  } satisfies Partial<ActivityTiming>;
}

function buildNotice(text: string, compactText: string): ActivityTiming {
  return {
    caption: null,
    headline: { kind: "notice", text },
    compactText,
    progress: { kind: "empty" },
    footnote: null,
  };
}

/** False when the bridge opened because its announced lift was cancelled. */
export function hasJustReopened({ bridge, lastClosure }: TimingInput): boolean {
  const endedAtMs = parseOptionalInstant(lastClosure?.endedAt ?? null);
  return endedAtMs !== null && endedAtMs >= Date.parse(bridge.statusChangedAt);
}

function buildOpenTiming(
  display: DisplayOf<"open">,
  input: TimingInput,
): ActivityTiming {
  const { lastClosure, locale } = input;
  const messages = ACTIVITY_MESSAGES[locale];
  const timing = {
    headline: { kind: "clock", timeMs: display.sinceMs },
    compactText: STATUS_MESSAGES[locale].status.open,
    progress: { kind: "full" },
  } as const;
  if (!hasJustReopened(input)) {
    return {
      ...timing,
      caption: messages.openSince,
      footnote: buildFootnote(messages.liftCancelled),
    };
  }
  const durationSec = lastClosure?.durationSec ?? null;
  const footnote =
    durationSec === null
      ? null
      : buildFootnote(
          messages.closedFor(
            formatClosureDuration(durationSec * SECOND_MS, locale),
          ),
        );
  return { ...timing, caption: messages.reopened, footnote };
}

function buildClosingTiming(
  { sinceMs, closingAtMs }: DisplayOf<"closing_soon">,
  { bridge, locale }: TimingInput,
): ActivityTiming {
  const messages = ACTIVITY_MESSAGES[locale];
  const footnote =
    bridge.usualMinutes &&
    buildFootnote(
      messages.usualDuration(formatMinuteRange(bridge.usualMinutes, locale)),
    );
  return closingAtMs === null
    ? { ...buildNotice(messages.noClosingTime, messages.compactSoon), footnote }
    : { ...buildCountdown(messages.closesIn, sinceMs, closingAtMs), footnote };
}

function buildRangeFootnote(bridge: Bridge): Footnote {
  const lowMs = parseOptionalInstant(bridge.predictionLow);
  const highMs = parseOptionalInstant(bridge.predictionHigh);
  if (lowMs === null || highMs === null || lowMs === highMs) return null;
  return buildFootnote(
    `${TIME_PLACEHOLDER}–${TIME_PLACEHOLDER}`,
    lowMs,
    highMs,
  );
}

function buildMaintenanceTiming(
  endsAtMs: number | null,
  { locale, nowMs }: TimingInput,
): ActivityTiming {
  const messages = STATUS_MESSAGES[locale];
  const notice = buildNotice(messages.noEndDate, messages.status.closed);
  if (endsAtMs === null) return notice;
  const endDate = formatSeawayDate(endsAtMs, locale);
  const endsToday =
    endsAtMs - nowMs < DAY_MS && endDate === formatSeawayDate(nowMs, locale);
  return {
    ...notice,
    caption: messages.maintenanceUntil,
    headline: endsToday
      ? { kind: "clock", timeMs: endsAtMs }
      : { kind: "value", text: endDate },
  };
}

function buildNoEstimateTiming(
  sinceMs: number | null,
  locale: Locale,
): ActivityTiming {
  const { noEstimate, status } = STATUS_MESSAGES[locale];
  const notice = buildNotice(noEstimate, status.closed);
  if (sinceMs === null) return notice;
  return {
    ...notice,
    caption: ACTIVITY_MESSAGES[locale].closedSoFar,
    headline: { kind: "elapsed", timeMs: sinceMs },
    footnote: buildFootnote(noEstimate),
  };
}

function buildClosedTiming(
  { estimate, sinceMs }: DisplayOf<"closed">,
  input: TimingInput,
): ActivityTiming {
  const { bridge, locale, nowMs } = input;
  const messages = { ...STATUS_MESSAGES[locale], ...ACTIVITY_MESSAGES[locale] };
  const closedSince =
    sinceMs === null
      ? null
      : buildFootnote(messages.closedSince(TIME_PLACEHOLDER), sinceMs);
  switch (estimate.kind) {
    case "expected":
      return {
        ...buildCountdown(messages.reopensIn, sinceMs, estimate.reopenAtMs),
        footnote: {
          history: buildRangeFootnote(bridge),
          vessel: buildFootnote(messages.trackedFromVessel),
          lowering: closedSince,
        }[estimate.source],
      };
    case "any_minute":
      return {
        caption: messages.reopens,
        headline: { kind: "imminent", text: messages.anyMinute },
        compactText: messages.compactAnyMinute,
        progress: { kind: "full" },
        footnote:
          estimate.usuallyByMs === null
            ? closedSince
            : buildFootnote(
                messages.usuallyBy(TIME_PLACEHOLDER),
                estimate.usuallyByMs,
              ),
      };
    case "overdue": {
      const text = `~${getMinutesUntil(estimate.reopenAtMs, nowMs)} ${messages.minuteUnit}`;
      return {
        caption: messages.reopensIn,
        headline: { kind: "value", text },
        compactText: text,
        progress: { kind: "full" },
        footnote: closedSince,
      };
    }
    case "maintenance":
      return buildMaintenanceTiming(estimate.endsAtMs, input);
    case "no_estimate":
      return buildNoEstimateTiming(sinceMs, locale);
  }
}

function buildUnknownTiming(
  { staleStatus, updatedAtMs }: DisplayOf<"unknown">,
  locale: Locale,
): ActivityTiming {
  const messages = ACTIVITY_MESSAGES[locale];
  const notice = buildNotice(messages.notReported, messages.compactUnknown);
  if (staleStatus === null) return notice;
  return {
    ...notice,
    caption: messages.lastUpdate,
    headline: { kind: "clock", timeMs: updatedAtMs },
    footnote: buildFootnote(messages.tapToRefresh),
  };
}

export function buildActivityTiming(
  display: BridgeDisplay,
  input: TimingInput,
): ActivityTiming {
  switch (display.status) {
    case "open":
      return buildOpenTiming(display, input);
    case "closing_soon":
      return buildClosingTiming(display, input);
    case "closed":
      return buildClosedTiming(display, input);
    case "unknown":
      return buildUnknownTiming(display, input.locale);
  }
}
