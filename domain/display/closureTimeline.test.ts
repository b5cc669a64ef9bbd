import {
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import type { Bridge } from "../schemas/bridge";
import { getBridgeDisplay } from "./bridgeDisplay";
import { getClosureTimeline } from "./closureTimeline";

function getTimeline(overrides: Partial<Bridge> = {}) {
  const bridge = buildClosedBridge(overrides);
  const display = getBridgeDisplay(bridge, TEST_NOW_MS);
  return getClosureTimeline(bridge, display, TEST_NOW_MS);
}

test("places each mark in proportion to its time since the start", () => {
  const { nowFraction, lowFraction, estimateFraction, highFraction } =
    getTimeline()!;
  const minuteFraction = nowFraction / 6;
  expect(
    [lowFraction, estimateFraction!, highFraction].map((fraction) =>
      Math.round(fraction / minuteFraction),
    ),
  ).toEqual([11, 13, 16]);
});

test("keeps an overdue closure on the bar", () => {
  const timeline = getTimeline({ predictionHigh: getTestInstant(-3) });
  expect(timeline?.nowFraction).toBeLessThan(1);
});

test("keeps a tracked estimate beyond the range on the bar", () => {
  const timeline = getTimeline({ trackedReopenAt: getTestInstant(30) });
  expect(timeline?.estimateFraction).toBeLessThan(1);
});

test.each<[string, Partial<Bridge>]>([
  ["no range", { predictionLow: null, predictionHigh: null }],
  ["an unobserved start", { closedAt: null }],
  ["maintenance", { closureReason: "maintenance" }],
  ["stale data", { updatedAt: getTestInstant(-6) }],
])("is null with %s", (_name, overrides) => {
  expect(getTimeline(overrides)).toBeNull();
});
