import {
  ACTIVITY_NAME,
  type ActivityContent,
} from "@bascule/domain/activity/activityContent";
import type { ActivityPush } from "@bascule/domain/alerts/activityUpdates";
import { getAlertText } from "@bascule/domain/alerts/alertText";
import { STATUS_MAX_AGE_MS } from "@bascule/domain/display/freshness";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import type { Locale } from "@bascule/domain/schemas/common";
import {
  ALERT_CHANNEL_IDS,
  type PushData,
} from "@bascule/domain/schemas/pushData";
import { HOUR_MS } from "@bascule/domain/time/durations";
import { getSeawayTimeFormat } from "@bascule/domain/time/timeFormats";
import { getUnixTime } from "date-fns/getUnixTime";

import type { PushMessage } from "./pushTransport";

/** A status is not delivered later than a screen would show it. */
const STATUS_TIME_TO_LIVE_MS = STATUS_MAX_AGE_MS;

/** A late `end` is still needed, and the activity's content marks itself stale. */
const END_TIME_TO_LIVE_MS = 4 * HOUR_MS;

/** The activity with the highest score gets the Dynamic Island. */
const RELEVANCE_SCORES: Record<BridgeStatus, number> = {
  open: 100,
  closed: 75,
  closing_soon: 50,
  unknown: 25,
};

export function buildAlertMessage(
  alert: BridgeAlert,
  locale: Locale,
  nowMs: number,
): PushMessage {
  const text = getAlertText(alert, getSeawayTimeFormat(locale));
  const body: PushData = { type: "alert", alert };
  return {
    pushType: "alert",
    priority: "high",
    createdAtMs: nowMs,
    timeToLiveMs: STATUS_TIME_TO_LIVE_MS,
    collapseId: alert.bridgeId,
    apnsPayload: {
      aps: {
        alert: text,
        sound: "default",
        "thread-id": alert.bridgeId,
        "interruption-level": "time-sensitive",
      },
      body,
    },
    // expo-notifications displays a data message that has these keys.
    fcmData: {
      title: text.title,
      message: text.body,
      channelId: ALERT_CHANNEL_IDS[alert.kind],
      tag: alert.bridgeId,
      body: JSON.stringify(body),
    },
  };
}

export type ActivityMessageInput = ActivityPush & {
  activityId: string;
  content: ActivityContent;
  timestampSec: number;
};

export function buildActivityMessage(
  input: ActivityMessageInput,
  nowMs: number,
): PushMessage {
  const { event, activityId, content, timestampSec, dismissAtMs } = input;
  const { bridgeId, bridgeName, current, staleAtMs } = content;
  const props = JSON.stringify(content);
  const alert = input.hasAlert
    ? { title: bridgeName, body: current.statusLabel }
    : null;
  const body: PushData = {
    type: "activity",
    event,
    activityId,
    bridgeId,
    timestampSec,
    props,
    staleAtMs,
    dismissAtMs,
    alert,
  };
  return {
    pushType: "liveactivity",
    priority: input.priority,
    createdAtMs: nowMs,
    timeToLiveMs:
      event === "end" ? END_TIME_TO_LIVE_MS : STATUS_TIME_TO_LIVE_MS,
    collapseId: null,
    apnsPayload: {
      aps: {
        event,
        timestamp: timestampSec,
        "content-state": { name: ACTIVITY_NAME, props },
        "stale-date": getUnixTime(staleAtMs),
        "relevance-score": RELEVANCE_SCORES[current.status],
        ...(event === "end" && { "dismissal-date": getUnixTime(dismissAtMs) }),
        ...(alert && { alert: { ...alert, sound: "default" } }),
      },
    },
    fcmData: { body: JSON.stringify(body) },
  };
}

/** Without a WidgetKit token, the push wakes the app, which reloads the widgets. */
export function buildWidgetReloadMessage(
  hasWidgetToken: boolean,
  nowMs: number,
): PushMessage {
  const body: PushData = { type: "widget_reload" };
  return {
    pushType: hasWidgetToken ? "widgets" : "background",
    // APNs requires it for a background push, and FCM demotes an app whose
    // high-priority messages show no notification.
    priority: "normal",
    createdAtMs: nowMs,
    timeToLiveMs: STATUS_TIME_TO_LIVE_MS,
    collapseId: null,
    apnsPayload: hasWidgetToken
      ? { aps: { "content-changed": true } }
      : { aps: { "content-available": 1 }, body },
    fcmData: { body: JSON.stringify(body) },
  };
}
