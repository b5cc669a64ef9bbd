import { screen } from "@testing-library/react-native";

import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressNotify,
} from "@/dev/testing/alertActions";
import { pressControl, renderApp } from "@/dev/testing/renderApp";

const REFUSING_DEVICE = { notificationPromptAnswer: "denied" } as const;

function getNotifySwitch() {
  return screen.getByRole("switch", { name: "Notify" });
}

test("the launch neither prompts nor contacts the install routes", async () => {
  const app = await renderApp();
  expect(app.device.getState().permissionPrompts).toEqual([]);
  expect(app.installApi.calls).toEqual([]);
});

test("one tap subscribes at any time and without the early warning", async () => {
  const app = await renderApp();
  await pressNotify(app);
  expect(getNotifySwitch()).toBeChecked();
  expect(getServerInstall(app).subscriptions).toEqual({
    "carlton-st": { includesClosingSoon: false, schedule: null },
  });
});

test("the tap gives haptic feedback", async () => {
  const app = await renderApp();
  await pressNotify(app);
  expect(app.device.getState().hapticCount).toBe(1);
});

test("a second tap unsubscribes", async () => {
  const app = await renderApp();
  await pressNotify(app);
  await pressControl("Notify", "switch");
  expect(getServerInstall(app).subscriptions).toEqual({});
});

test("turning Notify off and on keeps custom options", async () => {
  const app = await renderApp();
  await pressNotify(app);
  await openPath(app, "alerts");
  await pressControl(/^Carlton St/);
  await pressControl("Early warning", "switch");
  await pressNotify(app);
  await pressControl("Notify", "switch");
  expect(getServerInstall(app).subscriptions["carlton-st"]).toMatchObject({
    includesClosingSoon: true,
  });
});

test("a refused permission shows the card, which links to system settings", async () => {
  const app = await renderApp({ device: REFUSING_DEVICE });
  await pressNotify(app);
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  await pressControl("Open system settings");
  expect(app.device.getState().openedUrls).toEqual(["app-settings:"]);
});

test("a refused permission stores no subscription", async () => {
  const app = await renderApp({ device: REFUSING_DEVICE });
  await pressNotify(app);
  expect(await app.storage.getItem("bascule.subscriptions")).toBeNull();
  expect(app.installApi.calls).toEqual([]);
});

test("returning from system settings with permission completes the tap", async () => {
  const app = await renderApp({ device: REFUSING_DEVICE });
  await pressNotify(app);
  await changeInBackground(app, { notificationPermission: "granted" });
  expect(getNotifySwitch()).toBeChecked();
});

test("a permission granted after the card was closed subscribes to nothing", async () => {
  const app = await renderApp({ device: REFUSING_DEVICE });
  await pressNotify(app);
  await pressControl("Close");
  await changeInBackground(app, { notificationPermission: "granted" });
  expect(getNotifySwitch()).not.toBeChecked();
});

test("Notify looks off after the permission is revoked", async () => {
  const app = await renderApp();
  await pressNotify(app);
  await changeInBackground(app, { notificationPermission: "denied" });
  expect(getNotifySwitch()).not.toBeChecked();
});
