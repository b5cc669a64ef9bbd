import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import { sql } from "kysely";

import { commitReading } from "@/dev/push/commitReading";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { seedInstalls, seedSubscriptions } from "@/dev/push/seedInstalls";
import { startDatabaseProxy } from "@/dev/testing/databaseProxy";
import {
  startServerProcess,
  type ServerProcess,
} from "@/dev/testing/serverProcess";
import { waitUntil } from "@/dev/testing/waitUntil";

import { BATCH_SIZE } from "./pushBatches";

const SUBSCRIBER_COUNT = 2 * BATCH_SIZE + 100;

let server: PushTestServer;

async function seedSubscribers(count: number, platform?: DevicePlatform) {
  const installIds = await seedInstalls(server.database, count, platform);
  await seedSubscriptions(server.database, BRIDGE_ID, installIds);
}

function countDevices(deliveries: { token: string }[]): number {
  return new Set(deliveries.map(({ token }) => token)).size;
}

describe("in one process", () => {
  beforeEach(async () => {
    server = await startPushTestServer();
  });
  afterEach(() => server.stop());

  test("two instances send each alert once", async () => {
    await server.startPushInstance();
    await seedSubscribers(SUBSCRIBER_COUNT);
    await server.changeStatus("closed");
    await server.changeStatus("open");

    expect(server.apns.deliveries).toHaveLength(2 * SUBSCRIBER_COUNT);
    expect(countDevices(server.apns.deliveries)).toBe(SUBSCRIBER_COUNT);
  });

  test.each([
    ["ios", "apns", { status: 429, reason: "TooManyRequests" }],
    ["ios", "apns", "reset"],
    ["android", "fcm", { status: 503, reason: "UNAVAILABLE" }],
  ] as const)(
    "on %s, %s fault %j stops after one batch, then every device gets the alert once",
    async (platform, serviceName, fault) => {
      const service = server[serviceName];
      await seedSubscribers(BATCH_SIZE + 1, platform);
      service.setFault(() => fault);
      await server.changeStatus("closed");
      expect(service.attemptedTokens.length).toBeLessThanOrEqual(BATCH_SIZE);

      service.setFault(null);
      await waitUntil(async () => {
        await server.advanceTime(MINUTE_MS);
        return countDevices(service.deliveries) === BATCH_SIZE + 1;
      });
      expect(service.deliveries).toHaveLength(BATCH_SIZE + 1);
    },
  );

  test("iPhones get the alert while FCM hangs", async () => {
    await seedSubscribers(1, "android");
    await seedSubscribers(BATCH_SIZE + 1, "ios");
    server.fcm.setFault(() => "hang");
    await server.changeStatus("closed");

    expect(server.apns.deliveries).toHaveLength(BATCH_SIZE + 1);
  });

  test("a reopened stops between batches when the bridge closes again", async () => {
    await server.changeStatus("closed");
    await seedSubscribers(BATCH_SIZE + 1);
    const { attemptedTokens } = server.apns;
    server.apns.setFault((token) =>
      token === attemptedTokens[0] ? "hang" : null,
    );
    await server.commitStatus("open");
    await waitUntil(() => attemptedTokens.length > 0);
    await server.commitStatus("closed");
    server.apns.setFault(null);
    await server.waitForPushTasks();

    const reopenedDeliveries = server.apns.deliveries.filter(({ payload }) =>
      JSON.stringify(payload.body).includes('"kind":"reopened"'),
    );
    expect(reopenedDeliveries.length).toBeLessThanOrEqual(BATCH_SIZE);
  });

  test("an alert is not sent when its transaction rolls back", async () => {
    await seedSubscribers(1);
    await server.waitForPushTasks();
    await sql`
      alter table push_tasks add constraint refuse_widgets
      check (name <> 'reload_widgets') not valid
    `.execute(server.database);
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    await waitUntil(() => server.logLines.join().includes("refuse_widgets"));
    await server.waitForPushTasks();
    expect(server.apns.deliveries).toEqual([]);

    await sql`alter table push_tasks drop constraint refuse_widgets`.execute(
      server.database,
    );
    await server.changeStatus("closed");
    expect(server.apns.deliveries).toHaveLength(1);
  });

  test("/health reports which push services have credentials", async () => {
    const pushTransports = {
      ios: server.apns.createTransport(),
      android: null,
    };
    const instance = await server.startInstance({ pushTransports });

    expect((await instance.getHealth()).push).toMatchObject({
      apns: "on",
      fcm: "off",
    });
  });
});

describe("with the production entry point", () => {
  const processes: ServerProcess[] = [];

  async function startProcess(environment?: Record<string, string>) {
    const serverProcess = await startServerProcess({
      ...server.environment,
      ...server.apns.environment,
      ...server.fcm.environment,
      ...environment,
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  /** Delivers the second batch and leaves it unanswered. */
  async function closeBridgeAndStallSecondBatch(): Promise<void> {
    const { apns } = server;
    apns.setFault(() =>
      apns.deliveries.length < BATCH_SIZE ? null : "hang_after_delivery",
    );
    await server.commitStatus("closed");
    await waitUntil(() => apns.deliveries.length === 2 * BATCH_SIZE);
    apns.setFault(null);
  }

  function waitForEveryDevice() {
    const { deliveries } = server.apns;
    return waitUntil(() => countDevices(deliveries) === SUBSCRIBER_COUNT);
  }

  beforeEach(async () => {
    server = await startPushTestServer({ baseClock: Date.now });
    await server.stopInstance();
    await seedSubscribers(SUBSCRIBER_COUNT);
  });
  afterEach(async () => {
    await Promise.all(processes.splice(0).map(({ kill }) => kill()));
    await server.stop();
  });

  test("after SIGKILL, the restarted server repeats only the batch in flight", async () => {
    const firstProcess = await startProcess();
    await closeBridgeAndStallSecondBatch();
    await firstProcess.kill();
    await startProcess();
    await waitForEveryDevice();
    await server.waitForPushTasks();

    const { deliveries } = server.apns;
    expect(deliveries).toHaveLength(SUBSCRIBER_COUNT + BATCH_SIZE);
    const collapseIds = deliveries.map(
      ({ headers }) => headers["apns-collapse-id"],
    );
    expect(new Set(collapseIds)).toEqual(new Set([BRIDGE_ID]));
  });

  test("after SIGKILL and a reopening, a device with an unrecorded closed gets its reopened", async () => {
    const firstProcess = await startProcess();
    await closeBridgeAndStallSecondBatch();
    await firstProcess.kill();
    const closedDeliveries = server.apns.deliveries.splice(0);
    // This schedule is never active, so only the guarantee selects a device.
    const schedule = { weekdays: [], timeRanges: [] };
    await server.database
      .updateTable("subscriptions")
      .set({ schedule })
      .execute();
    await commitReading(server, BRIDGE_ID, "open");
    await startProcess();
    await server.waitForPushTasks();

    expect(new Set(server.apns.deliveries.map(({ token }) => token))).toEqual(
      new Set(closedDeliveries.map(({ token }) => token)),
    );
  });

  test("a database outage during a batch loses no alert", async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    try {
      const { getOutput } = await startProcess({ DATABASE_URL: proxy.url });
      await closeBridgeAndStallSecondBatch();
      proxy.interrupt();
      await waitUntil(() => getOutput().includes("Failed to complete jobs"));
      proxy.restore();

      await waitForEveryDevice();
    } finally {
      await proxy.stop();
    }
  });

  test("SIGTERM during an alert exits cleanly, and the restart sends the rest once", async () => {
    const firstProcess = await startProcess();
    const { apns } = server;
    apns.setFault(() => {
      if (apns.attemptedTokens.length === 1) firstProcess.sendSignal("SIGTERM");
      return null;
    });
    await server.commitStatus("closed");
    expect(await firstProcess.exited).toBe(0);
    await startProcess();
    await waitForEveryDevice();

    expect(apns.deliveries).toHaveLength(SUBSCRIBER_COUNT);
  });
});
