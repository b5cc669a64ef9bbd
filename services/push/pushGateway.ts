import type { LiveActivityHost } from "@/services/liveActivity/liveActivityHost";

import type { InstallApi } from "./installApi";
import type { NotificationHost } from "./notificationHost";

/** The app's only access to notifications, activities and the `/install` routes. */
export type PushGateway = NotificationHost &
  InstallApi & {
    activitiesRequirePermission(): boolean;
    startActivity: LiveActivityHost["start"];
    updateActivity: LiveActivityHost["update"];
    endActivity: LiveActivityHost["end"];
    listActivityIds: LiveActivityHost["listActivityIds"];
    getActivityToken: LiveActivityHost["getPushToken"];
    onActivityToken: LiveActivityHost["onPushToken"];
  };

export function createPushGateway(
  notificationHost: NotificationHost,
  activityHost: LiveActivityHost,
  installApi: InstallApi,
): PushGateway {
  return {
    ...notificationHost,
    ...installApi,
    activitiesRequirePermission: () =>
      activityHost.requiresNotificationPermission,
    startActivity: activityHost.start,
    updateActivity: activityHost.update,
    endActivity: activityHost.end,
    listActivityIds: activityHost.listActivityIds,
    getActivityToken: activityHost.getPushToken,
    onActivityToken: activityHost.onPushToken,
  };
}
