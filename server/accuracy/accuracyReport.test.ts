import { MINUTE_MS } from "@bascule/domain/time/durations";

import { buildAccuracyReport } from "./accuracyReport";
import type {
  AccuracyRecords,
  EndedWarning,
  EstimatedClosure,
} from "./accuracyStatistics";

const HISTORY = {
  reopenAtMs: 14 * MINUTE_MS,
  lowMs: 11 * MINUTE_MS,
  highMs: 16 * MINUTE_MS,
};

/** Tracked from minute 5 to minute 11, with a history estimate of minute 14. */
function buildEstimatedClosure(endMinute: number): EstimatedClosure {
  return {
    id: "closure-1",
    bridgeId: "carlton-st",
    startedAtMs: 0,
    endedAtMs: endMinute * MINUTE_MS,
    estimates: [
      { issuedAtMs: 0, history: HISTORY, trackedReopenAtMs: null },
      {
        issuedAtMs: 5 * MINUTE_MS,
        history: HISTORY,
        trackedReopenAtMs: 11 * MINUTE_MS,
      },
    ],
  };
}

function buildWarning(overrides: Partial<EndedWarning> = {}): EndedWarning {
  return {
    bridgeId: "carlton-st",
    source: "vessel",
    durationMs: 8 * MINUTE_MS,
    outcome: "closed",
    closureId: "closure-1",
    ...overrides,
  };
}

function getRows(records: Partial<AccuracyRecords>, rowName = "Carlton St") {
  const report = buildAccuracyReport({
    closures: [],
    warnings: [],
    ...records,
  });
  const [history, tracked, warnings] = Object.values(report).map(
    (table) => table[rowName],
  );
  return { history, tracked, warnings };
}

test("both estimates are compared over the minutes that had a tracked one", () => {
  expect(getRows({ closures: [buildEstimatedClosure(10)] }).tracked).toEqual({
    "Available (% of time)": 50,
    "Error (min)": 1,
    "History error then (min)": 4,
    "Within 2 min (%)": 100,
  });
});

test("range coverage counts the closures that ended inside the range", () => {
  const closures = [10.9, 11, 16, 16.1].map(buildEstimatedClosure);
  expect(getRows({ closures }).history["Ended in range (%)"]).toBe(50);
});

test.each([
  [3 * MINUTE_MS, 100],
  [3 * MINUTE_MS - 1, 0],
])("a warning of %d ms gives %d%% warned closures", (durationMs, expected) => {
  const { warnings } = getRows({
    closures: [buildEstimatedClosure(10)],
    warnings: [buildWarning({ durationMs })],
  });
  expect(warnings["3 min or more (%)"]).toBe(expected);
});

test("a withdrawn warning is false and has no lead time", () => {
  const warnings = [
    buildWarning(),
    buildWarning({ outcome: "withdrawn", durationMs: MINUTE_MS }),
    buildWarning({ outcome: "unknown" }),
  ];
  expect(getRows({ warnings }).warnings).toMatchObject({
    Feed: 0,
    Vessel: 3,
    "Vessel false": 1,
    "Vessel lead (min)": 8,
  });
});

test("a bridge without records has no figures", () => {
  const records = { closures: [buildEstimatedClosure(10)] };
  expect(getRows(records, "Larocque").history).toEqual({
    Closures: 0,
    "Error (min)": "-",
    "Ended in range (%)": "-",
  });
});
