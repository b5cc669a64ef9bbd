import { DAY_MS, HOUR_MS } from "@bascule/domain/time/durations";
import { sql } from "kysely";

import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { waitUntil } from "@/dev/testing/waitUntil";

import { deleteExpiredPushData } from "../push/pushRetention";

let server: PushTestServer;

beforeEach(async () => {
  server = await startPushTestServer();
});
afterEach(() => server.stop());

/** An install that has a row in every table. `secrets` identify it. */
async function createActiveInstall(platform: "ios" | "android" = "ios") {
  const install = await server.createInstall({ platform });
  const widgetToken = `widget-${platform}-token`;
  await install.subscribe(BRIDGE_ID);
  await install.registerWidgets([BRIDGE_ID], widgetToken);
  await server.changeStatus("closed");
  const activityToken = await install.startActivity(BRIDGE_ID);
  await server.waitForPushTasks();
  const { installId, pushToken } = install;
  return {
    ...install,
    secrets: [installId, pushToken, widgetToken, activityToken],
  };
}

/** Every row of every schema, including the job queue's, as text. */
async function dumpDatabase(): Promise<string> {
  const { rows } = await sql<{ dump: string }>`
    select query_to_xml(format('table %I.%I', schemaname, tablename), true, true, '')::text as dump
    from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.database);
  return rows.map(({ dump }) => dump).join("\n");
}

function findSecrets(text: string, secrets: string[]): string[] {
  return secrets.filter((secret) => text.includes(secret));
}

describe("Clear my data", () => {
  test("no row mentions the install or its tokens", async () => {
    const { sendRequest, secrets } = await createActiveInstall();
    expect(findSecrets(await dumpDatabase(), secrets)).toEqual(secrets);

    await sendRequest("DELETE", "");
    expect(findSecrets(await dumpDatabase(), secrets)).toEqual([]);
  });

  test("a push in flight does not bring a row back", async () => {
    const { sendRequest, secrets, pushToken } = await createActiveInstall();
    const unanswered = await server.createInstall();
    await unanswered.subscribe(BRIDGE_ID);
    server.apns.setFault((token) =>
      token === unanswered.pushToken ? "hang" : null,
    );
    await server.commitStatus("open");
    await waitUntil(() => server.listAlerts({ pushToken }).length === 2);
    await sendRequest("DELETE", "");
    await server.waitForPushTasks();

    expect(findSecrets(await dumpDatabase(), secrets)).toEqual([]);
    expect(server.logLines.join()).not.toContain("The push task failed");
  });
});

describe("logs", () => {
  test.each([
    ["ios", "apns", { status: 410, reason: "Unregistered" }],
    ["ios", "apns", "reset"],
    ["android", "fcm", { status: 404, reason: "UNREGISTERED" }],
    ["android", "fcm", "reset"],
  ] as const)(
    "on %s, %s fault %j logs no id or token",
    async (platform, service, fault) => {
      const { secrets } = await createActiveInstall(platform);
      server[service].setFault(() => fault);
      await server.changeStatus("open");

      const log = server.logLines.join();
      expect(log).toContain("Pushes were not accepted");
      expect(findSecrets(log, secrets)).toEqual([]);
    },
  );

  /** The error of a violated check constraint quotes the whole row. */
  async function refuseWrites(table: string): Promise<void> {
    await sql`alter table ${sql.table(table)} add check (false) not valid`.execute(
      server.database,
    );
  }

  test("a database error in a route logs no id or token", async () => {
    const { register, secrets } = await createActiveInstall();
    await refuseWrites("installs");
    await expect(register()).rejects.toThrow("internal_error");

    const log = server.logLines.join();
    expect(log).toContain("violates check constraint");
    expect(findSecrets(log, secrets)).toEqual([]);
  });

  test("a database error in a job logs no id or token", async () => {
    const { secrets } = await createActiveInstall();
    await refuseWrites("live_activities");
    await server.changeStatus("open");

    const log = server.logLines.join();
    expect(log).toContain("violates check constraint");
    expect(findSecrets(log, secrets)).toEqual([]);
  });
});

describe("retention", () => {
  async function countRowsAfter(
    table: "installs" | "alertDeliveries" | "liveActivities",
    elapsedMs: number,
  ): Promise<number> {
    const { database, clock } = server;
    await deleteExpiredPushData(database, clock() + elapsedMs);
    return (await database.selectFrom(table).selectAll().execute()).length;
  }

  test("delivery records are kept for 7 days", async () => {
    await createActiveInstall();

    expect(await countRowsAfter("alertDeliveries", 7 * DAY_MS)).toBe(1);
    expect(await countRowsAfter("alertDeliveries", 7 * DAY_MS + 1)).toBe(0);
  });

  test("an activity whose end was never accepted is kept for 5 hours", async () => {
    await createActiveInstall();

    expect(await countRowsAfter("liveActivities", 5 * HOUR_MS)).toBe(1);
    expect(await countRowsAfter("liveActivities", 5 * HOUR_MS + 1)).toBe(0);
  });

  test("an install without a token is kept for 90 days", async () => {
    await server.createInstall({ pushToken: null });

    expect(await countRowsAfter("installs", 90 * DAY_MS)).toBe(1);
    expect(await countRowsAfter("installs", 90 * DAY_MS + 1)).toBe(0);
  });

  test("an install with a device token or a widget token is kept", async () => {
    await server.createInstall();
    const widgetInstall = await server.createInstall({ pushToken: null });
    await widgetInstall.registerWidgets([BRIDGE_ID], "widget-token");

    expect(await countRowsAfter("installs", 365 * DAY_MS)).toBe(2);
  });

  test("the history omits an expired alert before it is deleted", async () => {
    const { getAlerts } = await createActiveInstall();
    server.advanceClock(7 * DAY_MS);
    expect(await getAlerts()).toHaveLength(1);

    server.advanceClock(1);
    expect(await getAlerts()).toEqual([]);
  });

  test("a request restarts the 90 days", async () => {
    const install = await server.createInstall({ pushToken: null });
    server.advanceClock(DAY_MS);
    await install.getAlerts();

    expect(await countRowsAfter("installs", 90 * DAY_MS)).toBe(1);
  });

  test("the server deletes expired rows by itself", async () => {
    const { installId } = await server.createInstall({ pushToken: null });
    server.advanceClock(91 * DAY_MS);

    await waitUntil(async () => !(await dumpDatabase()).includes(installId));
  });
});
