import { HEARTBEAT_INTERVAL_MS } from "@bascule/domain/schemas/feed";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import { startStandInAisReceiver } from "@/dev/ais/standInAisReceiver";
import { buildVessel, getTestInstant } from "@/dev/builders/domainBuilders";
import {
  buildHelloMessage,
  connectToFeed,
  openFeedConnection,
  type FeedConnection,
} from "@/dev/testing/feedConnection";
import { startTestServer, type TestServer } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

import { HELLO_TIMEOUT_MS, MAX_FRAMES_PER_HEARTBEAT } from "./feedClient";

const BRIDGE_ID = "carlton-st";
const ABNORMAL_CLOSURE_CODE = 1006;

let server: TestServer;

afterEach(() => server.stop());

function changeStatus(
  feed: FeedConnection,
  statusText: string,
  expectedStatus: string,
) {
  server.seaway.setBridge(BRIDGE_ID, { statusText });
  return waitUntil(
    () => feed.listBridgeUpdates(BRIDGE_ID).at(-1)?.status === expectedStatus,
  );
}

/** Resolves when the server has also received the pong of `feed`. */
async function advanceToHeartbeat(feed: FeedConnection, durationMs: number) {
  const heartbeatCount = feed.listHeartbeats().length;
  server.advanceClock(durationMs);
  const heartbeat = await waitUntil(
    () => feed.listHeartbeats()[heartbeatCount],
  );
  await server.getHealth();
  return heartbeat;
}

function waitForConnectionCount(expectedCount: number) {
  return waitUntil(
    async () =>
      (await server.getHealth()).feedConnectionCount === expectedCount,
  );
}

describe("a client that has said hello", () => {
  let feed: FeedConnection;

  beforeEach(async () => {
    server = await startTestServer();
    feed = await connectToFeed(server.url);
  });

  test("receives every bridge, then the server time", () => {
    expect(feed.events).toMatchObject([
      ...Array(15).fill({ type: "bridge.updated" }),
      { type: "heartbeat", serverTime: getTestInstant(0) },
    ]);
  });

  test("receives each change once, and the ended closure", async () => {
    feed.events.length = 0;
    await changeStatus(feed, "Unavailable", "closed");
    await changeStatus(feed, "Available", "open");
    await waitUntil(() => feed.events.length >= 3);
    expect(feed.events).toMatchObject([
      { bridge: { status: "closed" } },
      { bridge: { status: "open" } },
      { type: "closure.ended", closure: { bridgeId: BRIDGE_ID } },
    ]);
  });

  test("receives heartbeats that do not advance a failing region", async () => {
    server.seaway.setFault("kahnawake", "error");
    await waitUntil(() => server.countLogs("Poll failed") > 0);
    const heartbeat = await advanceToHeartbeat(feed, 6 * MINUTE_MS);
    expect(heartbeat.serverTime).toBe(getTestInstant(6));
    expect(heartbeat.regions).toContainEqual({
      id: "kahnawake",
      updatedAt: getTestInstant(0),
    });
  });

  test("is told that the server is going away when it stops", async () => {
    await server.stopInstance();
    expect(await feed.closed).toBe(1001);
  });
});

describe("a faulty client, while another one keeps receiving changes", () => {
  let healthyFeed: FeedConnection;

  beforeEach(async () => {
    server = await startTestServer();
    healthyFeed = await connectToFeed(server.url);
  });

  afterEach(() => changeStatus(healthyFeed, "Unavailable", "closed"));

  test("is closed when it never says hello, and receives nothing", async () => {
    const feed = await openFeedConnection(server.url);
    await changeStatus(healthyFeed, "Available (Raising Soon)", "closing_soon");
    server.advanceClock(HELLO_TIMEOUT_MS + 1);
    expect(await feed.closed).toBe(1008);
    expect(feed.events).toEqual([]);
  });

  test.each([
    ["text that is not JSON", "{", 1008],
    ["a hello without an install id", '{"type":"hello"}', 1008],
    ["an oversized frame", buildHelloMessage().padEnd(1025), 1009],
    ["invalid UTF-8", Buffer.from([0xff]), 1007],
  ])("is closed when it sends %s", async (_description, data, expectedCode) => {
    const feed = await openFeedConnection(server.url);
    feed.socket.send(data, { binary: false });
    expect(await feed.closed).toBe(expectedCode);
  });

  test("is closed when it sends an unmasked frame", async () => {
    const feed = await openFeedConnection(server.url);
    feed.socket.send(buildHelloMessage(), { mask: false });
    expect(await feed.closed).toBe(1002);
  });

  test("receives the state once when it floods with hellos", async () => {
    const feed = await openFeedConnection(server.url);
    for (let count = 0; count < 1000; count += 1) {
      feed.socket.send(buildHelloMessage());
    }
    await feed.closed;
    expect(feed.listHeartbeats().length).toBeLessThanOrEqual(1);
  });

  test("is disconnected when it floods with pings", async () => {
    const feed = await connectToFeed(server.url);
    for (let count = 0; count <= MAX_FRAMES_PER_HEARTBEAT; count += 1) {
      feed.socket.ping();
    }
    expect(await feed.closed).toBe(ABNORMAL_CLOSURE_CODE);
  });

  test("is disconnected at the second heartbeat when it never reads", async () => {
    const feed = await connectToFeed(server.url);
    feed.socket.pause();
    await advanceToHeartbeat(healthyFeed, HEARTBEAT_INTERVAL_MS);
    await waitForConnectionCount(2);
    await advanceToHeartbeat(healthyFeed, HEARTBEAT_INTERVAL_MS);
    await waitForConnectionCount(1);
    feed.socket.terminate();
  });
});

describe("connection limits", () => {
  test("a connection over the instance's limit is refused with 503", async () => {
    server = await startTestServer({
      environment: { FEED_MAX_CONNECTIONS: "1" },
    });
    await connectToFeed(server.url);
    await expect(connectToFeed(server.url)).rejects.toThrow("503");
  });

  test("a connection over the limit of its address is refused with 429", async () => {
    server = await startTestServer({
      environment: { FEED_MAX_CONNECTIONS_PER_ADDRESS: "1" },
    });
    await connectToFeed(server.url);
    await expect(connectToFeed(server.url)).rejects.toThrow("429");
  });

  test("a closed connection no longer counts for its address", async () => {
    server = await startTestServer({
      environment: { FEED_MAX_CONNECTIONS_PER_ADDRESS: "1" },
    });
    (await connectToFeed(server.url)).socket.close();
    await waitForConnectionCount(0);
    await expect(connectToFeed(server.url)).resolves.toBeDefined();
  });
});

test("an AIS position reaches a client of the instance that does not ingest", async () => {
  const receiver = await startStandInAisReceiver();
  try {
    server = await startTestServer({
      environment: { AIS_TCP_ADDRESSES: receiver.address },
    });
    const feed = await connectToFeed((await server.startInstance()).url);
    receiver.sendVessel(buildVessel());
    const event = await waitUntil(() =>
      feed.events.find(({ type }) => type === "vessel.moved"),
    );
    expect(event).toMatchObject({ vessel: { mmsi: buildVessel().mmsi } });
  } finally {
    await receiver.stop();
  }
});
