import type { Bridge } from "@bascule/domain/schemas/bridge";

import {
  buildBridge,
  buildClosure,
  buildReading,
  buildVessel,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import {
  buildHeartbeat,
  buildSnapshot,
  listFeedEvents,
  type FeedState,
} from "./feedState";

function buildState(
  bridges: Bridge[],
  overrides: Partial<FeedState> = {},
): FeedState {
  return {
    bridgeStates: bridges.map((bridge) => ({
      bridge,
      lastRead: {
        reading: buildReading(),
        readAtMs: Date.parse(bridge.updatedAt),
      },
      lastKnown: null,
      closure: null,
      reopenedAtMs: null,
    })),
    vessels: [],
    recentClosures: [],
    lastAisMessageAtMs: null,
    ...overrides,
  };
}

describe("listFeedEvents", () => {
  const previous = buildState([buildBridge()], {
    vessels: [buildVessel()],
    recentClosures: [buildClosure()],
  });

  test("an equal state gives no event", () => {
    const next = JSON.parse(JSON.stringify(previous));
    expect(listFeedEvents(previous, next)).toEqual([]);
  });

  test("a read 30 seconds later gives no event", () => {
    const next = buildState([buildBridge({ updatedAt: getTestInstant(0.5) })]);
    expect(listFeedEvents(previous, next)).toEqual([]);
  });

  test("a read after a longer gap is an update", () => {
    const bridge = buildBridge({ updatedAt: getTestInstant(0.52) });
    expect(listFeedEvents(previous, buildState([bridge]))).toEqual([
      { type: "bridge.updated", bridge },
    ]);
  });

  test("a vessel is sent before the bridge that names it", () => {
    const vessel = buildVessel({ speedKn: 6 });
    const bridge = buildBridge({ causeVesselMmsi: vessel.mmsi });
    const next = buildState([bridge], { vessels: [vessel] });
    expect(listFeedEvents(previous, next)).toEqual([
      { type: "vessel.moved", vessel },
      { type: "bridge.updated", bridge },
    ]);
  });

  test("only a new closure is sent", () => {
    const closure = buildClosure({ startedAt: getTestInstant(-14) });
    const next = { ...previous, recentClosures: [closure, buildClosure()] };
    expect(listFeedEvents(previous, next)).toEqual([
      { type: "closure.ended", closure },
    ]);
  });
});

describe("buildHeartbeat", () => {
  test("a region is as old as its oldest bridge", () => {
    const state = buildState([
      buildBridge({ id: "carlton-st" }),
      buildBridge({ id: "lakeshore-rd", updatedAt: getTestInstant(-9) }),
    ]);
    expect(buildHeartbeat(state, TEST_NOW_MS).regions).toEqual([
      { id: "st-catharines", updatedAt: getTestInstant(-9) },
    ]);
  });

  test("a region that has never been read is omitted", () => {
    const state = buildState([buildBridge()]);
    state.bridgeStates[0]!.lastRead = null;
    expect(buildHeartbeat(state, TEST_NOW_MS).regions).toEqual([]);
  });

  test.each([
    ["never", null, false],
    ["15 minutes ago", getTestTimeMs(-15), true],
    ["over 15 minutes ago", getTestTimeMs(-15) - 1, false],
  ])("the last AIS message was %s", (_age, lastAisMessageAtMs, expected) => {
    const state = buildState([], { lastAisMessageAtMs });
    expect(buildHeartbeat(state, TEST_NOW_MS).hasVesselPositions).toBe(
      expected,
    );
  });
});

test("the snapshot omits a vessel whose position has expired", () => {
  const state = buildState([], { vessels: [buildVessel()] });
  expect(buildSnapshot(state, getTestTimeMs(16)).vessels).toEqual([]);
});
