import { getAlertText } from "@bascule/domain/alerts/alertText";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import { pushDataSchema } from "@bascule/domain/schemas/pushData";
import { SECOND_MS } from "@bascule/domain/time/durations";
import { getSeawayTimeFormat } from "@bascule/domain/time/timeFormats";

import type {
  ApnsPayload,
  FcmPayload,
  PushDelivery,
} from "@/dev/push/pushDelivery";

import type {
  SimulatedActivity,
  SimulatedDevice,
  SimulatedNotification,
} from "./simulatedDevice";

function showNotification(
  device: SimulatedDevice,
  notification: SimulatedNotification,
): void {
  if (device.getState().notificationPermission !== "granted") return;
  device.setState(({ notifications }) => ({
    notifications: [...notifications, notification],
  }));
}

/** The system ignores a push for an activity that has ended. */
function updateActivity(
  device: SimulatedDevice,
  isTarget: (activity: SimulatedActivity) => boolean,
  change: Pick<SimulatedActivity, "props" | "staleAtMs" | "dismissAtMs">,
): void {
  device.setState(({ activities }) => ({
    activities: activities.map((activity) =>
      isTarget(activity) && activity.dismissAtMs === null
        ? { ...activity, ...change }
        : activity,
    ),
  }));
}

function convertToMs(timeSec: number | undefined): number | null {
  return timeSec === undefined ? null : timeSec * SECOND_MS;
}

function deliverApnsPush(
  device: SimulatedDevice,
  token: string,
  { aps, body }: ApnsPayload,
): void {
  if (aps["content-state"]) {
    updateActivity(device, ({ pushToken }) => pushToken === token, {
      props: aps["content-state"].props,
      staleAtMs: convertToMs(aps["stale-date"]),
      dismissAtMs: convertToMs(aps["dismissal-date"]),
    });
  }
  const isForDevice = token === device.getState().pushToken;
  if (isForDevice && aps.alert && body?.type === "alert") {
    const { title, body: text } = aps.alert;
    showNotification(device, { title, body: text, alert: body.alert });
  }
}

function deliverFcmPush(
  device: SimulatedDevice,
  { token, data }: FcmPayload,
): void {
  if (token !== device.getState().pushToken) return;
  const pushData = pushDataSchema.parse(JSON.parse(data.body));
  if (pushData.type === "alert") {
    const { title = "", message = "" } = data;
    showNotification(device, { title, body: message, alert: pushData.alert });
  }
  if (pushData.type === "activity") {
    const { activityId, event, props, staleAtMs, dismissAtMs } = pushData;
    updateActivity(device, (activity) => activity.activityId === activityId, {
      props,
      staleAtMs,
      dismissAtMs: event === "end" ? dismissAtMs : null,
    });
  }
}

/** Applies one of the server's pushes to `device`, if it holds the push's token. */
export function deliverPush(
  device: SimulatedDevice,
  delivery: PushDelivery,
): void {
  if (!device.getState().isOnline) return;
  if (delivery.platform === "ios") {
    deliverApnsPush(device, delivery.token, delivery.payload);
  } else {
    deliverFcmPush(device, delivery.payload);
  }
}

/** Shows `alert` on `device` without a server. */
export function emitAlert(
  device: SimulatedDevice,
  alert: BridgeAlert,
  locale: Locale = "en",
): void {
  const text = getAlertText(alert, getSeawayTimeFormat(locale));
  showNotification(device, { ...text, alert });
}
