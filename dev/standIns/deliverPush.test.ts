import { DEFAULT_SUBSCRIPTION_OPTIONS } from "@bascule/domain/subscriptions/subscription";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { randomUUID } from "node:crypto";

import { createHttpClient } from "@/config/httpClient";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { createInstallApi } from "@/services/push/installApi";

import { deliverPush } from "./deliverPush";
import { createSimulatedDevice, type SimulatedDevice } from "./simulatedDevice";

let server: PushTestServer;

beforeEach(async () => {
  server = await startPushTestServer();
});
afterEach(() => server.stop());

/** Registers through the app's own client. */
async function registerDevice(platform: DevicePlatform) {
  const pushToken = "a".repeat(64);
  const api = createInstallApi(createHttpClient(server.url), platform);
  await api.register(randomUUID(), pushToken, "fr");
  const device = createSimulatedDevice({
    platform,
    pushToken,
    notificationPermission: "granted",
  });
  return { api, device, pushToken };
}

function deliverAllPushes(device: SimulatedDevice) {
  for (const delivery of [
    ...server.apns.deliveries,
    ...server.fcm.deliveries,
  ]) {
    deliverPush(device, delivery);
  }
}

describe.each(["ios", "android"] as const)("on %s", (platform) => {
  test("the server's alert becomes a notification in the install's locale", async () => {
    const { api, device } = await registerDevice(platform);
    await api.subscribe(BRIDGE_ID, DEFAULT_SUBSCRIPTION_OPTIONS);
    await server.changeStatus("closed");
    deliverAllPushes(device);
    expect(device.getState().notifications).toMatchObject([
      { title: expect.stringContaining("Rue Carlton") },
    ]);
  });

  test("the server's end push ends the activity", async () => {
    const { api, device, pushToken } = await registerDevice(platform);
    const activity = { activityId: "a1", pushToken, props: "{}" };
    device.setState({
      activities: [{ ...activity, staleAtMs: null, dismissAtMs: null }],
    });
    await server.changeStatus("closed");
    await api.registerActivity("a1", { bridgeId: BRIDGE_ID, pushToken });
    await server.changeStatus("open");
    await server.advanceTime(2 * MINUTE_MS);
    deliverAllPushes(device);
    expect(device.getState().activities[0]?.dismissAtMs).toBeLessThanOrEqual(
      server.clock(),
    );
  });
});
