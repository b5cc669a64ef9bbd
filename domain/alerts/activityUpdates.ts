import {
  buildActivityContent,
  compareActivityContent,
  type ActivityContent,
  type ActivityInput,
} from "../activity/activityContent";
import {
  ACTIVITY_DISMISSAL_DELAY_MS,
  MAX_ACTIVITY_DURATION_MS,
} from "../activity/activityLimits";
import { getVisibleStatus } from "../display/freshness";
import type { Bridge } from "../schemas/bridge";
import { MINUTE_MS, SECOND_MS } from "../time/durations";

/** The `end` push precedes the dismissal by this time, to arrive before it. */
export const END_LEAD_MS = 5 * SECOND_MS;

/** With a 5-minute stale time, this gives a refresh about every 2 minutes. */
const REFRESH_LEAD_MS = 3 * MINUTE_MS;

const WORDING_SEARCH_HORIZON_SEC = 128;

export type ActivityRecord = {
  startedAtMs: number;
  /** Null when the device has received no push. */
  sentContent: ActivityContent | null;
  /** The last push failed or was interrupted, so the device may show either. */
  hasUnconfirmedPush: boolean;
};

export type ActivityPush = {
  event: "update" | "end";
  priority: "high" | "normal";
  hasAlert: boolean;
  dismissAtMs: number;
};

function getDismissalMs(
  startedAtMs: number,
  bridge: Bridge,
  nowMs: number,
): number {
  const limitMs = startedAtMs + MAX_ACTIVITY_DURATION_MS;
  if (getVisibleStatus(bridge, nowMs) !== "open") return limitMs;
  const openedAtMs = Date.parse(bridge.statusChangedAt);
  return Math.min(limitMs, openedAtMs + ACTIVITY_DISMISSAL_DELAY_MS);
}

function hasCountdownEnded({ current }: ActivityContent, nowMs: number) {
  const { headline } = current;
  return headline.kind === "countdown" && headline.timeMs <= nowMs;
}

/** The priority of the update from `sent` to `next`; null when none is due. */
function getUpdatePriority(
  sent: ActivityContent,
  next: ActivityContent,
  nowMs: number,
): ActivityPush["priority"] | null {
  const change = compareActivityContent(sent, next);
  if (change === "status") return "high";
  if (change === "content") {
    const isUrgent =
      hasCountdownEnded(sent, nowMs) || sent.locale !== next.locale;
    return isUrgent ? "high" : "normal";
  }
  const isRefreshDue =
    nowMs >= sent.staleAtMs - REFRESH_LEAD_MS &&
    next.staleAtMs > sent.staleAtMs;
  return isRefreshDue ? "normal" : null;
}

/** The push that `activity` needs at `nowMs` to show `content`, if any. */
export function planActivityPush(
  { startedAtMs, sentContent, hasUnconfirmedPush }: ActivityRecord,
  bridge: Bridge,
  content: ActivityContent,
  nowMs: number,
): ActivityPush | null {
  const dismissAtMs = getDismissalMs(startedAtMs, bridge, nowMs);
  if (nowMs >= dismissAtMs - END_LEAD_MS) {
    return { event: "end", priority: "high", hasAlert: false, dismissAtMs };
  }
  const priority =
    sentContent === null || hasUnconfirmedPush
      ? "high"
      : getUpdatePriority(sentContent, content, nowMs);
  if (priority === null) return null;
  const hasAlert =
    content.current.status === "open" && sentContent?.current.status !== "open";
  return { event: "update", priority, hasAlert, dismissAtMs };
}

/** The time of the end or of the refresh of an activity that shows `content`. */
export function getNextActivityPushMs(
  startedAtMs: number,
  bridge: Bridge,
  content: ActivityContent,
  nowMs: number,
): number {
  return Math.min(
    getDismissalMs(startedAtMs, bridge, nowMs) - END_LEAD_MS,
    content.staleAtMs - REFRESH_LEAD_MS,
  );
}

/**
 * The first whole second at which time alone changes the content of `input`,
 * or the search horizon. A binary search over the content itself avoids a
 * second list of the thresholds that the display rules have.
 */
export function findNextWordingChangeMs(input: ActivityInput): number {
  const content = buildActivityContent(input);
  let unchangedSec = Math.floor(input.nowMs / SECOND_MS);
  let changedSec = unchangedSec + WORDING_SEARCH_HORIZON_SEC;
  while (changedSec - unchangedSec > 1) {
    const middleSec = Math.floor((unchangedSec + changedSec) / 2);
    const laterContent = buildActivityContent({
      ...input,
      nowMs: middleSec * SECOND_MS,
    });
    if (compareActivityContent(content, laterContent) === "none") {
      unchangedSec = middleSec;
    } else {
      changedSec = middleSec;
    }
  }
  return changedSec * SECOND_MS;
}
