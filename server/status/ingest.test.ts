import { DAY_MS, MINUTE_MS } from "@bascule/domain/time/durations";
import { sql } from "kysely";

import {
  buildClosure,
  getTestInstant,
  getTestTimeMs,
} from "@/dev/builders/domainBuilders";
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

import { saveClosures } from "./closureRepository";
import { CLOSURE_RETENTION_MS } from "./closureRetention";

const BRIDGE_ID = "carlton-st";

let server: TestServer;

afterEach(() => server.stop());

function buildClosures(durationsInMinutes: number[]) {
  return durationsInMinutes.map((minutes, index) =>
    buildClosure({
      startedAt: getTestInstant(-120 * (index + 1)),
      durationSec: minutes * 60,
    }),
  );
}

/** Carlton St has closed for 10, 14 and 20 minutes. */
async function startWithHistory(options: TestServerOptions = {}) {
  server = await startTestServer({
    prepare: ({ database }) =>
      saveClosures(database, buildClosures([10, 14, 20])),
    ...options,
  });
}

function closeBridge(statusText = "Unavailable (Raising)") {
  server.seaway.setBridge(BRIDGE_ID, { statusText });
  return server.waitForBridge(BRIDGE_ID, { status: "closed" });
}

function openBridge() {
  server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
  return server.waitForBridge(BRIDGE_ID, { status: "open" });
}

function loadClosureRows() {
  return server.database.selectFrom("closures").selectAll().execute();
}

test("the first reads give 15 open bridges", async () => {
  server = await startTestServer();
  const { bridges } = await server.getSnapshot();
  expect(bridges.map(({ status }) => status)).toEqual(Array(15).fill("open"));
});

test("a closure is estimated from the stored history", async () => {
  await startWithHistory();
  expect(await closeBridge()).toMatchObject({
    predictionLow: getTestInstant(12),
    predictedReopenAt: getTestInstant(14),
    predictionHigh: getTestInstant(17),
  });
});

test("maintenance and unmeasured closures do not displace the sample", async () => {
  const newerClosures = Array.from({ length: 40 }, (_, index) =>
    buildClosure({
      startedAt: getTestInstant(-index - 20),
      ...(index % 2 ? { reason: "maintenance" } : { durationSec: null }),
    }),
  );
  await startWithHistory();
  await saveClosures(server.database, newerClosures);
  expect((await closeBridge()).predictionHigh).toBe(getTestInstant(17));
});

test("a closure is stored when it starts", async () => {
  server = await startTestServer();
  await closeBridge();
  expect(await loadClosureRows()).toMatchObject([
    { bridgeId: BRIDGE_ID, endedAt: null },
  ]);
});

test("a reopening completes the closure record", async () => {
  server = await startTestServer();
  await closeBridge();
  await server.advanceWithReads(12 * MINUTE_MS);
  await openBridge();
  expect((await server.getSnapshot()).recentClosures).toMatchObject([
    {
      startedAt: getTestInstant(0),
      endedAt: getTestInstant(12),
      durationSec: 720,
    },
  ]);
});

test("the snapshot has the last five closures of a bridge, newest first", async () => {
  const closures = buildClosures([1, 2, 3, 4, 5, 6]);
  server = await startTestServer({
    prepare: ({ database }) => saveClosures(database, closures),
  });
  expect((await server.getSnapshot()).recentClosures).toEqual(
    closures.slice(0, 5),
  );
});

test("the estimate becomes overdue while the page cannot be read", async () => {
  await startWithHistory();
  await closeBridge();
  await server.advanceWithReads(16 * MINUTE_MS);
  server.seaway.setFault("all", "hang");
  server.advanceClock(2 * MINUTE_MS);
  const bridge = await server.waitForBridge(BRIDGE_ID, { isOverdue: true });
  expect(bridge.predictedReopenAt).toBe(getTestInstant(23));
});

test("'Data unavailable' is unknown and starts no closure", async () => {
  server = await startTestServer();
  server.seaway.setBridge(BRIDGE_ID, { statusText: "Data unavailable" });
  await server.waitForBridge(BRIDGE_ID, { status: "unknown" });
  expect(await loadClosureRows()).toEqual([]);
});

test("an outage has its announced end and no estimate", async () => {
  await startWithHistory();
  const window = { startsAt: getTestInstant(0), endsAt: getTestInstant(4320) };
  server.seaway.setMaintenance(BRIDGE_ID, [window]);
  expect(await closeBridge("Unavailable (bridge outage)")).toMatchObject({
    closureReason: "maintenance",
    predictedReopenAt: null,
    maintenanceWindows: [window],
  });
});

test("an arrival time that shifts does not restart the closure", async () => {
  server = await startTestServer();
  await closeBridge();
  await server.advanceWithReads(MINUTE_MS);
  server.seaway.setBridge(BRIDGE_ID, {
    statusText: "Unavailable (Raising)",
    nextArrivalAtMs: getTestTimeMs(9),
  });
  const bridge = await server.waitForBridge(BRIDGE_ID, {
    nextLiftAt: getTestInstant(9),
  });
  expect(bridge.closedAt).toBe(getTestInstant(0));
});

test("a status that is unchanged for days is fresh and keeps its change time", async () => {
  server = await startTestServer();
  server.advanceClock(3 * DAY_MS);
  await server.waitForReads();
  expect(await server.getBridge(BRIDGE_ID)).toMatchObject({
    statusChangedAt: getTestInstant(0),
    updatedAt: getTestInstant(3 * 24 * 60),
  });
});

test("a restart during a closure keeps its start and its duration", async () => {
  server = await startTestServer();
  await closeBridge();
  await server.stopInstance();
  server.advanceClock(MINUTE_MS);
  server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
  const restarted = await server.startInstance();
  await restarted.waitForBridge(BRIDGE_ID, { status: "open" });
  expect(await loadClosureRows()).toMatchObject([{ durationSec: 60 }]);
});

test("a closure that ended during a long stop has no duration", async () => {
  server = await startTestServer();
  await closeBridge();
  await server.stopInstance();
  server.advanceClock(60 * MINUTE_MS);
  server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
  const restarted = await server.startInstance();
  await restarted.waitForBridge(BRIDGE_ID, { status: "open" });
  expect(await loadClosureRows()).toMatchObject([{ durationSec: null }]);
});

test("a restart does not make a stored status fresh", async () => {
  server = await startTestServer();
  await server.stopInstance();
  server.advanceClock(60 * MINUTE_MS);
  server.seaway.setFault("all", "error");
  const restarted = await server.startInstance();
  expect((await restarted.getBridge(BRIDGE_ID)).updatedAt).toBe(
    getTestInstant(0),
  );
});

test.each([
  ["is damaged", { state: '{"bridge":{"status":"open"}}' }],
  ["has another version", { version: 0 }],
])("a stored state that %s is unknown", async (_description, values) => {
  server = await startTestServer();
  await server.stopInstance();
  await server.database
    .updateTable("bridgeStates")
    .set(values)
    .where("bridgeId", "=", BRIDGE_ID)
    .execute();
  server.seaway.setFault("all", "error");
  const { bridges } = await (await server.startInstance()).getSnapshot();
  const unknownBridges = bridges.filter(({ status }) => status === "unknown");
  expect(unknownBridges).toMatchObject([{ id: BRIDGE_ID }]);
});

describe("when the transaction of a change fails", () => {
  beforeEach(async () => {
    server = await startTestServer();
    await sql`alter table closures add constraint reject_rows check (false)`.execute(
      server.database,
    );
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    await waitUntil(() => server.countLogs("reject_rows") > 0);
  });

  test("the old status ages", async () => {
    server.advanceClock(10 * MINUTE_MS);
    await server.waitForBridge("main-st", { updatedAt: getTestInstant(10) });
    expect((await server.getBridge(BRIDGE_ID)).updatedAt).toBe(
      getTestInstant(0),
    );
  });

  test("a later read stores the change", async () => {
    await sql`alter table closures drop constraint reject_rows`.execute(
      server.database,
    );
    await server.waitForBridge(BRIDGE_ID, { status: "closed" });
    expect(await loadClosureRows()).toHaveLength(1);
  });
});

test("only closures that ended before the retention period are deleted", async () => {
  const limitMinutes = -CLOSURE_RETENTION_MS / MINUTE_MS;
  const kept = buildClosure({ startedAt: getTestInstant(limitMinutes) });
  const expired = buildClosure({
    startedAt: getTestInstant(limitMinutes - 15),
  });
  server = await startTestServer({
    prepare: ({ database }) => saveClosures(database, [kept, expired]),
  });
  await waitUntil(async () => (await loadClosureRows()).length < 2);
  expect(await loadClosureRows()).toMatchObject([{ id: kept.id }]);
});
