import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import {
  alertKindSchema,
  type BridgeAlert,
} from "@bascule/domain/schemas/alert";
import {
  ALERT_CHANNEL_IDS,
  pushDataSchema,
} from "@bascule/domain/schemas/pushData";
import { SECOND_MS } from "@bascule/domain/time/durations";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  NotificationHost,
  NotificationPermission,
} from "./notificationHost";

/** iOS does not answer a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 5 * SECOND_MS;

function parseAlert({
  request,
}: Notifications.Notification): BridgeAlert | null {
  const { data } = pushDataSchema.safeParse(request.content.data);
  return data?.type === "alert" ? data.alert : null;
}

/** Android also passes data-only messages here, which must stay invisible. */
async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isAlert = parseAlert(notification) !== null;
  return {
    shouldShowBanner: isAlert,
    shouldShowList: isAlert,
    shouldPlaySound: isAlert,
    shouldSetBadge: false,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports the status "denied" before its first prompt.
  return canAskAgain ? "undetermined" : "denied";
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android sends the app to the background for each request, even a granted one.
  if ((await getPermission()) === "granted") return "granted";
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === Notifications.PermissionStatus.GRANTED
    ? "granted"
    : "denied";
}

function getToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createDeviceNotificationHost(): NotificationHost {
  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });

  return {
    getPermission,
    requestPermission,
    getToken,

    onTokenChange(handler) {
      // The library also emits the unchanged token after each token request.
      let lastToken: string | null = null;
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        handler(data);
      });
      return () => subscription.remove();
    },

    onAlert(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          const alert = parseAlert(notification);
          if (alert) handler(alert);
        },
      );
      return () => subscription.remove();
    },

    onAlertTap(handler) {
      function consumeResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const alert = parseAlert(response.notification);
        if (alert) handler(alert);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(consumeResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      return () => subscription.remove();
    },

    async configureChannels(locale) {
      if (Platform.OS !== "android") return;
      for (const kind of alertKindSchema.options) {
        await Notifications.setNotificationChannelAsync(
          ALERT_CHANNEL_IDS[kind],
          {
            name: ALERT_SCREEN_MESSAGES[locale].channelNames[kind],
            importance: Notifications.AndroidImportance.HIGH,
          },
        );
      }
    },

    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
