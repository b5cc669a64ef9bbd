import { ALERT_CHANNEL_IDS } from "@bascule/domain/schemas/pushData";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { buildAlert } from "@/dev/builders/domainBuilders";

import { createDeviceNotificationHost } from "./deviceNotificationHost";

jest.mock("expo-notifications", () => ({
  PermissionStatus: jest.requireActual("expo-modules-core").PermissionStatus,
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const ALERT = buildAlert();
const ALERT_NOTIFICATION = buildNotification({ type: "alert", alert: ALERT });
const SILENT_NOTIFICATION = buildNotification({ type: "widget_reload" });

function buildNotification(data: unknown) {
  return { request: { content: { data } } } as Notifications.Notification;
}

function buildPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function buildResponse(notification: Notifications.Notification) {
  return { notification, actionIdentifier: "default" };
}

function getForegroundBehavior(notification: Notifications.Notification) {
  createDeviceNotificationHost();
  const [handler] = library.setNotificationHandler.mock.lastCall!;
  return handler!.handleNotification(notification);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

describe("permission", () => {
  test("creating the host does not prompt", () => {
    createDeviceNotificationHost();
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["granted", true, "granted"],
    ["undetermined", true, "undetermined"],
    ["denied", true, "undetermined"],
    ["denied", false, "denied"],
  ])(
    "status %s with canAskAgain=%s is %s",
    async (status, canAskAgain, expectedPermission) => {
      library.getPermissionsAsync.mockResolvedValue(
        buildPermission(status, canAskAgain),
      );
      expect(await createDeviceNotificationHost().getPermission()).toBe(
        expectedPermission,
      );
    },
  );

  test("a granted permission is not requested again", async () => {
    library.getPermissionsAsync.mockResolvedValue(
      buildPermission("granted", true),
    );
    await createDeviceNotificationHost().requestPermission();
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("a refused prompt is a denial even if the system would ask again", async () => {
    library.getPermissionsAsync.mockResolvedValue(
      buildPermission("undetermined", true),
    );
    library.requestPermissionsAsync.mockResolvedValue(
      buildPermission("denied", true),
    );
    expect(await createDeviceNotificationHost().requestPermission()).toBe(
      "denied",
    );
  });
});

describe("token", () => {
  test("is the native device token", async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({
      type: "ios",
      data: "device-token",
    });
    expect(await createDeviceNotificationHost().getToken()).toBe(
      "device-token",
    );
  });

  test("is null when the system reports an error", async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error("No service"));
    expect(await createDeviceNotificationHost().getToken()).toBeNull();
  });

  test("is null when the system does not answer within 5 seconds", async () => {
    library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const token = createDeviceNotificationHost().getToken();
    jest.advanceTimersByTime(5000);
    expect(await token).toBeNull();
  });

  test("is reported only when it differs from the previous one", () => {
    const handler = jest.fn();
    createDeviceNotificationHost().onTokenChange(handler);
    const [emitToken] = library.addPushTokenListener.mock.lastCall!;
    for (const data of ["a", "a", "b"]) emitToken({ type: "ios", data });
    expect(handler.mock.calls).toEqual([["a"], ["b"]]);
  });
});

describe("in the foreground", () => {
  test("an alert shows a banner with sound", async () => {
    expect(await getForegroundBehavior(ALERT_NOTIFICATION)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test("a data-only push shows nothing", async () => {
    expect(await getForegroundBehavior(SILENT_NOTIFICATION)).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  });

  test("only pushes that carry a valid alert are reported", () => {
    const handler = jest.fn();
    createDeviceNotificationHost().onAlert(handler);
    const [receive] = library.addNotificationReceivedListener.mock.lastCall!;
    receive(SILENT_NOTIFICATION);
    receive(buildNotification({ type: "alert", alert: {} }));
    receive(ALERT_NOTIFICATION);
    expect(handler.mock.calls).toEqual([[ALERT]]);
  });
});

describe("taps", () => {
  test("the tap that launched the app is reported", () => {
    const handler = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(
      buildResponse(ALERT_NOTIFICATION),
    );
    createDeviceNotificationHost().onAlertTap(handler);
    expect(handler.mock.calls).toEqual([[ALERT]]);
  });

  test("a tap while the app runs is reported and cleared, so it is not replayed", () => {
    const handler = jest.fn();
    createDeviceNotificationHost().onAlertTap(handler);
    const [tap] =
      library.addNotificationResponseReceivedListener.mock.lastCall!;
    tap(buildResponse(ALERT_NOTIFICATION));
    expect(handler.mock.calls).toEqual([[ALERT]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test("each channel that the server uses is named in the locale, on Android only", async () => {
  await createDeviceNotificationHost().configureChannels("fr");
  const namesById = Object.fromEntries(
    library.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [
      id,
      name,
    ]),
  );
  expect(namesById).toEqual(
    Platform.select({
      ios: {},
      android: {
        [ALERT_CHANNEL_IDS.closed]: "Pont fermé",
        [ALERT_CHANNEL_IDS.reopened]: "Pont rouvert",
        [ALERT_CHANNEL_IDS.closing_soon]: "Fermeture imminente",
      },
    }),
  );
});
