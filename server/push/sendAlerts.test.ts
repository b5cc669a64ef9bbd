import type { SubscriptionOptions } from "@bascule/domain/schemas/install";
import { HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";

import {
  buildClosure,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { waitUntil } from "@/dev/testing/waitUntil";

import { saveClosures } from "../status/closureRepository";
import { FIRST_RETRY_DELAY_MS } from "./retryDelay";

const UNAVAILABLE = { status: 503, reason: "ServiceUnavailable" };
const TUESDAY = 2;

let server: PushTestServer;

beforeEach(async () => {
  const closures = [-300, -200, -100].map((minuteOffset) =>
    buildClosure({ startedAt: getTestInstant(minuteOffset) }),
  );
  server = await startPushTestServer({
    prepare: ({ database }) => saveClosures(database, closures),
  });
});
afterEach(() => server.stop());

async function createSubscriber(options?: Partial<SubscriptionOptions>) {
  const install = await server.createInstall();
  await install.subscribe(BRIDGE_ID, options);
  return install;
}

describe("payloads", () => {
  test("an iPhone gets a time-sensitive alert with the estimate", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");

    const [alert] = await install.getAlerts();
    expect(server.apns.deliveries).toMatchObject([
      {
        token: install.pushToken,
        headers: {
          "apns-priority": "10",
          "apns-collapse-id": BRIDGE_ID,
          "apns-expiration": String(TEST_NOW_MS / 1000 + 300),
        },
        payload: {
          aps: {
            alert: {
              title: "Carlton St closed",
              body: "Expected to reopen around 8:28\u00A0AM",
            },
            "interruption-level": "time-sensitive",
          },
          body: { type: "alert", alert },
        },
      },
    ]);
  });

  test("an Android phone gets a data message that expo-notifications displays", async () => {
    const install = await server.createInstall({ platform: "android" });
    await install.subscribe(BRIDGE_ID);
    await server.changeStatus("closed");

    expect(server.fcm.deliveries[0]?.payload).toMatchObject({
      data: {
        title: "Carlton St closed",
        message: "Expected to reopen around 8:28\u00A0AM",
        channelId: "bridge-closed",
        tag: BRIDGE_ID,
      },
      android: { priority: "HIGH", ttl: "300s", collapse_key: BRIDGE_ID },
    });
  });

  test("the next alert after a language change is in that language", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    await install.register({ locale: "fr" });
    await server.advanceTime(3 * MINUTE_MS);
    await server.changeStatus("open");

    expect(server.apns.deliveries[1]?.payload.aps.alert).toEqual({
      title: "Rue Carlton\u00A0: rouvert",
      body: "La fermeture a duré 3 min",
    });
  });
});

describe("recipients", () => {
  test("a subscriber of another bridge gets nothing", async () => {
    const install = await server.createInstall();
    await install.subscribe("main-st");
    await server.changeStatus("closed");

    expect(server.apns.attemptedTokens).toEqual([]);
  });

  test("an install that unsubscribed gets nothing", async () => {
    const install = await createSubscriber();
    await install.sendRequest("DELETE", `/subscriptions/${BRIDGE_ID}`);
    await server.changeStatus("closed");

    expect(server.apns.attemptedTokens).toEqual([]);
  });

  test("closing soon reaches only those who chose it", async () => {
    const install = await createSubscriber({ includesClosingSoon: true });
    await createSubscriber();
    await server.changeStatus("closing_soon");

    expect(server.apns.attemptedTokens).toEqual([install.pushToken]);
  });

  test("a closure outside the schedule sends nothing", async () => {
    const timeRanges = [{ startMinute: 16 * 60, endMinute: 18 * 60 }];
    await createSubscriber({ schedule: { weekdays: [TUESDAY], timeRanges } });
    await server.changeStatus("closed");
    await server.changeStatus("open");

    expect(server.apns.attemptedTokens).toEqual([]);
  });

  test("a delivered closed is followed by its reopened after the schedule ends", async () => {
    const timeRanges = [{ startMinute: 7 * 60, endMinute: 8 * 60 + 15 }];
    const install = await createSubscriber({
      schedule: { weekdays: [TUESDAY], timeRanges },
    });
    await server.changeStatus("closed");
    await server.advanceTime(3 * MINUTE_MS);
    await server.changeStatus("open");
    await server.advanceTime(3 * MINUTE_MS);
    await server.changeStatus("closed");
    await server.changeStatus("open");

    expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
  });

  test("a closure that passes through unknown has one closed alert", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    await server.changeStatus("unknown");
    await server.advanceTime(3 * MINUTE_MS);
    await server.changeStatus("closed");

    expect(server.listAlertKinds(install)).toEqual(["closed"]);
  });
});

describe("deduplication", () => {
  async function closeReopenAndClose() {
    await server.changeStatus("closed");
    await server.changeStatus("open");
    await server.changeStatus("closed");
  }

  test("a repeated closed is held inside the 2-minute window", async () => {
    const install = await createSubscriber();
    await closeReopenAndClose();
    await server.advanceTime(2 * MINUTE_MS - 1000);

    expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
  });

  test("a repeated closed is sent when the window ends", async () => {
    const install = await createSubscriber();
    await closeReopenAndClose();
    await server.advanceTime(2 * MINUTE_MS);

    expect(server.listAlertKinds(install)).toEqual([
      "closed",
      "reopened",
      "closed",
    ]);
  });

  test("a repeat that equals the device's last alert is dropped", async () => {
    const install = await createSubscriber();
    await closeReopenAndClose();
    await server.changeStatus("open");
    await server.advanceTime(2 * MINUTE_MS);

    expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
  });

  test("a repeated reopened reaches the device that missed the first", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    server.apns.setFault(() => UNAVAILABLE);
    await server.changeStatus("open");
    await server.changeStatus("closed");
    await server.changeStatus("open");
    server.apns.setFault(null);
    await server.advanceTime(2 * MINUTE_MS);

    expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
  });

  test("a repeated closed follows a reopened that was delivered without an answer", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    server.apns.setFault(() => "hang_after_delivery");
    await server.changeStatus("open");
    server.apns.setFault(null);
    await server.changeStatus("closed");
    await server.advanceTime(2 * MINUTE_MS);

    expect(server.listAlertKinds(install)).toEqual([
      "closed",
      "reopened",
      "closed",
    ]);
  });

  test("a delayed alert survives a restart", async () => {
    const install = await createSubscriber();
    await closeReopenAndClose();
    await server.stopInstance();
    await server.startPushInstance();
    await server.waitForPushTasks();
    expect(server.listAlerts(install)).toHaveLength(2);

    server.advanceClock(2 * MINUTE_MS);
    await server.waitForPushTasks();
    expect(server.listAlerts(install)).toHaveLength(3);
  });
});

describe("failures", () => {
  async function failReopenedAlert() {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    server.apns.setFault(() => UNAVAILABLE);
    await server.changeStatus("open");
    server.apns.setFault(null);
    return install;
  }

  test("only the device that failed is retried", async () => {
    const failing = await createSubscriber();
    const working = await createSubscriber();
    server.apns.setFault((token) =>
      token === failing.pushToken ? UNAVAILABLE : null,
    );
    await server.changeStatus("closed");
    server.apns.setFault(null);
    await server.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(server.apns.deliveries.map(({ token }) => token)).toEqual([
      working.pushToken,
      failing.pushToken,
    ]);
  });

  test("a retry does not reach someone who subscribed after the alert", async () => {
    await failReopenedAlert();
    server.advanceClock(1000);
    const lateSubscriber = await createSubscriber();
    await server.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(server.listAlerts(lateSubscriber)).toEqual([]);
  });

  test("a closed is not retried after the reopening", async () => {
    const install = await createSubscriber();
    server.apns.setFault(() => UNAVAILABLE);
    await server.changeStatus("closed");
    server.apns.setFault(null);
    await server.changeStatus("open");
    await server.advanceTime(MINUTE_MS);

    expect(server.listAlertKinds(install)).toEqual(["reopened"]);
  });

  test.each(["closed", "unknown"] as const)(
    "a reopened is not retried while the bridge is %s",
    async (status) => {
      const install = await failReopenedAlert();
      await server.changeStatus(status);
      await server.advanceTime(MINUTE_MS);

      expect(server.listAlertKinds(install)).toEqual(["closed"]);
    },
  );

  test("a reopened waits while the status is stale, and is sent after the next read", async () => {
    const install = await failReopenedAlert();
    await server.stopInstance();
    server.seaway.setFault("all", "error");
    server.advanceClock(6 * MINUTE_MS);
    await server.startPushInstance();
    await server.waitForPushTasks();
    expect(server.listAlertKinds(install)).toEqual(["closed"]);

    server.seaway.setFault("all", null);
    await waitUntil(() => server.listAlertKinds(install).includes("reopened"));
  });

  test("a retried reopened mentions a warning that started since", async () => {
    const install = await failReopenedAlert();
    await server.changeStatus("closing_soon");
    await server.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(server.listAlerts(install)[1]).toMatchObject({
      kind: "reopened",
      isClosingAgain: true,
    });
  });

  test("an alert that is over an hour old is not retried", async () => {
    const install = await failReopenedAlert();
    server.advanceClock(HOUR_MS + 1000);
    await server.waitForReads();
    await server.waitForPushTasks();

    expect(server.listAlertKinds(install)).toEqual(["closed"]);
  });

  test("FCM's Retry-After delays the retry", async () => {
    const install = await server.createInstall({ platform: "android" });
    await install.subscribe(BRIDGE_ID);
    const quotaExceeded = { status: 429, reason: "QUOTA_EXCEEDED" };
    server.fcm.setFault(() => ({ ...quotaExceeded, retryAfterSec: 30 }));
    await server.changeStatus("closed");
    server.fcm.setFault(null);

    await server.advanceTime(29_000);
    expect(server.listAlertKinds(install)).toEqual([]);
    await server.advanceTime(1000);
    expect(server.listAlertKinds(install)).toEqual(["closed"]);
  });

  test("an unregistered token is deleted, and its subscription stays", async () => {
    const install = await createSubscriber();
    server.apns.setFault(() => ({ status: 410, reason: "Unregistered" }));
    await server.changeStatus("closed");
    server.apns.setFault(null);
    await server.changeStatus("open");
    expect(server.apns.attemptedTokens).toHaveLength(1);

    await install.register({ pushToken: "new-token" });
    await server.changeStatus("closed");
    await server.advanceTime(2 * MINUTE_MS);
    expect(server.apns.deliveries).toMatchObject([{ token: "new-token" }]);
  });

  test("a rejected push keeps its token and is not retried", async () => {
    const install = await createSubscriber();
    server.apns.setFault(() => ({ status: 400, reason: "BadDeviceToken" }));
    await server.changeStatus("closed");
    server.apns.setFault(null);
    await server.advanceTime(MINUTE_MS);
    await server.changeStatus("open");

    expect(server.listAlertKinds(install)).toEqual(["reopened"]);
  });
});

describe("history", () => {
  test("it lists the delivered alerts, newest first", async () => {
    const install = await createSubscriber();
    await server.changeStatus("closed");
    await server.advanceTime(MINUTE_MS);
    await server.changeStatus("open");

    expect(await install.getAlerts()).toEqual(
      server.listAlerts(install).reverse(),
    );
  });

  test("it omits an alert that was not accepted for the device", async () => {
    const install = await createSubscriber();
    server.apns.setFault(() => ({ status: 400, reason: "BadDeviceToken" }));
    await server.changeStatus("closed");

    expect(await install.getAlerts()).toEqual([]);
  });

  test("it omits the alerts of other installs", async () => {
    await createSubscriber();
    const other = await server.createInstall();
    await server.changeStatus("closed");

    expect(await other.getAlerts()).toEqual([]);
  });
});
