import { MAX_ACTIVITY_DURATION_MS } from "@bascule/domain/activity/activityLimits";
import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import { randomUUID } from "expo-crypto";
import {
  addPushTokenListener,
  getDevicePushTokenAsync,
} from "expo-notifications";

import { getOngoingNotificationModule } from "@/modules/ongoingNotification";

import { buildDeviceNotification } from "./deviceActivityPush";
import type { LiveActivityHost } from "./liveActivityHost";

function serializeContent(content: ActivityContent): string {
  return JSON.stringify(buildDeviceNotification(content));
}

/** Android's host, in which every activity shares the FCM token. iOS has its own file. */
export function createDeviceLiveActivityHost(): LiveActivityHost {
  const notifications = getOngoingNotificationModule();
  return {
    requiresNotificationPermission: true,
    async start(content) {
      const activityId = randomUUID();
      const isShown = await notifications.start(
        activityId,
        serializeContent(content),
        MAX_ACTIVITY_DURATION_MS,
      );
      return isShown ? activityId : null;
    },
    update: (activityId, content) =>
      notifications.update(activityId, serializeContent(content)),
    end: (activityId) => notifications.end(activityId),
    listActivityIds: () => notifications.listActivityIds(),
    getPushToken: () =>
      getDevicePushTokenAsync().then(
        ({ data }) => data,
        // The first request for a token fails without a connection.
        () => null,
      ),
    onPushToken(listener) {
      let lastPushToken: string | null = null;
      const subscription = addPushTokenListener(async ({ data: pushToken }) => {
        // expo-notifications also emits an unchanged token each time it is read.
        if (pushToken === lastPushToken) return;
        lastPushToken = pushToken;
        for (const activityId of await notifications.listActivityIds())
          listener({ activityId, pushToken });
      });
      return () => subscription.remove();
    },
  };
}
