import { pino } from "pino";

import { encodePosition, joinSentences } from "@/dev/ais/nmeaSentences";
import {
  startStandInAisReceiver,
  type StandInAisReceiver,
} from "@/dev/ais/standInAisReceiver";
import { buildVessel, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { waitUntil } from "@/dev/testing/waitUntil";

import { startAisConnection } from "./aisConnection";
import { startAisIngest } from "./aisIngest";
import { createVesselStore } from "./vesselStore";

const clock = () => TEST_NOW_MS;
const services: { stop(): unknown }[] = [];

async function startReceiver(port?: number) {
  const receiver = await startStandInAisReceiver({ port });
  services.push(receiver);
  return receiver;
}

function startIngest(...receivers: StandInAisReceiver[]) {
  const store = createVesselStore([]);
  const ingest = startAisIngest({
    addresses: receivers.map(({ port }) => ({ host: "127.0.0.1", port })),
    store,
    clock,
    logger: pino({ enabled: false }),
  });
  services.push(ingest);
  const waitForTrackCount = (count: number) =>
    waitUntil(() => store.listTracks().length === count);
  return { ...ingest, waitForTrackCount };
}

afterEach(async () => {
  for (const service of services.splice(0).reverse()) await service.stop();
});

test("bad lines are counted and skipped", async () => {
  const receiver = await startReceiver();
  const ingest = startIngest(receiver);
  await waitUntil(receiver.getClientCount);
  const lines = [
    "noise",
    "",
    "x".repeat(200_000),
    encodePosition(buildVessel()),
  ];
  receiver.sendText(joinSentences(lines));
  await ingest.waitForTrackCount(1);
  expect(ingest.getLineCounts()).toEqual({
    message: 1,
    ignored: 0,
    invalid: 2,
  });
});

test("a bad line is not a sign of reception", async () => {
  const receiver = await startReceiver();
  const ingest = startIngest(receiver);
  await waitUntil(receiver.getClientCount);
  receiver.sendText("noise\r\n");
  await waitUntil(() => ingest.getLineCounts().invalid);
  expect(ingest.getLastMessageAtMs()).toBeNull();
});

test("the vessels of two sources are combined", async () => {
  const receivers = [await startReceiver(), await startReceiver()];
  receivers[0].sendVessel(buildVessel());
  receivers[1].sendVessel(buildVessel({ mmsi: "316000002" }));
  await startIngest(...receivers).waitForTrackCount(2);
});

test("reconnects after the receiver closes the connection", async () => {
  const receiver = await startReceiver();
  const ingest = startIngest(receiver);
  await waitUntil(receiver.getClientCount);
  receiver.sendText("!AIVDM,1,1,,A,1");
  receiver.disconnectClients();
  receiver.sendVessel(buildVessel());
  await ingest.waitForTrackCount(1);
  expect(ingest.getLineCounts().invalid).toBe(0);
});

describe("a connection", () => {
  function startLoggedConnection(port: number, inactivityTimeoutMs = 60_000) {
    const logLines: string[] = [];
    const connection = startAisConnection({
      address: { host: "127.0.0.1", port },
      clock,
      logger: pino({}, { write: (line) => logLines.push(line) }),
      onLine: jest.fn(),
      timeouts: {
        inactivityTimeoutMs,
        minReconnectDelayMs: 5,
        maxReconnectDelayMs: 20,
      },
    });
    services.push(connection);
    return (message: string) =>
      logLines
        .map((line) => JSON.parse(line))
        .filter(({ msg }) => msg === message);
  }

  test("that is silent is opened again", async () => {
    const { port } = await startReceiver();
    const listLogEntries = startLoggedConnection(port, 20);
    await waitUntil(() => listLogEntries("AIS connection opened").length >= 2);
  });

  test("that is refused is retried with a capped backoff until it opens", async () => {
    const stoppedReceiver = await startStandInAisReceiver();
    await stoppedReceiver.stop();
    const listLogEntries = startLoggedConnection(stoppedReceiver.port);
    await waitUntil(() => listLogEntries("AIS connection closed").length >= 4);
    await waitUntil((await startReceiver(stoppedReceiver.port)).getClientCount);
    const delaysMs = listLogEntries("AIS connection closed").map(
      (entry) => entry.reconnectDelayMs,
    );
    expect(delaysMs.slice(0, 4)).toEqual([5, 10, 20, 20]);
  });
});
