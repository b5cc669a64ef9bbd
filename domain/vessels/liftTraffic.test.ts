import { getTestInstant, getTestTimeMs } from "@/dev/builders/domainBuilders";
import {
  buildActiveClosure,
  buildBridgeState,
  buildPassedTrack,
  buildStoppedTrack,
  buildTrack,
  TEST_BRIDGE_ID,
  TEST_MMSI,
} from "@/dev/builders/vesselBuilders";

import type { Bridge } from "../schemas/bridge";
import { assessVessels } from "./assessVessels";
import { DEFAULT_CALIBRATION } from "./calibration";
import type { VesselTrack } from "./vesselTrack";

const SECOND_MMSI = "316000002";
const OPPOSING_SHIP = { mmsi: SECOND_MMSI, direction: "downbound" } as const;
const CLEARANCE_MS = 200_000;

function assessClosedBridge(
  tracks: VesselTrack[],
  bridge: Partial<Bridge> = {},
  calibration = DEFAULT_CALIBRATION,
) {
  const closure = buildActiveClosure({ bridgeId: bridge.id ?? TEST_BRIDGE_ID });
  const state = buildBridgeState({ status: "closed", ...bridge }, { closure });
  return assessVessels(tracks, { state, calibration, nowMs: getTestTimeMs(0) });
}

describe("the cause", () => {
  const getCause = (...parameters: Parameters<typeof assessClosedBridge>) =>
    assessClosedBridge(...parameters).causeVesselMmsi;

  test.each([
    [2490, 2, TEST_MMSI],
    [2510, 2, null],
    [4600, 10, TEST_MMSI],
    [4660, 10, null],
  ])("with a ship at %d m and %d kn is %s", (meters, speedKn, expected) => {
    const track = buildTrack([{ distanceMeters: meters, speedKn }]);
    expect(getCause([track])).toBe(expected);
  });

  test.each([
    [4490, TEST_MMSI],
    [4510, null],
  ])("with a lift distance of 3 km, at %d m is %s", (meters, expected) => {
    const liftDistanceMeters = { upbound: 3000, downbound: 1000 };
    const calibration = { ...DEFAULT_CALIBRATION, liftDistanceMeters };
    const track = buildTrack([{ distanceMeters: meters }]);
    expect(getCause([track], {}, calibration)).toBe(expected);
  });

  test.each([
    [990, TEST_MMSI],
    [1010, null],
  ])("with a ship that waits at %d m is %s", (meters, expected) => {
    expect(getCause([buildStoppedTrack(meters, 10)])).toBe(expected);
  });

  test.each([
    [45, TEST_MMSI],
    [45.1, null],
  ])("with a ship that stopped %d minutes ago is %s", (minutes, expected) => {
    expect(getCause([buildStoppedTrack(500, minutes)])).toBe(expected);
  });

  test("is never a moored ship", () => {
    const track = buildStoppedTrack(200, 10, { hasMooredStatus: true });
    expect(getCause([track])).toBeNull();
  });

  test("can be a moving ship whose status says moored", () => {
    const track = buildTrack([{ distanceMeters: 900, hasMooredStatus: true }]);
    expect(getCause([track])).toBe(TEST_MMSI);
  });

  test("is never a receding ship", () => {
    expect(getCause([buildPassedTrack(-1)])).toBeNull();
  });

  test("is an approaching ship rather than a nearer waiting one", () => {
    const tracks = [
      buildStoppedTrack(400, 10),
      buildTrack([{ distanceMeters: 1500 }], OPPOSING_SHIP),
    ];
    expect(getCause(tracks)).toBe(SECOND_MMSI);
  });

  test("is a waiting ship rather than one that approaches behind it", () => {
    const tracks = [
      buildStoppedTrack(400, 10),
      buildTrack([{ distanceMeters: 1500 }], { mmsi: SECOND_MMSI }),
    ];
    expect(getCause(tracks)).toBe(TEST_MMSI);
  });

  test.each([
    [1010, TEST_MMSI],
    [990, SECOND_MMSI],
  ])(
    "with a ship in the lock and one opposing at %d m is %s",
    (meters, expected) => {
      const bridgeId = "lakeshore-rd";
      const tracks = [
        buildStoppedTrack(150, 10, { bridgeId }),
        buildTrack([{ bridgeId, distanceMeters: meters }], OPPOSING_SHIP),
      ];
      expect(getCause(tracks, { id: bridgeId })).toBe(expected);
    },
  );

  test("is a ship rather than a nearer pleasure craft", () => {
    const tracks = [
      buildTrack([{ distanceMeters: 100 }], {
        mmsi: SECOND_MMSI,
        type: "pleasure",
      }),
      buildTrack([{ distanceMeters: 1500 }]),
    ];
    expect(getCause(tracks)).toBe(TEST_MMSI);
  });

  test.each([
    [990, TEST_MMSI],
    [1010, null],
  ])("with only a tug, at %d m, is %s", (meters, expected) => {
    const track = buildTrack([{ distanceMeters: meters }], { type: "tug" });
    expect(getCause([track])).toBe(expected);
  });

  test.each([
    [990, SECOND_MMSI],
    [1010, null],
  ])(
    "after a passage, with a second ship at %d m, is %s",
    (meters, expected) => {
      const secondTrack = buildTrack(
        [{ distanceMeters: meters }],
        OPPOSING_SHIP,
      );
      expect(getCause([buildPassedTrack(-1), secondTrack])).toBe(expected);
    },
  );

  test("is unknown when the nearest ship's reports have stopped", () => {
    const tracks = [
      buildTrack([{ distanceMeters: 900, minuteOffset: -3 }]),
      buildTrack([{ distanceMeters: 2000 }], OPPOSING_SHIP),
    ];
    expect(getCause(tracks)).toBeNull();
  });

  test("does not change while the span is lowered", () => {
    const track = buildTrack([{ distanceMeters: 900 }]);
    expect(getCause([track], { closurePhase: "lowering" })).toBeNull();
  });
});

describe("the reopening time", () => {
  const getReopenMs = (...parameters: Parameters<typeof assessClosedBridge>) =>
    assessClosedBridge(...parameters).reopenAtMs;

  test("is the passing time plus the clearance time", () => {
    expect(getReopenMs([buildPassedTrack(-1)])).toBe(
      getTestTimeMs(-1) + CLEARANCE_MS,
    );
  });

  test("ignores a passage from before the closure", () => {
    expect(getReopenMs([buildPassedTrack(-11)])).toBeNull();
  });

  test("is projected from the time of the report", () => {
    const track = buildTrack([{ distanceMeters: 1200, minuteOffset: -2.9 }]);
    expect(getReopenMs([track])).toBe(getTestTimeMs(3.1) + CLEARANCE_MS);
  });

  test("is not projected from a report of 3 minutes ago", () => {
    const track = buildTrack([{ distanceMeters: 1200, minuteOffset: -3 }]);
    expect(getReopenMs([track])).toBeNull();
  });

  test.each([
    [2, true],
    [1.9, false],
  ])("is projected at %d kn: %s", (speedKn, expected) => {
    const track = buildTrack([{ distanceMeters: 500, speedKn }]);
    expect(getReopenMs([track]) !== null).toBe(expected);
  });

  test("is not projected at a bridge with a lock", () => {
    const track = buildTrack([{ bridgeId: "carlton-st", distanceMeters: 700 }]);
    expect(getReopenMs([track], { id: "carlton-st" })).toBeNull();
  });

  test("is not projected for a ship that must first pass a lock", () => {
    const id = "glendale-ave";
    const track = buildTrack([{ bridgeId: id, distanceMeters: 1200 }]);
    const liftDistanceMeters = { upbound: 1500, downbound: 1500 };
    const calibration = { ...DEFAULT_CALIBRATION, liftDistanceMeters };
    expect(getReopenMs([track], { id }, calibration)).toBeNull();
  });

  test("follows a passage at a bridge with a lock", () => {
    const track = buildPassedTrack(-1, { bridgeId: "carlton-st" });
    expect(getReopenMs([track], { id: "carlton-st" })).toBe(
      getTestTimeMs(-1) + CLEARANCE_MS,
    );
  });

  test.each([
    [980, 4.9],
    [1020, 1],
  ])(
    "with a second ship at %d m, follows minute %d",
    (meters, passingMinute) => {
      const tracks = [
        buildTrack([{ distanceMeters: 200 }]),
        buildTrack([{ distanceMeters: meters }], OPPOSING_SHIP),
      ];
      expect(getReopenMs(tracks)).toBe(
        getTestTimeMs(passingMinute) + CLEARANCE_MS,
      );
    },
  );

  test("is unknown when a second ship inside the lift distance is too slow", () => {
    const slowTrack = buildTrack(
      [{ distanceMeters: 600, speedKn: 1.5 }],
      OPPOSING_SHIP,
    );
    expect(getReopenMs([buildPassedTrack(-1), slowTrack])).toBeNull();
  });

  test("ignores a pleasure craft that passed before the ship", () => {
    const tracks = [
      buildPassedTrack(-1, { mmsi: SECOND_MMSI, type: "pleasure" }),
      buildTrack([{ distanceMeters: 1600 }]),
    ];
    expect(getReopenMs(tracks)).toBe(getTestTimeMs(8) + CLEARANCE_MS);
  });

  test("keeps the published time when the projection moves by under 20 s", () => {
    const track = buildTrack([{ distanceMeters: 380 }]);
    expect(getReopenMs([track], { trackedReopenAt: getTestInstant(5) })).toBe(
      getTestTimeMs(5),
    );
  });
});
