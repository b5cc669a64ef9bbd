import {
  ACTIVITY_NAME,
  type ActivityContent,
} from "@bascule/domain/activity/activityContent";
import { getBridgeDeepLink } from "@bascule/domain/navigation/deepLinks";
import { createLiveActivity, type LiveActivity } from "expo-widgets";

import { ClosureActivity } from "@/widgets/ClosureActivity";

import type { ActivityTokenEvent, LiveActivityHost } from "./liveActivityHost";

type Activity = LiveActivity<ActivityContent>;

/** expo-widgets cannot read the system setting; `start` throws this when it is off. */
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

/** Creating the factory stores the layout where the extension reads it. */
const factory = createLiveActivity(ACTIVITY_NAME, ClosureActivity);

function isDisabledError(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === DISABLED_ERROR_CODE
  );
}

export function createDeviceLiveActivityHost(): LiveActivityHost {
  const tokenListeners = new Set<(event: ActivityTokenEvent) => void>();
  // A listener belongs to the instance, so the instance must not be garbage-collected.
  const observedActivities = new Map<string, Activity>();

  function observeToken(activity: Activity): void {
    if (observedActivities.has(activity.getId())) return;
    observedActivities.set(activity.getId(), activity);
    activity.addPushTokenListener(({ activityId, pushToken }) => {
      for (const listener of tokenListeners)
        listener({ activityId, pushToken });
    });
  }

  /** Includes the activities that an earlier launch started. */
  function listActivities(): Activity[] {
    const activities = factory.getInstances();
    activities.forEach(observeToken);
    return activities;
  }

  function findActivity(activityId: string): Activity | undefined {
    return listActivities().find((activity) => activity.getId() === activityId);
  }

  return {
    requiresNotificationPermission: false,
    async start(content) {
      try {
        const activity = factory.start(
          content,
          getBridgeDeepLink(content.bridgeId),
          new Date(content.staleAtMs),
        );
        observeToken(activity);
        return activity.getId();
      } catch (error) {
        if (isDisabledError(error)) return null;
        throw error;
      }
    },
    async update(activityId, content) {
      await findActivity(activityId)?.update(
        content,
        new Date(content.staleAtMs),
      );
    },
    async end(activityId) {
      await findActivity(activityId)?.end("immediate");
      observedActivities.delete(activityId);
    },
    listActivityIds: async () =>
      listActivities().map((activity) => activity.getId()),
    getPushToken: async (activityId) =>
      (await findActivity(activityId)?.getPushToken()) ?? null,
    onPushToken(listener) {
      tokenListeners.add(listener);
      listActivities();
      return () => tokenListeners.delete(listener);
    },
  };
}
