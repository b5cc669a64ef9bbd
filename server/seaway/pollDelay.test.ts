import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
} from "@/dev/builders/domainBuilders";

import { getBackoffMs, getPollIntervalMs } from "./pollDelay";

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
