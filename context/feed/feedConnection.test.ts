import { HEARTBEAT_INTERVAL_MS } from "@bascule/domain/schemas/feed";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import { REQUEST_TIMEOUT_MS } from "@/config/httpClient";
import {
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { createScriptedFeed } from "@/dev/standIns/scriptedFeed";
import type { AppServices } from "@/services/appServices";
import type { SnapshotResponse } from "@/services/feed/feedSource";

import {
  createFeedConnector,
  getRetryDelayMs,
  MAX_RETRY_DELAY_MS,
  SILENCE_TIMEOUT_MS,
} from "./feedConnection";
import { loadFeedStore } from "./feedStore";

async function createFixture() {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  const feed = createScriptedFeed(buildSnapshot(), Date.now);
  const services = {
    clock: Date.now,
    storage: createMemoryStorage(),
    feedSource: feed,
    isOnline: { getValue: () => true },
  } as unknown as AppServices;
  const store = await loadFeedStore({ services, reportSaveFailure: jest.fn() });
  const connector = createFeedConnector(store, services, "install-id");
  return {
    feed,
    store,
    connector,
    getCarlton: () => store.getState().bridgesById["carlton-st"],
    getListener: () => [...feed.listeners][0]!,
    async connect() {
      void connector.openConnection();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

afterEach(() => jest.clearAllTimers());

describe("getRetryDelayMs", () => {
  test("doubles up to its limit", () => {
    expect(
      [0, 1, 2, 3, 4, 50].map((count) => getRetryDelayMs(count, 1)),
    ).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  test("is at least half of the full delay", () => {
    expect(getRetryDelayMs(2, 0)).toBe(2000);
  });
});

test("reconnects within a second of a lost connection", async () => {
  const { store, connect, getListener } = await createFixture();
  await connect();
  getListener().onClose();
  await jest.advanceTimersByTimeAsync(1000);
  expect(store.getState().connection).toBe("live");
});

test("backs off while the server is unreachable", async () => {
  const { feed, connect } = await createFixture();
  feed.fault = "unreachable";
  await connect();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(feed.connectionCount).toBeGreaterThanOrEqual(8);
  expect(feed.connectionCount).toBeLessThanOrEqual(12);
});

test("abandons a connection that never answers", async () => {
  const { feed, store, connect } = await createFixture();
  feed.fault = "silent";
  await connect();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(store.getState().connection).toBe("unreachable");
});

test("abandons a connection whose heartbeats stop", async () => {
  const { feed, store, connect } = await createFixture();
  await connect();
  feed.fault = "silent";
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);
  expect(store.getState().connection).toBe("live");
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().connection).toBe("unreachable");
});

test("keeps an unchanged bridge fresh through heartbeats", async () => {
  const { connect, getCarlton } = await createFixture();
  await connect();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(getCarlton()?.updatedAt).toBe(getTestInstant(10));
});

test("shows a bridge with an invalid state as unknown", async () => {
  const { connect, getCarlton, getListener } = await createFixture();
  await connect();
  getListener().onInvalidBridge("carlton-st");
  expect(getCarlton()?.status).toBe("unknown");
});

test("does not refresh a bridge whose last state was invalid", async () => {
  const { connect, getCarlton, getListener } = await createFixture();
  await connect();
  getListener().onInvalidBridge("carlton-st");
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getCarlton()?.updatedAt).toBe(getTestInstant(0));
});

test("does not set the clock from a response to a closed connection", async () => {
  const { feed, store, connector, connect } = await createFixture();
  let respond = (_response: SnapshotResponse) => {};
  feed.fault = "silent";
  feed.fetchSnapshot = () => new Promise((resolve) => (respond = resolve));
  await connect();
  connector.closeConnection();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  respond({ snapshot: buildSnapshot(), serverTimeMs: TEST_NOW_MS });
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().getNowMs()).toBe(Date.now());
});

test("does not refresh a bridge that a new connection has not sent", async () => {
  const { feed, connect, getCarlton, getListener } = await createFixture();
  await connect();
  feed.fault = "silent";
  await connect();
  getListener().onEvent({
    type: "heartbeat",
    serverTime: getTestInstant(1),
    regions: [{ id: "st-catharines", updatedAt: getTestInstant(1) }],
    hasVesselPositions: true,
  });
  expect(getCarlton()?.updatedAt).toBe(getTestInstant(0));
});

test("keeps socket data that is newer than a late snapshot", async () => {
  const { feed, connect, getCarlton } = await createFixture();
  let respond = (_response: SnapshotResponse) => {};
  feed.fetchSnapshot = () => new Promise((resolve) => (respond = resolve));
  await connect();
  feed.emit({ type: "bridge.updated", bridge: buildClosedBridge() });
  respond({ snapshot: buildSnapshot(), serverTimeMs: null });
  await jest.advanceTimersByTimeAsync(0);
  expect(getCarlton()?.status).toBe("closed");
});

test("repeats a failed snapshot request at the next heartbeat", async () => {
  const { feed, store, connect } = await createFixture();
  jest
    .spyOn(feed, "fetchSnapshot")
    .mockRejectedValueOnce(new Error("No response"));
  await connect();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  expect(store.getState().hasSnapshot).toBe(true);
});

test("follows the snapshot on a network that blocks sockets", async () => {
  const { feed, connect, getCarlton } = await createFixture();
  feed.connect = () => () => {};
  await connect();
  feed.snapshot = buildSnapshot({
    bridges: [buildClosedBridge({ updatedAt: getTestInstant(0.1) })],
  });
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + MAX_RETRY_DELAY_MS);
  expect(getCarlton()?.status).toBe("closed");
});

test("does not retry after it is disconnected", async () => {
  const { feed, connector, connect } = await createFixture();
  feed.fault = "unreachable";
  await connect();
  connector.closeConnection();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(feed.connectionCount).toBe(1);
});
