import { UNKNOWN_IDENTITY } from "@bascule/domain/vessels/vesselReports";

import { getTestTimeMs, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  buildReport,
  buildTrack,
  TEST_MMSI,
  type ReportOptions,
} from "@/dev/builders/vesselBuilders";

import type { AisMessage } from "./aisMessage";
import {
  createVesselStore,
  MAX_IDENTITY_COUNT,
  MAX_TRACK_COUNT,
} from "./vesselStore";

function buildPositionMessage(
  options: Partial<ReportOptions> = {},
): AisMessage {
  const position = buildReport({ distanceMeters: 900, ...options });
  return { mmsi: position.mmsi, position, identity: UNKNOWN_IDENTITY };
}

function buildNameMessage(mmsi = TEST_MMSI): AisMessage {
  return { mmsi, position: null, identity: { name: "Wren", type: null } };
}

function createStoreWith(...messages: AisMessage[]) {
  const store = createVesselStore([]);
  messages.forEach(store.applyMessage);
  return store;
}

function listMmsis(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(400_000_000 + index),
  );
}

test.each([
  ["before", [buildNameMessage(), buildPositionMessage()]],
  ["after", [buildPositionMessage(), buildNameMessage()]],
])("a name that arrives %s the position is applied", (_, messages) => {
  expect(createStoreWith(...messages).listTracks()[0].vessel.name).toBe("Wren");
});

test("a message with only the type keeps the name", () => {
  const store = createStoreWith(buildNameMessage(), {
    ...buildNameMessage(),
    identity: { name: null, type: "tug" },
  });
  expect(store.getIdentity(TEST_MMSI)).toEqual({ name: "Wren", type: "tug" });
});

test.each([
  [43.4, 1],
  [43.41, 0],
])("a position at latitude %d gives %d tracks", (lat, trackCount) => {
  const store = createStoreWith(buildPositionMessage({ lat }));
  expect(store.listTracks()).toHaveLength(trackCount);
});

test.each([
  [4999, 0],
  [5000, 1],
])("%d ms after a publication, %d updates are due", (elapsedMs, trackCount) => {
  const store = createStoreWith(buildPositionMessage());
  store.markPublished(store.listTracks(), TEST_NOW_MS);
  store.applyMessage(buildPositionMessage({ distanceMeters: 895 }));
  store.applyMessage(buildPositionMessage({ distanceMeters: 890 }));
  expect(store.listPublishableTracks(TEST_NOW_MS + elapsedMs)).toHaveLength(
    trackCount,
  );
});

test("a report that arrives during a publication stays due", () => {
  const store = createStoreWith(buildPositionMessage());
  const tracks = store.listPublishableTracks(TEST_NOW_MS);
  store.applyMessage(buildPositionMessage({ distanceMeters: 890 }));
  store.markPublished(tracks, TEST_NOW_MS);
  expect(store.listPublishableTracks(getTestTimeMs(1))).toHaveLength(1);
});

test("a stored track is not published again", () => {
  const store = createVesselStore([buildTrack([{ distanceMeters: 900 }])]);
  expect(store.listPublishableTracks(TEST_NOW_MS)).toEqual([]);
});

test("an expired track is deleted, and its name is kept", () => {
  const store = createVesselStore([buildTrack([{ distanceMeters: 900 }])]);
  store.deleteExpiredTracks(getTestTimeMs(16));
  expect(store.listTracks()).toEqual([]);
  expect(store.getIdentity(TEST_MMSI).name).toBe("Northern Lark");
});

test("above the track limit, the least recently reported vessel is evicted", () => {
  const mmsis = listMmsis(MAX_TRACK_COUNT + 1);
  const store = createStoreWith(
    ...mmsis.map((mmsi) => buildPositionMessage({ mmsi })),
  );
  expect(store.listTracks().map(({ vessel }) => vessel.mmsi)).toEqual(
    mmsis.slice(1),
  );
});

describe("above the identity limit", () => {
  const mmsis = listMmsis(MAX_IDENTITY_COUNT + 1);
  const store = createStoreWith(
    buildNameMessage(),
    buildPositionMessage(),
    ...mmsis.map((mmsi) => buildNameMessage(mmsi)),
  );

  test("the oldest name is evicted", () => {
    expect(store.getIdentity(mmsis[0]).name).toBeNull();
  });

  test("a tracked vessel keeps its name", () => {
    expect(store.getIdentity(TEST_MMSI).name).toBe("Wren");
  });
});
