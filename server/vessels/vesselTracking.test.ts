import { MINUTE_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

import {
  startStandInAisReceiver,
  type StandInAisReceiver,
} from "@/dev/ais/standInAisReceiver";
import { buildVessel, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  buildChannelVessel,
  TEST_BRIDGE_ID,
  TEST_MMSI,
} from "@/dev/builders/vesselBuilders";
import { connectToFeed } from "@/dev/testing/feedConnection";
import type { ServerProbe } from "@/dev/testing/serverProbe";
import { startTestServer, type TestServer } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

import { loadAccuracyRecords } from "../accuracy/accuracyRepository";

/** 185.2 m per minute. */
const SPEED_KN = 6;
const TOLERANCE_MS = 2000;

let receiver: StandInAisReceiver;
let server: TestServer;

beforeEach(async () => {
  receiver = await startStandInAisReceiver();
  server = await startTestServer({
    environment: { AIS_TCP_ADDRESSES: receiver.address },
  });
});

afterEach(async () => {
  await server.stop();
  await receiver.stop();
});

/** Reports the ship `minuteCount` minutes before the span, and waits for it. */
async function reportShip(minuteCount: number, probe: ServerProbe = server) {
  const distanceMeters = minuteCount * 185.2;
  receiver.sendVessel(
    buildChannelVessel({ distanceMeters, speedKn: SPEED_KN }),
  );
  await waitUntil(async () => {
    const { vessels } = await probe.getSnapshot();
    return vessels[0]?.reportedAt === formatInstant(server.clock());
  });
}

async function closeBridge() {
  server.seaway.setBridge(TEST_BRIDGE_ID, {
    statusText: "Unavailable (Raising)",
  });
  return server.waitForBridge(TEST_BRIDGE_ID, { status: "closed" });
}

async function reopenBridge() {
  server.seaway.setBridge(TEST_BRIDGE_ID, { statusText: "Available" });
  await server.waitForBridge(TEST_BRIDGE_ID, { status: "open" });
}

/** A 4-minute lift that starts 1 minute before the ship passes. */
async function runLift() {
  await reportShip(1);
  await closeBridge();
  await server.advanceWithReads(2 * MINUTE_MS);
  await reportShip(-1);
  await server.advanceWithReads(2 * MINUTE_MS);
  await reopenBridge();
}

function expectInstantIn(instant: string | null, durationMs: number) {
  const errorMs = Date.parse(instant ?? "") - server.clock() - durationMs;
  expect(Math.abs(errorMs)).toBeLessThan(TOLERANCE_MS);
}

test("a reported vessel reaches the feed in at most 300 bytes", async () => {
  const connection = await connectToFeed(server.url);
  const vessel = buildVessel({ name: "W".padEnd(20, "a"), type: "passenger" });
  receiver.sendVessel(vessel);
  const event = await waitUntil(() =>
    connection.events.find(({ type }) => type === "vessel.moved"),
  );
  expect(event).toEqual({ type: "vessel.moved", vessel });
  expect(Buffer.byteLength(JSON.stringify(event))).toBeLessThanOrEqual(300);
});

test("a position leaves the snapshot after 15 minutes", async () => {
  await reportShip(60);
  server.advanceClock(16 * MINUTE_MS);
  await waitUntil(
    async () => (await server.getSnapshot()).vessels.length === 0,
  );
});

test("an approaching ship warns while the page says available", async () => {
  await reportShip(10.4);
  const bridge = await server.waitForBridge(TEST_BRIDGE_ID, {
    status: "closing_soon",
    causeVesselMmsi: TEST_MMSI,
  });
  expectInstantIn(bridge.closingEtaAt, 5 * MINUTE_MS);
});

test("a closure names its ship and projects the reopening", async () => {
  await reportShip(5);
  const bridge = await closeBridge();
  const { vessels } = await server.getSnapshot();
  const cause = vessels.find(({ mmsi }) => mmsi === bridge.causeVesselMmsi);
  expect(cause?.name).toBe("Northern Lark");
  expectInstantIn(bridge.trackedReopenAt, 5 * MINUTE_MS + 200_000);
});

test("a receiver outage keeps the cause and withdraws the projection", async () => {
  await reportShip(8);
  await closeBridge();
  receiver.disconnectClients();
  await server.advanceWithReads(3 * MINUTE_MS);
  await server.waitForBridge(TEST_BRIDGE_ID, {
    causeVesselMmsi: TEST_MMSI,
    trackedReopenAt: null,
  });
});

test("three lifts teach the lift distance and the clearance time", async () => {
  for (let liftIndex = 0; liftIndex < 3; liftIndex += 1) {
    await runLift();
    await server.advanceWithReads(MINUTE_MS);
  }
  await reportShip(6);
  const warnedBridge = await server.waitForBridge(TEST_BRIDGE_ID, {
    status: "closing_soon",
  });
  expectInstantIn(warnedBridge.closingEtaAt, 5 * MINUTE_MS);
  expectInstantIn((await closeBridge()).trackedReopenAt, 9 * MINUTE_MS);
});

test("a restart during a closure keeps the track and the lift's start", async () => {
  await reportShip(0.5);
  await closeBridge();
  await server.stopInstance();
  receiver.disconnectClients();
  server.advanceClock(MINUTE_MS);
  const instance = await server.startInstance();
  await reportShip(-0.5, instance);
  server.seaway.setBridge(TEST_BRIDGE_ID, { statusText: "Available" });
  await instance.waitForBridge(TEST_BRIDGE_ID, { status: "open" });
  expect(
    await server.database.selectFrom("liftSamples").selectAll().execute(),
  ).toMatchObject([
    {
      liftDistanceMeters: expect.closeTo(93, -1),
      clearanceMs: expect.closeTo(30_000, -3),
    },
  ]);
});

test("the estimates and the warning of a closure are stored", async () => {
  await reportShip(2);
  await server.waitForBridge(TEST_BRIDGE_ID, { status: "closing_soon" });
  await server.advanceWithReads(MINUTE_MS);
  await runLift();
  const { closures, warnings } = await loadAccuracyRecords(
    server.database,
    TEST_NOW_MS,
  );
  expect(closures).toMatchObject([
    { estimates: [{ history: null, trackedReopenAtMs: expect.any(Number) }] },
  ]);
  expect(warnings).toMatchObject([
    {
      source: "vessel",
      outcome: "closed",
      durationMs: MINUTE_MS,
      closureId: closures[0].id,
    },
  ]);
});

test("a withdrawn warning from the page is stored as such", async () => {
  server.seaway.setBridge(TEST_BRIDGE_ID, {
    statusText: "Available (Raising Soon)",
  });
  await server.waitForBridge(TEST_BRIDGE_ID, { status: "closing_soon" });
  await reopenBridge();
  const { warnings } = await loadAccuracyRecords(server.database, TEST_NOW_MS);
  expect(warnings).toMatchObject([{ source: "feed", outcome: "withdrawn" }]);
});
