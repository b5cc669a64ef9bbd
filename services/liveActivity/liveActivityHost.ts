import type { ActivityContent } from "@bascule/domain/activity/activityContent";

export type ActivityTokenEvent = { activityId: string; pushToken: string };

/**
 * The operating system's side of "Follow live": a Live Activity on iOS and an
 * ongoing notification on Android. It does not contact the server.
 */
export type LiveActivityHost = {
  /** True on Android: request that permission before calling `start`. */
  requiresNotificationPermission: boolean;
  /** Resolves to the activity id, or to null when system settings forbid it. */
  start: (content: ActivityContent) => Promise<string | null>;
  /** Has no effect on an activity that has ended or was swiped away. */
  update: (activityId: string, content: ActivityContent) => Promise<void>;
  /** Removes the activity at once. Has no effect on one that has ended. */
  end: (activityId: string) => Promise<void>;
  /** The activities that have neither ended nor been swiped away. */
  listActivityIds: () => Promise<string[]>;
  /** Null until the system has issued the token, which needs a connection. */
  getPushToken: (activityId: string) => Promise<string | null>;
  /** Reports each late or changed token. Returns the unsubscribe function. */
  onPushToken: (listener: (event: ActivityTokenEvent) => void) => () => void;
};
