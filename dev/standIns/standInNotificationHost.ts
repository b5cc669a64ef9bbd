import type { NotificationHost } from "@/services/push/notificationHost";

import type { SimulatedDevice } from "./simulatedDevice";

function createRandomToken(): string {
  return Array.from({ length: 64 }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join("");
}

/** As on a phone, the first token needs a connection and the prompt appears once. */
export function createStandInNotificationHost(
  device: SimulatedDevice,
): NotificationHost {
  return {
    getPermission: async () => device.getState().notificationPermission,

    async requestPermission() {
      if (device.getState().notificationPermission === "undetermined") {
        device.setState((state) => ({
          notificationPermission: state.notificationPromptAnswer,
          permissionPrompts: [...state.permissionPrompts, "notifications"],
        }));
      }
      return device.getState().notificationPermission;
    },

    async getToken() {
      const { pushToken, isOnline } = device.getState();
      if (pushToken === null && isOnline) {
        device.setState({ pushToken: createRandomToken() });
      }
      return device.getState().pushToken;
    },

    onTokenChange: (handler) =>
      device.subscribe(({ pushToken }, previous) => {
        if (pushToken !== null && pushToken !== previous.pushToken) {
          handler(pushToken);
        }
      }),

    onAlert: (handler) =>
      device.subscribe(({ notifications }, previous) => {
        for (const notification of notifications) {
          if (!previous.notifications.includes(notification)) {
            handler(notification.alert);
          }
        }
      }),

    onAlertTap(handler) {
      function consumeTap() {
        const { tappedAlert } = device.getState();
        if (tappedAlert === null) return;
        device.setState({ tappedAlert: null });
        handler(tappedAlert);
      }
      consumeTap();
      return device.subscribe(consumeTap);
    },

    // The simulated device has no channels.
    configureChannels: async () => undefined,
    dismissNotifications: async () => device.setState({ notifications: [] }),
  };
}
