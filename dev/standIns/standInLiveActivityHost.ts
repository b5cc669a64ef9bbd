import type { ActivityContent } from "@bascule/domain/activity/activityContent";

import type { LiveActivityHost } from "@/services/liveActivity/liveActivityHost";

import type { SimulatedActivity, SimulatedDevice } from "./simulatedDevice";

function createRandomHex(): string {
  return Array.from({ length: 32 }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join("");
}

function serializeContent(content: ActivityContent) {
  return { props: JSON.stringify(content), staleAtMs: content.staleAtMs };
}

/** As on a phone, an activity that starts offline gets its token on reconnection. */
export function createStandInLiveActivityHost(
  device: SimulatedDevice,
): LiveActivityHost {
  const isAndroid = () => device.getState().platform === "android";
  const listRunning = () =>
    device
      .getState()
      .activities.filter(({ dismissAtMs }) => dismissAtMs === null);

  function issueToken(): string | null {
    const { isOnline, pushToken } = device.getState();
    if (!isOnline) return null;
    if (!isAndroid()) return createRandomHex();
    const deviceToken = pushToken ?? createRandomHex();
    device.setState({ pushToken: deviceToken });
    return deviceToken;
  }

  function patchActivity(
    activityId: string,
    patch: Partial<SimulatedActivity>,
  ): void {
    device.setState(({ activities }) => ({
      activities: activities.map((activity) =>
        activity.activityId === activityId && activity.dismissAtMs === null
          ? { ...activity, ...patch }
          : activity,
      ),
    }));
  }

  device.subscribe((state, previous) => {
    if (!state.isOnline || previous.isOnline) return;
    for (const { activityId, pushToken } of listRunning()) {
      if (pushToken === null)
        patchActivity(activityId, { pushToken: issueToken() });
    }
  });

  return {
    get requiresNotificationPermission() {
      return isAndroid();
    },
    async start(content) {
      const { areLiveActivitiesEnabled, notificationPermission } =
        device.getState();
      if (!areLiveActivitiesEnabled) return null;
      if (isAndroid() && notificationPermission !== "granted") return null;
      const activity = {
        activityId: createRandomHex(),
        pushToken: issueToken(),
        dismissAtMs: null,
        ...serializeContent(content),
      };
      device.setState(({ activities }) => ({
        activities: [...activities, activity],
      }));
      return activity.activityId;
    },
    update: async (activityId, content) =>
      patchActivity(activityId, serializeContent(content)),
    end: async (activityId) =>
      device.setState(({ activities }) => ({
        activities: activities.filter(
          (activity) => activity.activityId !== activityId,
        ),
      })),
    listActivityIds: async () =>
      listRunning().map(({ activityId }) => activityId),
    getPushToken: async (activityId) =>
      listRunning().find((activity) => activity.activityId === activityId)
        ?.pushToken ?? null,
    onPushToken: (listener) =>
      device.subscribe(({ activities }, previous) => {
        for (const { activityId, pushToken } of activities) {
          const before = previous.activities.find(
            (activity) => activity.activityId === activityId,
          );
          if (before && pushToken !== null && pushToken !== before.pushToken) {
            listener({ activityId, pushToken });
          }
        }
      }),
  };
}
