import { buildClosure, getTestInstant } from "@/dev/builders/domainBuilders";
import {
  buildActiveClosure,
  buildPassedTrack,
  buildTrack,
  TEST_BRIDGE_ID,
  TEST_MMSI,
} from "@/dev/builders/vesselBuilders";

import { measureLift, measureLiftStart } from "./liftMeasurement";

describe("measureLiftStart", () => {
  const closure = buildActiveClosure({ vesselMmsi: TEST_MMSI });
  const report = { distanceMeters: 1500, minuteOffset: -11 };

  test("advances the ship from its report to the start of the closure", () => {
    expect(measureLiftStart([buildTrack([report])], closure)).toEqual({
      vesselMmsi: TEST_MMSI,
      direction: "upbound",
      liftDistanceMeters: 1300,
    });
  });

  test.each([
    ["has no cause", { vesselMmsi: null }],
    ["started in a feed gap", { startPrecision: "approximate" as const }],
  ])("measures nothing when the closure %s", (_, overrides) => {
    const tracks = [buildTrack([report])];
    expect(measureLiftStart(tracks, { ...closure, ...overrides })).toBeNull();
  });

  test("measures nothing for a small craft", () => {
    const track = buildTrack([report], { type: "sailing" });
    expect(measureLiftStart([track], closure)).toBeNull();
  });
});

describe("measureLift", () => {
  const closure = buildClosure({
    bridgeId: TEST_BRIDGE_ID,
    startedAt: getTestInstant(-20),
    endedAt: getTestInstant(0),
  });
  const start = {
    vesselMmsi: TEST_MMSI,
    direction: "upbound" as const,
    liftDistanceMeters: 1300,
  };

  test("the clearance time runs from the last passage", () => {
    const tracks = [
      buildPassedTrack(-8),
      buildPassedTrack(-3, { mmsi: "316000002" }),
    ];
    expect(measureLift(tracks, closure, start)).toEqual({
      direction: "upbound",
      liftDistanceMeters: 1300,
      clearanceMs: 180_000,
    });
  });

  test("the lift distance is discarded when another ship passed instead", () => {
    const tracks = [buildPassedTrack(-3, { mmsi: "316000002" })];
    expect(measureLift(tracks, closure, start)?.liftDistanceMeters).toBeNull();
  });

  test.each([
    [-15, 900_000],
    [-15.1, null],
  ])("a passage at minute %d gives clearanceMs=%s", (minute, expected) => {
    const sample = measureLift([buildPassedTrack(minute)], closure, start);
    expect(sample?.clearanceMs).toBe(expected);
  });

  test("the passage of a small craft gives no sample", () => {
    const track = buildPassedTrack(-3, { type: "pleasure" });
    expect(measureLift([track], closure, start)).toBeNull();
  });

  test("a closure without a passage gives no sample", () => {
    const track = buildTrack([{ distanceMeters: 400 }]);
    expect(measureLift([track], closure, start)).toBeNull();
  });

  test.each([
    ["for maintenance", { reason: "maintenance" as const }],
    ["without a measured duration", { durationSec: null }],
  ])("a closure %s gives no sample", (_, overrides) => {
    const tracks = [buildPassedTrack(-3)];
    expect(measureLift(tracks, { ...closure, ...overrides }, start)).toBeNull();
  });
});
