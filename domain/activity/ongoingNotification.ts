import { capitalizeText } from "../display/capitalizeText";
import { PALETTES } from "../display/palette";
import { ACTIVITY_MESSAGES } from "../messages/activityMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import { getBridgeDeepLink } from "../navigation/deepLinks";
import type { BridgeStatus } from "../schemas/bridge";
import { formatClockTime, type TimeFormat } from "../time/timeFormats";
import type { ActivityContent, ActivityView } from "./activityContent";
import { ACTIVITY_DISMISSAL_DELAY_MS } from "./activityLimits";
import { TIME_PLACEHOLDER } from "./activityTiming";

/** What the Android notification shows from `startsAtMs` until the next entry. */
export type NotificationEntry = {
  startsAtMs: number;
  status: BridgeStatus;
  color: string;
  title: string;
  text: string;
  subText: string | null;
  /** The text of the status bar chip. Null lets the chip show the timer. */
  chipText: string | null;
  timer: { timeMs: number; countsDown: boolean } | null;
  progress: { startMs: number; endMs: number } | null;
};

/** The Android form of an activity. NotificationDecoding.kt decodes it. */
export type OngoingNotification = {
  deepLink: string;
  channelName: string;
  stopLabel: string;
  /** Earliest first. A notification has no stale date, so an alarm advances it. */
  entries: NotificationEntry[];
  dismissAtMs: number | null;
};

/** The timer sits in the notification's header, so the text gives a clock time. */
function formatHeadline(
  { status, caption, headline }: ActivityView,
  timeFormat: TimeFormat,
): string {
  const messages = ACTIVITY_MESSAGES[timeFormat.locale];
  if (headline.kind === "notice") return headline.text;
  const value =
    "text" in headline
      ? headline.text
      : formatClockTime(headline.timeMs, timeFormat);
  switch (headline.kind) {
    case "countdown":
      return status === "closed"
        ? messages.reopensAround(value)
        : messages.closesAround(value);
    case "elapsed":
      return messages.closedSince(value);
    case "imminent":
      return `${caption} ${value.toLowerCase()}`;
    default:
      return `${caption} ${value}`;
  }
}

function formatFootnote(
  { footnote }: ActivityView,
  timeFormat: TimeFormat,
): string | undefined {
  return footnote?.timesMs.reduce(
    (text, timeMs) =>
      text.replace(TIME_PLACEHOLDER, formatClockTime(timeMs, timeFormat)),
    footnote.template,
  );
}

function buildEntry(
  content: ActivityContent,
  view: ActivityView,
  timeFormat: TimeFormat,
): NotificationEntry {
  const { status, headline, progress } = view;
  const phrases = [
    formatHeadline(view, timeFormat),
    formatFootnote(view, timeFormat),
  ];
  // The alarm that shows the stale entry is inexact, so a known status states its age.
  const asOf = STATUS_MESSAGES[content.locale].asOf(
    formatClockTime(content.updatedAtMs, timeFormat),
  );
  const hasTimer = headline.kind === "countdown" || headline.kind === "elapsed";
  return {
    startsAtMs: 0,
    status,
    color: PALETTES.light.status[status].fill,
    title: `${content.bridgeName} · ${view.statusLabel}`,
    text: capitalizeText(phrases.filter(Boolean).join(" · ")),
    subText:
      status === "unknown"
        ? null
        : [asOf, view.vessel?.name].filter(Boolean).join(" · "),
    chipText: view.compactText,
    timer: hasTimer
      ? { timeMs: headline.timeMs, countsDown: headline.kind === "countdown" }
      : null,
    progress:
      progress.kind === "timer"
        ? { startMs: progress.startMs, endMs: progress.endMs }
        : null,
  };
}

export function buildOngoingNotification(
  content: ActivityContent,
  timeFormat: TimeFormat,
): OngoingNotification {
  const { current, locale, staleAtMs } = content;
  const entry = buildEntry(content, current, timeFormat);
  const entries = [entry];
  // Android's timer continues below zero, so it is removed when it runs out.
  if (entry.timer?.countsDown && entry.timer.timeMs < staleAtMs) {
    entries.push({ ...entry, startsAtMs: entry.timer.timeMs, timer: null });
  }
  entries.push({
    ...buildEntry(content, content.stale, timeFormat),
    startsAtMs: staleAtMs,
  });
  const openedAtMs =
    current.status === "open" && "timeMs" in current.headline
      ? current.headline.timeMs
      : null;
  return {
    deepLink: getBridgeDeepLink(content.bridgeId),
    channelName: ACTIVITY_MESSAGES[locale].channelName,
    stopLabel: ACTIVITY_MESSAGES[locale].stop,
    entries,
    dismissAtMs:
      openedAtMs === null ? null : openedAtMs + ACTIVITY_DISMISSAL_DELAY_MS,
  };
}
