import { z } from "zod";

import { alertSchema, type AlertKind } from "./alert";

/** The Android channel of each alert kind. The app creates and names them. */
export const ALERT_CHANNEL_IDS: Record<AlertKind, string> = {
  closed: "bridge-closed",
  reopened: "bridge-reopened",
  closing_soon: "bridge-closing-soon",
};

const alertPushDataSchema = z.object({
  type: z.literal("alert"),
  alert: alertSchema,
});

/** Android only. On iOS, ActivityKit receives the same values in `aps`. */
const activityPushDataSchema = z.object({
  type: z.literal("activity"),
  event: z.enum(["update", "end"]),
  activityId: z.string(),
  bridgeId: z.string(),
  /** Increases with each push, because delivery order is not guaranteed. */
  timestampSec: z.int(),
  /** The JSON text of the activity's content. */
  props: z.string(),
  staleAtMs: z.int(),
  /** The time of removal, unless a later update moves it. */
  dismissAtMs: z.int(),
  /** Set when the update should make a sound. */
  alert: z.object({ title: z.string(), body: z.string() }).nullable(),
});
export type ActivityPushData = z.infer<typeof activityPushDataSchema>;

const widgetReloadPushDataSchema = z.object({
  type: z.literal("widget_reload"),
});

/**
 * The app's part of a push. It travels under the key `body`: as an object
 * beside `aps` on iOS, and as JSON text in the FCM `data`. expo-notifications
 * exposes it as `request.content.data`, and to a background task as the JSON
 * text `data.dataString`.
 */
export const pushDataSchema = z.discriminatedUnion("type", [
  alertPushDataSchema,
  activityPushDataSchema,
  widgetReloadPushDataSchema,
]);
export type PushData = z.infer<typeof pushDataSchema>;
