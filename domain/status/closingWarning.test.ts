import {
  buildReading,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { getClosingWarning, selectNextArrivalMs } from "./closingWarning";
import { EMPTY_VESSEL_ASSESSMENT } from "./observations";

function getWarningForArrival(arrivalMinuteOffset, overrides = {}) {
  return getClosingWarning({
    reading: buildReading({ nextLiftAtMs: getTestTimeMs(arrivalMinuteOffset) }),
    vessels: EMPTY_VESSEL_ASSESSMENT,
    isWarningInForce: false,
    reopenedAtMs: null,
    nowMs: TEST_NOW_MS,
    ...overrides,
  });
}

function buildVesselWarning(closingAtMs) {
  return {
    vessels: {
      ...EMPTY_VESSEL_ASSESSMENT,
      warning: { vesselMmsi: "316000001", closingAtMs },
    },
  };
}

test("an arrival in 18 minutes warns of a closing in 10", () => {
  expect(getWarningForArrival(18).closingAtMs).toBe(getTestTimeMs(10));
});

test("an arrival in over 18 minutes does not warn", () => {
  expect(getWarningForArrival(18.1)).toBeNull();
});

test("a warning in force stays when the arrival shifts to 23 minutes", () => {
  expect(getWarningForArrival(23, { isWarningInForce: true })).not.toBeNull();
});

test("a warning in force ends when the arrival shifts beyond 23 minutes", () => {
  expect(getWarningForArrival(23.1, { isWarningInForce: true })).toBeNull();
});

test("a closing time that has passed leaves a warning without a time", () => {
  expect(getWarningForArrival(5)).toEqual({
    closingAtMs: null,
    vesselMmsi: null,
  });
});

test("an arrival 15 minutes late still warns", () => {
  expect(getWarningForArrival(-15)).not.toBeNull();
});

test("an arrival over 15 minutes late does not warn", () => {
  expect(getWarningForArrival(-15.1)).toBeNull();
});

test("an arrival that the previous closure served does not warn", () => {
  expect(
    getWarningForArrival(-4, { reopenedAtMs: getTestTimeMs(-1) }),
  ).toBeNull();
});

test("Raising Soon warns without an arrival", () => {
  const reading = buildReading({ status: "closing_soon" });
  expect(getWarningForArrival(0, { reading })).toEqual({
    closingAtMs: null,
    vesselMmsi: null,
  });
});

test("the vessel's closing time replaces the announced one", () => {
  expect(
    getWarningForArrival(15, buildVesselWarning(getTestTimeMs(3))).closingAtMs,
  ).toBe(getTestTimeMs(3));
});

test("a vessel that waits in a lock warns without a time", () => {
  const warning = getWarningForArrival(0, {
    ...buildVesselWarning(null),
    reading: buildReading(),
  });
  expect(warning).toEqual({ closingAtMs: null, vesselMmsi: "316000001" });
});

test.each([
  [23, getTestTimeMs(15)],
  [23.1, null],
])(
  "a vessel without a time and an arrival in %d minutes give closingAtMs=%s",
  (arrivalMinuteOffset, expectedMs) => {
    expect(
      getWarningForArrival(arrivalMinuteOffset, buildVesselWarning(null)),
    ).toMatchObject({ closingAtMs: expectedMs });
  },
);

test.each([
  [18, 18],
  [18.1, -5],
])(
  "of a late arrival and one in %d minutes, the next is that of minute %d",
  (minuteOffset, expectedMinuteOffset) => {
    const arrivalsMs = [getTestTimeMs(minuteOffset), getTestTimeMs(-5)];
    expect(selectNextArrivalMs(arrivalsMs, TEST_NOW_MS)).toBe(
      getTestTimeMs(expectedMinuteOffset),
    );
  },
);
