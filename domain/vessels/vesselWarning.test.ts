import { getTestInstant, getTestTimeMs } from "@/dev/builders/domainBuilders";
import {
  buildActiveClosure,
  buildBridgeState,
  buildStoppedTrack,
  buildTrack,
  TEST_BRIDGE_ID,
  TEST_MMSI,
} from "@/dev/builders/vesselBuilders";

import { assessVessels } from "./assessVessels";
import { DEFAULT_CALIBRATION } from "./calibration";
import type { VesselTrack } from "./vesselTrack";

const UNTIMED_WARNING = { vesselMmsi: TEST_MMSI, closingAtMs: null };

function getWarning(
  tracks: VesselTrack[],
  {
    state = buildBridgeState(),
    calibration = DEFAULT_CALIBRATION,
    minuteOffset = 0,
  } = {},
) {
  const nowMs = getTestTimeMs(minuteOffset);
  return assessVessels(tracks, { state, calibration, nowMs }).warning;
}

function buildWarnedState(id = TEST_BRIDGE_ID) {
  return buildBridgeState({
    id,
    status: "closing_soon",
    causeVesselMmsi: TEST_MMSI,
  });
}

describe("the start of a warning", () => {
  test("a ship under 10 minutes from the lift distance warns", () => {
    expect(getWarning([buildTrack([{ distanceMeters: 2980 }])])).toEqual({
      vesselMmsi: TEST_MMSI,
      closingAtMs: getTestTimeMs(9.9),
    });
  });

  test("a ship over 10 minutes from the lift distance does not warn", () => {
    expect(getWarning([buildTrack([{ distanceMeters: 3020 }])])).toBeNull();
  });

  test("the lift distance is that of the ship's direction", () => {
    const track = buildTrack([
      { distanceMeters: 2200, direction: "downbound" },
    ]);
    const liftDistanceMeters = { upbound: 400, downbound: 1800 };
    const calibration = { ...DEFAULT_CALIBRATION, liftDistanceMeters };
    expect(getWarning([track], { calibration })?.closingAtMs).toBe(
      getTestTimeMs(2),
    );
  });

  test("a receding ship does not warn", () => {
    expect(getWarning([buildTrack([{ distanceMeters: -50 }])])).toBeNull();
  });

  test.each([
    [1, true],
    [0.9, false],
  ])("a ship at %d kn warns: %s", (speedKn, expected) => {
    const track = buildTrack(
      [{ distanceMeters: 950, minuteOffset: -4 }, { distanceMeters: 830 }],
      { speedKn },
    );
    expect(getWarning([track]) !== null).toBe(expected);
  });

  test.each([
    [2.9, true],
    [3, false],
  ])("a report of %d minutes ago warns: %s", (minuteOffset, expected) => {
    const track = buildTrack([{ distanceMeters: 2000 }]);
    expect(getWarning([track], { minuteOffset }) !== null).toBe(expected);
  });

  test.each(["tug", "pilot", "pleasure", "sailing"] as const)(
    "a vessel of type %s does not warn",
    (type) => {
      const track = buildTrack([{ distanceMeters: 1200 }], { type });
      expect(getWarning([track])).toBeNull();
    },
  );

  test("speed noise of a stopped ship does not warn", () => {
    const track = buildTrack([
      { distanceMeters: 800, minuteOffset: -10 },
      { distanceMeters: 800, minuteOffset: -2, speedKn: 0 },
      { distanceMeters: 790, speedKn: 1.8 },
    ]);
    expect(getWarning([track])).toBeNull();
  });

  test("the nearer of two opposing ships warns", () => {
    const opposingTrack = buildTrack([{ distanceMeters: 2500 }], {
      mmsi: "316000002",
      direction: "downbound",
    });
    const tracks = [opposingTrack, buildTrack([{ distanceMeters: 1500 }])];
    expect(getWarning(tracks)?.vesselMmsi).toBe(TEST_MMSI);
  });

  test("a report from before the last reopening does not warn", () => {
    const track = buildTrack([{ distanceMeters: 50, minuteOffset: -2 }]);
    const state = buildBridgeState({}, { reopenedAtMs: getTestTimeMs(-1) });
    expect(getWarning([track], { state })).toBeNull();
  });

  test("the cause of the closure does not warn at the reopening", () => {
    const closure = buildActiveClosure({ vesselMmsi: TEST_MMSI });
    const state = buildBridgeState({ status: "closed" }, { closure });
    const track = buildTrack([{ distanceMeters: 50 }]);
    expect(getWarning([track], { state })).toBeNull();
  });

  test("a second ship warns at the reopening", () => {
    const closure = buildActiveClosure({ vesselMmsi: "316000002" });
    const state = buildBridgeState({ status: "closed" }, { closure });
    const track = buildTrack([{ distanceMeters: 2000 }]);
    expect(getWarning([track], { state })?.vesselMmsi).toBe(TEST_MMSI);
  });
});

describe("a warning in force", () => {
  const state = buildWarnedState();

  test("stays when the ship slows to over 10 minutes away", () => {
    const track = buildTrack([{ distanceMeters: 2900, speedKn: 2 }]);
    expect(getWarning([track], { state })).not.toBeNull();
  });

  test("stays when the ship has stopped for under 3 minutes", () => {
    expect(getWarning([buildStoppedTrack(2000, 2.9)], { state })).toEqual(
      UNTIMED_WARNING,
    );
  });

  test("is withdrawn when the ship has stopped for 3 minutes", () => {
    expect(getWarning([buildStoppedTrack(2000, 3)], { state })).toBeNull();
  });

  test("is withdrawn when the ship turns away", () => {
    const track = buildTrack([
      { distanceMeters: 1500, minuteOffset: -2 },
      { distanceMeters: -1550, direction: "downbound" },
    ]);
    expect(getWarning([track], { state })).toBeNull();
  });

  test("is withdrawn when the ship has passed", () => {
    const track = buildTrack([{ distanceMeters: -10 }]);
    expect(getWarning([track], { state })).toBeNull();
  });

  test("stays without a time during a receiver outage", () => {
    const track = buildTrack([{ distanceMeters: 2900 }]);
    expect(getWarning([track], { state, minuteOffset: 15 })).toEqual(
      UNTIMED_WARNING,
    );
  });

  test("is withdrawn when the position expires", () => {
    const track = buildTrack([{ distanceMeters: 2900 }]);
    expect(getWarning([track], { state, minuteOffset: 15.1 })).toBeNull();
  });

  test.each([
    [2060, 5],
    [2080, 5.4],
  ])("for minute 5 and a ship at %d m, says minute %d", (meters, expected) => {
    const timedState = buildBridgeState({
      ...state.bridge,
      closingEtaAt: getTestInstant(5),
    });
    const track = buildTrack([{ distanceMeters: meters }]);
    expect(getWarning([track], { state: timedState })?.closingAtMs).toBe(
      getTestTimeMs(expected),
    );
  });
});

describe("at a lock", () => {
  const bridgeId = "carlton-st";
  const state = buildWarnedState(bridgeId);

  test("a ship that waits within 600 m keeps its warning, without a time", () => {
    const track = buildStoppedTrack(595, 45, { bridgeId });
    expect(getWarning([track], { state })).toEqual(UNTIMED_WARNING);
  });

  test("a ship that waits beyond 600 m loses its warning", () => {
    const track = buildStoppedTrack(605, 10, { bridgeId });
    expect(getWarning([track], { state })).toBeNull();
  });

  test("a ship that arrived over 45 minutes ago loses its warning", () => {
    const track = buildStoppedTrack(300, 45.1, { bridgeId });
    expect(getWarning([track], { state })).toBeNull();
  });

  test.each([
    [2.9, UNTIMED_WARNING],
    [3, null],
  ])(
    "a report of %d minutes ago starts the warning %j",
    (minuteOffset, expected) => {
      const track = buildStoppedTrack(300, 10, { bridgeId });
      const openState = buildBridgeState({ id: bridgeId });
      expect(getWarning([track], { state: openState, minuteOffset })).toEqual(
        expected,
      );
    },
  );

  test("a vessel that was never observed to move does not warn", () => {
    const track = buildTrack([{ bridgeId, distanceMeters: 300, speedKn: 0 }]);
    const openState = buildBridgeState({ id: bridgeId });
    expect(getWarning([track], { state: openState })).toBeNull();
  });

  test.each([
    ["mellanby-ave", 10, false],
    ["mellanby-ave", -10, true],
    ["clarence-st", 10, false],
  ])(
    "%s, with a ship %d m before Main St, warns: %s",
    (id, meters, expected) => {
      const track = buildTrack([
        { bridgeId: "main-st", distanceMeters: meters },
      ]);
      const warning = getWarning([track], { state: buildBridgeState({ id }) });
      expect(warning !== null).toBe(expected);
    },
  );

  test.each([
    [1590, UNTIMED_WARNING],
    [1610, null],
  ])(
    "a ship that waits in Lock 8, %d m from Clarence St",
    (meters, expected) => {
      const track = buildStoppedTrack(meters, 10, { bridgeId: "clarence-st" });
      const openState = buildBridgeState({ id: "clarence-st" });
      expect(getWarning([track], { state: openState })).toEqual(expected);
    },
  );

  test.each([
    [1200, false],
    [1000, true],
  ])("Glendale Ave, after Lock 3, warns at %d m: %s", (meters, expected) => {
    const id = "glendale-ave";
    const track = buildTrack([{ bridgeId: id, distanceMeters: meters }]);
    const warning = getWarning([track], { state: buildBridgeState({ id }) });
    expect(warning !== null).toBe(expected);
  });
});
