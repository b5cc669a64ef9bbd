import { getTestTimeMs } from "@/dev/builders/domainBuilders";
import { buildStoppedTrack, buildTrack } from "@/dev/builders/vesselBuilders";

import { isSmallCraft } from "./vesselTrack";

describe("the vessel", () => {
  test("an older report does not replace a newer one", () => {
    const newerReport = { distanceMeters: 800, minuteOffset: 1 };
    expect(buildTrack([newerReport, { distanceMeters: 1000 }])).toEqual(
      buildTrack([newerReport]),
    );
  });

  test.each([
    [0.5, 123],
    [0.4, null],
  ])("without a heading at %d kn, the heading is %s", (speedKn, expected) => {
    const { vessel } = buildTrack([
      { distanceMeters: 800, speedKn, courseDeg: 123, headingDeg: null },
    ]);
    expect(vessel.headingDeg).toBe(expected);
  });
});

describe("direction", () => {
  test.each([
    [1, "upbound"],
    [0.9, null],
  ])("a first report at %d kn gives %s", (speedKn, expected) => {
    const { progress } = buildTrack([{ distanceMeters: 800, speedKn }]);
    expect(progress?.direction).toBe(expected);
  });

  test.each([
    [2, "downbound"],
    [1.9, "upbound"],
  ])("an opposite course at %d kn gives %s", (speedKn, expected) => {
    const { progress } = buildTrack([
      { distanceMeters: 800 },
      { distanceMeters: 800, minuteOffset: 1, speedKn, courseDeg: 15 },
    ]);
    expect(progress?.direction).toBe(expected);
  });

  test.each([
    [101, "downbound"],
    [99, "upbound"],
  ])("a slow displacement of %d m backward gives %s", (meters, expected) => {
    const { progress } = buildTrack([
      { distanceMeters: 800 },
      { distanceMeters: 800 + meters, minuteOffset: 5, speedKn: 0.5 },
    ]);
    expect(progress?.direction).toBe(expected);
  });
});

describe("movement", () => {
  test.each([
    [31, 2],
    [29, 0],
  ])("after a slow advance of %d m, it was at minute %d", (meters, minute) => {
    const { progress } = buildTrack([
      { distanceMeters: 800 },
      { distanceMeters: 800 - meters, minuteOffset: 2, speedKn: 0.4 },
    ]);
    expect(progress?.movedAtMs).toBe(getTestTimeMs(minute));
  });

  test("a stop keeps the direction", () => {
    expect(buildStoppedTrack(800, 20).progress?.direction).toBe("upbound");
  });
});

describe("speed", () => {
  test("one outlier changes the average only slightly", () => {
    const { progress } = buildTrack([
      { distanceMeters: 800, speedKn: 6 },
      { distanceMeters: 770, minuteOffset: 1 / 6, speedKn: 3 },
    ]);
    expect(progress?.speedKn).toBeGreaterThan(5.5);
  });

  test("a missing speed is derived from the displacement", () => {
    const { progress } = buildTrack(
      [{ distanceMeters: 2000 }, { distanceMeters: 1074, minuteOffset: 6 }],
      { speedKn: null },
    );
    expect(progress?.speedKn).toBeCloseTo(5, 1);
  });
});

describe("passages", () => {
  test("the time is interpolated between reports 3 minutes apart", () => {
    const { progress } = buildTrack([
      { distanceMeters: 200 },
      { distanceMeters: -400, minuteOffset: 3 },
    ]);
    expect(progress?.passages).toEqual([
      { bridgeId: "highway-20", occurredAtMs: getTestTimeMs(1) },
    ]);
  });

  test("a passage inside a longer gap has no time", () => {
    const { progress } = buildTrack([
      { distanceMeters: 200 },
      { distanceMeters: -400, minuteOffset: 3.1 },
    ]);
    expect(progress?.passages).toEqual([]);
  });

  test("one interval can pass two spans", () => {
    const { progress } = buildTrack(
      [{ distanceMeters: 100 }, { distanceMeters: -100, minuteOffset: 1 }],
      { bridgeId: "cp-railway-7a" },
    );
    expect(progress?.passages).toHaveLength(2);
  });

  test.each([
    [1500, 1],
    [1600, 0],
  ])("a displacement of %d m in a minute gives %d", (meters, passageCount) => {
    const { progress } = buildTrack([
      { distanceMeters: 1000 },
      { distanceMeters: 1000 - meters, minuteOffset: 1 },
    ]);
    expect(progress?.passages).toHaveLength(passageCount);
  });

  test("an expired track loses its passages", () => {
    const { progress } = buildTrack([
      { distanceMeters: 100 },
      { distanceMeters: -100, minuteOffset: 1 },
      { distanceMeters: -900, minuteOffset: 17 },
    ]);
    expect(progress?.passages).toEqual([]);
  });
});

test.each([
  [null, true, true],
  [null, false, false],
  ["cargo", true, false],
] as const)(
  "type %s with isClassB=%s has isSmallCraft=%s",
  (type, isClassB, expected) => {
    const track = buildTrack([{ distanceMeters: 800 }], { type, isClassB });
    expect(isSmallCraft(track)).toBe(expected);
  },
);
