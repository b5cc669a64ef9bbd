import fc from "fast-check";

import {
  buildClosure,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { MINUTE_MS } from "../time/durations";
import { estimateFromHistory, getDurationQuartiles } from "./historyEstimate";

const NINETY_DAYS_MINUTES = 90 * 24 * 60;

/** One closure per hour, the first duration being the most recent. */
function buildHistory(durationsMinutes) {
  return durationsMinutes.map((minutes, index) =>
    buildClosure({
      startedAt: getTestInstant(-60 * (index + 1)),
      durationSec: minutes * 60,
    }),
  );
}

function getQuartilesWithThirdClosure(overrides) {
  return getDurationQuartiles(
    [...buildHistory([10, 12]), buildClosure(overrides)],
    TEST_NOW_MS,
  );
}

describe("the sample", () => {
  test("of three closures gives interpolated quartiles", () => {
    expect(
      getDurationQuartiles(buildHistory([10, 20, 12]), TEST_NOW_MS),
    ).toEqual({
      lowMs: 11 * MINUTE_MS,
      medianMs: 12 * MINUTE_MS,
      highMs: 16 * MINUTE_MS,
    });
  });

  test("of two closures gives nothing", () => {
    expect(
      getDurationQuartiles(buildHistory([10, 20]), TEST_NOW_MS),
    ).toBeNull();
  });

  test("is the 20 most recent closures, in any input order", () => {
    const closures = buildHistory([
      ...Array(10).fill(10),
      ...Array(10).fill(20),
      90,
    ]).reverse();
    expect(getDurationQuartiles(closures, TEST_NOW_MS).medianMs).toBe(
      15 * MINUTE_MS,
    );
  });

  test("includes a closure of 90 days ago", () => {
    expect(
      getQuartilesWithThirdClosure({
        startedAt: getTestInstant(-NINETY_DAYS_MINUTES),
      }),
    ).not.toBeNull();
  });

  test("leaves out a closure of over 90 days ago", () => {
    expect(
      getQuartilesWithThirdClosure({
        startedAt: getTestInstant(-NINETY_DAYS_MINUTES - 1),
      }),
    ).toBeNull();
  });

  test("leaves out maintenance", () => {
    expect(getQuartilesWithThirdClosure({ reason: "maintenance" })).toBeNull();
  });

  test("leaves out a closure without a measured duration", () => {
    expect(getQuartilesWithThirdClosure({ durationSec: null })).toBeNull();
  });

  test("always gives ordered quartiles inside the observed durations", () => {
    const durationLists = fc.array(fc.integer({ min: 1, max: 600 }), {
      minLength: 3,
      maxLength: 20,
    });
    const property = fc.property(durationLists, (durations) => {
      const { lowMs, medianMs, highMs } = getDurationQuartiles(
        buildHistory(durations),
        TEST_NOW_MS,
      );
      const bounds = [
        Math.min(...durations) * MINUTE_MS,
        lowMs,
        medianMs,
        highMs,
        Math.max(...durations) * MINUTE_MS,
      ];
      expect(bounds).toEqual(
        [...bounds].sort((first, second) => first - second),
      );
    });
    fc.assert(property, { seed: 1932 });
  });
});

describe("the estimate", () => {
  const quartiles = {
    lowMs: 11 * MINUTE_MS,
    medianMs: 12 * MINUTE_MS,
    highMs: 16 * MINUTE_MS,
  };

  test("is the start plus the median at the 75th percentile", () => {
    expect(
      estimateFromHistory(TEST_NOW_MS, quartiles, getTestTimeMs(16)),
    ).toMatchObject({
      reopenAtMs: getTestTimeMs(12),
      isOverdue: false,
    });
  });

  test("does not move within a minute while it is overdue", () => {
    expect(
      estimateFromHistory(TEST_NOW_MS, quartiles, getTestTimeMs(17.9))
        .reopenAtMs,
    ).toBe(getTestTimeMs(22));
  });

  test("is 5 minutes from now and overdue after the 75th percentile", () => {
    expect(
      estimateFromHistory(TEST_NOW_MS, quartiles, getTestTimeMs(17)),
    ).toMatchObject({
      reopenAtMs: getTestTimeMs(22),
      isOverdue: true,
    });
  });
});
