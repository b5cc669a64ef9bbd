import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Locale } from "../schemas/common";
import { MINUTE_MS } from "../time/durations";
import {
  formatClockTime,
  formatClockTimeOrDate,
  formatClockTimeWithDate,
  type TimeFormat,
} from "../time/timeFormats";
import type { BridgeDisplay } from "./bridgeDisplay";
import { formatElapsedTime, getMinutesUntil } from "./durationText";
import type { ReopeningEstimate } from "./reopeningEstimate";

/** The answer to "when?", as in "reopens in / ~7 / min". */
export type Headline = {
  /** `notice` is a phrase that replaces a time, such as "No estimate yet". */
  kind: "minutes" | "time" | "imminent" | "notice";
  caption: string | null;
  value: string;
  unit: string | null;
  /** The whole headline, for a screen reader. */
  spokenText: string;
};

export type BridgeText = {
  statusLabel: string;
  /** "overdue", "lowering" or "maintenance". */
  qualifier: string | null;
  /** The time since the last change, or the last known status when stale. */
  ageText: string | null;
  /** "Next ship ~14:05" on an open bridge. */
  nextShipText: string | null;
  headline: Headline | null;
};

function buildMinutesHeadline(
  caption: string,
  minuteCount: number,
  locale: Locale,
): Headline {
  const { minuteUnit, spokenMinutes } = STATUS_MESSAGES[locale];
  return {
    kind: "minutes",
    caption,
    value: `~${minuteCount}`,
    unit: minuteUnit,
    spokenText: `${caption} ${spokenMinutes(minuteCount)}`,
  };
}

function buildTextHeadline(
  kind: Headline["kind"],
  caption: string | null,
  value: string,
): Headline {
  const spokenText = caption === null ? value : `${caption} ${value}`;
  return { kind, caption, value, unit: null, spokenText };
}

function buildReopeningHeadline(
  estimate: ReopeningEstimate,
  nowMs: number,
  timeFormat: TimeFormat,
): Headline {
  const messages = STATUS_MESSAGES[timeFormat.locale];
  switch (estimate.kind) {
    case "expected":
    case "overdue":
      return buildMinutesHeadline(
        messages.reopensIn,
        getMinutesUntil(estimate.reopenAtMs, nowMs),
        timeFormat.locale,
      );
    case "any_minute":
      return buildTextHeadline(
        "imminent",
        messages.reopens,
        messages.anyMinute,
      );
    case "maintenance":
      return estimate.endsAtMs === null
        ? buildTextHeadline("notice", null, messages.noEndDate)
        : buildTextHeadline(
            "time",
            messages.maintenanceUntil,
            formatClockTimeOrDate(estimate.endsAtMs, nowMs, timeFormat),
          );
    case "no_estimate":
      return buildTextHeadline("notice", null, messages.noEstimate);
  }
}

function buildHeadline(
  display: BridgeDisplay,
  nowMs: number,
  timeFormat: TimeFormat,
): Headline | null {
  if (display.status === "closed") {
    return buildReopeningHeadline(display.estimate, nowMs, timeFormat);
  }
  if (display.status === "closing_soon" && display.closingAtMs !== null) {
    return buildMinutesHeadline(
      STATUS_MESSAGES[timeFormat.locale].closingIn,
      getMinutesUntil(display.closingAtMs, nowMs),
      timeFormat.locale,
    );
  }
  return null;
}

/** The word that follows "Closed ·", when the closure is not an ordinary one. */
export function getStatusQualifier(
  display: BridgeDisplay,
  locale: Locale,
): string | null {
  if (display.status !== "closed") return null;
  const { estimate } = display;
  const messages = STATUS_MESSAGES[locale];
  if (estimate.kind === "overdue") return messages.overdue;
  if (estimate.kind === "maintenance") return messages.maintenance;
  if (estimate.kind === "no_estimate") return null;
  return estimate.source === "lowering" ? messages.lowering : null;
}

function buildAgeText(
  display: BridgeDisplay,
  nowMs: number,
  timeFormat: TimeFormat,
): string | null {
  const messages = STATUS_MESSAGES[timeFormat.locale];
  if (display.status === "unknown") {
    if (display.staleStatus === null) return messages.notReported;
    const time = formatClockTimeWithDate(
      display.updatedAtMs,
      nowMs,
      timeFormat,
    );
    return messages.staleStatus[display.staleStatus](time);
  }
  if (display.sinceMs === null) return null;
  const elapsedMs = nowMs - display.sinceMs;
  if (elapsedMs < MINUTE_MS) return messages.justNow;
  const formatAge = {
    open: messages.openFor,
    closing_soon: messages.changedAgo,
    closed: messages.closedFor,
  }[display.status];
  return formatAge(formatElapsedTime(elapsedMs, timeFormat.locale));
}

/** The text of `display` for a screen that is redrawn as `nowMs` advances. */
export function getBridgeText(
  display: BridgeDisplay,
  nowMs: number,
  timeFormat: TimeFormat,
): BridgeText {
  const messages = STATUS_MESSAGES[timeFormat.locale];
  const nextLiftAtMs = display.status === "open" ? display.nextLiftAtMs : null;
  return {
    statusLabel: messages.status[display.status],
    qualifier: getStatusQualifier(display, timeFormat.locale),
    ageText: buildAgeText(display, nowMs, timeFormat),
    nextShipText:
      nextLiftAtMs === null
        ? null
        : messages.nextShip(formatClockTime(nextLiftAtMs, timeFormat)),
    headline: buildHeadline(display, nowMs, timeFormat),
  };
}

/** One screen-reader sentence: "Carlton St. Closed, 6 min so far, reopens in…". */
export function formatSpokenStatus(
  bridgeName: string,
  text: BridgeText,
): string {
  const phrases = [
    text.statusLabel,
    text.qualifier,
    text.ageText,
    text.headline?.spokenText,
    text.nextShipText,
  ];
  return `${bridgeName}. ${phrases.filter(Boolean).join(", ")}.`;
}
