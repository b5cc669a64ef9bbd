import { MINUTE_MS } from "@bascule/domain/time/durations";

import type { InstallClient } from "@/dev/push/installClient";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";

import { FIRST_RETRY_DELAY_MS } from "./retryDelay";

const WIDGET_TOKEN = "widget-token";
const UNAVAILABLE = { status: 503, reason: "ServiceUnavailable" };

let server: PushTestServer;
let install: InstallClient;

beforeEach(async () => {
  server = await startPushTestServer();
  await server.waitForPushTasks();
  install = await server.createInstall();
});
afterEach(() => server.stop());

test("a WidgetKit token gets a widgets push", async () => {
  await install.registerWidgets([BRIDGE_ID], WIDGET_TOKEN);
  await server.changeStatus("closed");

  expect(server.apns.deliveries).toMatchObject([
    { token: WIDGET_TOKEN, pushType: "widgets" },
  ]);
});

test("without a WidgetKit token, the app gets a background push", async () => {
  await install.registerWidgets([BRIDGE_ID]);
  await server.changeStatus("closed");

  expect(server.apns.deliveries).toMatchObject([
    {
      token: install.pushToken,
      pushType: "background",
      payload: { body: { type: "widget_reload" } },
    },
  ]);
});

test("Android gets a data message that displays nothing", async () => {
  await install.register({ platform: "android" });
  await install.registerWidgets([BRIDGE_ID]);
  await server.changeStatus("closed");

  expect(server.fcm.deliveries.map(({ payload }) => payload.data)).toEqual([
    { body: '{"type":"widget_reload"}' },
  ]);
});

test("each status change reloads, including a change to unknown", async () => {
  await install.registerWidgets([BRIDGE_ID]);
  await server.changeStatus("closed");
  await server.changeStatus("unknown");
  await server.changeStatus("open");

  expect(server.apns.deliveries).toHaveLength(3);
});

test("a phase change does not reload", async () => {
  await server.changeStatus("closed");
  await install.registerWidgets([BRIDGE_ID]);
  server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable (Lowering)" });
  await server.waitForBridge(BRIDGE_ID, { closurePhase: "lowering" });
  await server.waitForPushTasks();

  expect(server.apns.attemptedTokens).toEqual([]);
});

test("a bridge that the widgets no longer show does not reload", async () => {
  await install.registerWidgets([BRIDGE_ID]);
  await install.registerWidgets(["main-st"]);
  await server.changeStatus("closed");

  expect(server.apns.attemptedTokens).toEqual([]);
});

test("deleted widgets are not reloaded", async () => {
  await install.registerWidgets([BRIDGE_ID], WIDGET_TOKEN);
  await install.sendRequest("DELETE", "/widgets");
  await server.changeStatus("closed");

  expect(server.apns.attemptedTokens).toEqual([]);
});

test("after an invalid WidgetKit token, reloads use the device token", async () => {
  await install.registerWidgets([BRIDGE_ID], WIDGET_TOKEN);
  server.apns.setFault(() => ({ status: 410, reason: "Unregistered" }));
  await server.changeStatus("closed");
  server.apns.setFault(null);
  await server.changeStatus("open");

  expect(server.apns.attemptedTokens).toEqual([
    WIDGET_TOKEN,
    install.pushToken,
  ]);
});

test("only the device that failed is retried", async () => {
  const working = await server.createInstall();
  await working.registerWidgets([BRIDGE_ID]);
  await install.registerWidgets([BRIDGE_ID], WIDGET_TOKEN);
  server.apns.setFault((token) =>
    token === WIDGET_TOKEN ? UNAVAILABLE : null,
  );
  await server.changeStatus("closed");
  server.apns.setFault(null);
  await server.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(server.apns.deliveries.map(({ token }) => token)).toEqual([
    working.pushToken,
    WIDGET_TOKEN,
  ]);
});

test("a reload is attempted at most 6 times", async () => {
  await install.registerWidgets([BRIDGE_ID]);
  server.apns.setFault(() => UNAVAILABLE);
  await server.changeStatus("closed");
  for (let minute = 0; minute < 7; minute++)
    await server.advanceTime(MINUTE_MS);

  expect(server.apns.attemptedTokens).toHaveLength(6);
});
