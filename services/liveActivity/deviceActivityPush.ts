import {
  activityContentSchema,
  type ActivityContent,
} from "@bascule/domain/activity/activityContent";
import {
  buildOngoingNotification,
  type OngoingNotification,
} from "@bascule/domain/activity/ongoingNotification";
import type { ActivityPushData } from "@bascule/domain/schemas/pushData";
import { getCalendars } from "expo-localization";

import { getOngoingNotificationModule } from "@/modules/ongoingNotification";

/** The Android notification for `content`, in the phone's clock format. */
export function buildDeviceNotification(
  content: ActivityContent,
): OngoingNotification {
  return buildOngoingNotification(content, {
    locale: content.locale,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  });
}

/**
 * Applies an FCM message to its ongoing notification. An "end" is an update
 * whose `dismissAtMs` is near or past. On iOS, ActivityKit applies pushes itself.
 */
export async function handleActivityPush(
  push: ActivityPushData,
): Promise<void> {
  const content = activityContentSchema.parse(JSON.parse(push.props));
  const notification = {
    ...buildDeviceNotification(content),
    dismissAtMs: push.dismissAtMs,
  };
  await getOngoingNotificationModule().applyPush(
    push.activityId,
    JSON.stringify(notification),
    push.timestampSec,
    push.alert !== null,
  );
}
