import {
  buildClosedBridge,
  getTestInstant,
  getTestTimeMs,
} from "@/dev/builders/domainBuilders";

import { selectReopeningEstimate } from "./reopeningEstimate";

/** The builder's bridge is expected at minute 7, and usually by minute 10. */
function selectAtMinute(minuteOffset, overrides = {}) {
  return selectReopeningEstimate(
    buildClosedBridge(overrides),
    getTestTimeMs(minuteOffset),
  );
}

test("before the median, the reopening is expected from history", () => {
  expect(selectAtMinute(6.9)).toEqual({
    kind: "expected",
    source: "history",
    reopenAtMs: getTestTimeMs(7),
  });
});

test.each([7, 10])(
  "at minute %d, from the median to the 75th percentile, it is any minute",
  (minuteOffset) => {
    expect(selectAtMinute(minuteOffset)).toEqual({
      kind: "any_minute",
      source: "history",
      usuallyByMs: getTestTimeMs(10),
    });
  },
);

test("after the 75th percentile, it is overdue without a server update", () => {
  expect(selectAtMinute(11)).toEqual({
    kind: "overdue",
    reopenAtMs: getTestTimeMs(16),
  });
});

test("without a prediction, there is no estimate", () => {
  expect(selectAtMinute(0, { predictedReopenAt: null })).toEqual({
    kind: "no_estimate",
  });
});

test("a tracked time replaces the history estimate", () => {
  expect(selectAtMinute(0, { trackedReopenAt: getTestInstant(3) })).toEqual({
    kind: "expected",
    source: "vessel",
    reopenAtMs: getTestTimeMs(3),
  });
});

test("a tracked time while lowering has lowering as its source", () => {
  expect(
    selectAtMinute(0, {
      trackedReopenAt: getTestInstant(2),
      closurePhase: "lowering",
    }).source,
  ).toBe("lowering");
});

test("a tracked time 1 minute past is any minute", () => {
  expect(selectAtMinute(4, { trackedReopenAt: getTestInstant(3) }).kind).toBe(
    "any_minute",
  );
});

test("a tracked time over 1 minute past gives way to history", () => {
  expect(
    selectAtMinute(4.1, { trackedReopenAt: getTestInstant(3) }).source,
  ).toBe("history");
});

test("maintenance shows its announced end", () => {
  const maintenanceWindows = [
    { startsAt: getTestInstant(-60), endsAt: getTestInstant(600) },
  ];
  expect(
    selectAtMinute(0, { closureReason: "maintenance", maintenanceWindows }),
  ).toEqual({
    kind: "maintenance",
    endsAtMs: getTestTimeMs(600),
  });
});

test("maintenance is never overdue", () => {
  expect(selectAtMinute(60, { closureReason: "maintenance" })).toEqual({
    kind: "maintenance",
    endsAtMs: null,
  });
});
