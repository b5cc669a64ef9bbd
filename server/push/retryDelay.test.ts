import type { PushResult } from "./pushTransport";
import { getRetryDelayMs } from "./retryDelay";

function buildFailure(retryAfterMs = 0): PushResult {
  return { outcome: "transient_failure", reason: "UNAVAILABLE", retryAfterMs };
}

test("final results need no retry", () => {
  const rejected = { outcome: "rejected", reason: "BadTopic" } as const;
  expect(getRetryDelayMs([{ outcome: "accepted" }, rejected], 0)).toBe(
    Infinity,
  );
});

test("the delay doubles from 5 seconds up to a minute", () => {
  const delaysMs = [0, 1, 2, 3, 4, 2000].map((failureCount) =>
    getRetryDelayMs([buildFailure()], failureCount),
  );
  expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
});

test("a longer delay that the push service requests takes priority", () => {
  expect(getRetryDelayMs([buildFailure(), buildFailure(90_000)], 0)).toBe(
    90_000,
  );
});
