import { getCalibration, type LiftSample } from "./calibration";

function buildSamples(count: number, overrides: Partial<LiftSample> = {}) {
  const sample: LiftSample = {
    direction: "upbound",
    liftDistanceMeters: 600,
    clearanceMs: 170_000,
    ...overrides,
  };
  return Array.from({ length: count }, () => sample);
}

test("2 samples give the defaults", () => {
  expect(getCalibration(buildSamples(2))).toEqual({
    liftDistanceMeters: { upbound: 1000, downbound: 1000 },
    clearanceMs: 200_000,
  });
});

test("3 samples give the clearance time and their direction's lift distance", () => {
  expect(getCalibration(buildSamples(3))).toEqual({
    liftDistanceMeters: { upbound: 600, downbound: 1000 },
    clearanceMs: 170_000,
  });
});

test("an outlier does not move the median", () => {
  const samples = [
    ...buildSamples(1, { clearanceMs: 800_000 }),
    ...buildSamples(2),
  ];
  expect(getCalibration(samples).clearanceMs).toBe(170_000);
});

test("only the newest 20 samples count", () => {
  const samples = [
    ...buildSamples(10, { clearanceMs: 100_000 }),
    ...buildSamples(11, { clearanceMs: 300_000 }),
  ];
  expect(getCalibration(samples).clearanceMs).toBe(200_000);
});

test("a missing measurement is not a sample", () => {
  const samples = [
    ...buildSamples(1, { clearanceMs: null }),
    ...buildSamples(2),
  ];
  expect(getCalibration(samples).clearanceMs).toBe(200_000);
});
