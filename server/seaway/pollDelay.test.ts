import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import {
  getBackoffMs,
  getPollIntervalMs,
  parseRetryAfterMs,
} from "./pollDelay";

const INTERVALS = { idlePollIntervalMs: 10_000, activePollIntervalMs: 5000 };

test.each([
  ["an open bridge", 10_000, buildBridge()],
  ["maintenance", 10_000, buildClosedBridge({ closureReason: "maintenance" })],
  ["a lift", 5000, buildClosedBridge()],
  ["a warning", 5000, buildBridge({ status: "closing_soon" })],
  ["an arrival", 5000, buildBridge({ nextLiftAt: getTestInstant(40) })],
])("a region with %s is polled every %i ms", (_name, expectedMs, bridge) => {
  expect(getPollIntervalMs([buildBridge(), bridge], INTERVALS)).toBe(
    expectedMs,
  );
});

test("the backoff doubles up to one minute", () => {
  const delaysMs = [1, 2, 3, 4, 5, 2000].map((failureCount) =>
    getBackoffMs(failureCount, 0, INTERVALS),
  );
  expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
});

test("a longer Retry-After replaces the backoff", () => {
  expect(getBackoffMs(1, 120_000, INTERVALS)).toBe(120_000);
});

test.each([
  ["120", 120_000],
  ["Tue, 04 May 2027 12:17:00 GMT", 180_000],
  ["Tue, 04 May 2027 12:00:00 GMT", 0],
  ["86400", 900_000],
  ["soon", 0],
  [null, 0],
])("Retry-After %s is a delay of %i ms", (header, expectedMs) => {
  expect(parseRetryAfterMs(header, TEST_NOW_MS)).toBe(expectedMs);
});
