import { SECOND_MS } from "@bascule/domain/time/durations";

import type { PushMessage } from "./pushTransport";

/**
 * The `message` of an FCM HTTP v1 request. It has no `notification` block,
 * because the app's code runs in the background for data messages only.
 */
export function buildFcmMessage(token: string, message: PushMessage): object {
  return {
    token,
    data: message.fcmData,
    android: {
      priority: message.priority === "high" ? "HIGH" : "NORMAL",
      ttl: `${Math.round(message.timeToLiveMs / SECOND_MS)}s`,
      collapse_key: message.collapseId ?? undefined,
    },
  };
}
