import { MINUTE_MS } from "@bascule/domain/time/durations";
import { sql } from "kysely";

import { getTestInstant } from "@/dev/builders/domainBuilders";
import { createInstallClient } from "@/dev/push/installClient";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import {
  startDatabaseProxy,
  type DatabaseProxy,
} from "@/dev/testing/databaseProxy";
import { connectToFeed } from "@/dev/testing/feedConnection";
import type { TestInstance } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

let server: PushTestServer;
let proxy: DatabaseProxy;
/** Reaches PostgreSQL through `proxy`. */
let instance: TestInstance;

beforeEach(async () => {
  server = await startPushTestServer();
  proxy = await startDatabaseProxy(server.databaseUrl);
  instance = await server.startPushInstance({ DATABASE_URL: proxy.url });
});

afterEach(async () => {
  proxy.restore();
  await server.stop();
  await proxy.stop();
});

async function interruptDatabase() {
  proxy.interrupt();
  await waitUntil(() => instance.countLogs("bascule-listener") > 0);
}

async function makeInstanceIngest() {
  await server.stopInstance();
  await waitUntil(() => instance.countLogs("Ingest started") > 0);
}

describe("the only instance", () => {
  beforeEach(makeInstanceIngest);

  test("serves its last state with its true age", async () => {
    await interruptDatabase();
    server.advanceClock(10 * MINUTE_MS);
    expect((await instance.getBridge(BRIDGE_ID)).updatedAt).toBe(
      getTestInstant(0),
    );
  });

  test("answers 503 on /health", async () => {
    await interruptDatabase();
    const response = await fetch(`${instance.url}/health`);
    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ database: "unavailable" });
  });

  test("answers 'unavailable' to a write", async () => {
    await interruptDatabase();
    await expect(createInstallClient(instance.url).register()).rejects.toThrow(
      '503 {"code":"unavailable"',
    );
  });

  test("delivers a closure that started during the outage", async () => {
    const install = createInstallClient(instance.url);
    await install.register();
    await install.subscribe(BRIDGE_ID);
    const feed = await connectToFeed(instance.url);
    await interruptDatabase();
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    proxy.restore();

    await waitUntil(() => feed.listBridgeUpdates(BRIDGE_ID).length === 2);
    await server.waitForPushTasks();
    expect(server.listAlertKinds(install)).toEqual(["closed"]);
  });

  test("completes a closure that ended during the outage", async () => {
    await server.changeStatus("closed");
    await interruptDatabase();
    server.advanceClock(MINUTE_MS);
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
    proxy.restore();

    const closure = await waitUntil(
      async () => (await instance.getSnapshot()).recentClosures[0],
    );
    expect(closure.durationSec).toBe(60);
  });

  test.each(["bascule-ingest", "bascule-listener"])(
    "recovers when PostgreSQL ends the %s session",
    async (sessionName) => {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${sessionName}
      `.execute(server.database);
      server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
      await instance.waitForBridge(BRIDGE_ID, { status: "closed" });
      expect(instance.countLogs(sessionName)).toBeGreaterThan(0);
    },
  );

  test("replaces connections that stop answering without closing", async () => {
    proxy.stallExistingConnections();
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    await instance.waitForBridge(BRIDGE_ID, { status: "closed" });
    await waitUntil(async () => (await instance.getHealth()).database === "ok");
  });

  test("delivers an alert after its connections stop answering", async () => {
    const install = createInstallClient(instance.url);
    await install.register();
    await install.subscribe(BRIDGE_ID);
    proxy.stallExistingConnections();
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    await waitUntil(() => server.listAlerts(install).length > 0, 50_000);
  });

  test("stops during an outage", async () => {
    await interruptDatabase();
    await expect(instance.stop()).resolves.toBeUndefined();
  });
});

describe("an instance that is cut off while another one ingests", () => {
  test("sends no heartbeat that confirms its outdated status", async () => {
    const feed = await connectToFeed(instance.url);
    proxy.stall();
    await server.commitStatus("closed");
    server.advanceClock(6 * MINUTE_MS);
    await server.waitForReads();

    const heartbeat = await waitUntil(() => feed.listHeartbeats()[1]);
    expect(heartbeat.regions).toMatchObject(
      Array(5).fill({ updatedAt: getTestInstant(0) }),
    );
  });

  test("sends the missed change when it reconnects", async () => {
    const feed = await connectToFeed(instance.url);
    await interruptDatabase();
    await server.commitStatus("closed");
    proxy.restore();

    const bridge = await waitUntil(() => feed.listBridgeUpdates(BRIDGE_ID)[1]);
    expect(bridge.status).toBe("closed");
  });
});
