import {
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import type { Bridge } from "../schemas/bridge";
import { getBridgeDisplay } from "./bridgeDisplay";
import { getClosureProgress } from "./closureProgress";

test.each<[string, Partial<Bridge>, number | null]>([
  ["6 of 13 minutes", {}, 6 / 13],
  ["a passed estimate", { predictedReopenAt: getTestInstant(-1) }, 1],
  ["no estimate", { predictedReopenAt: null }, null],
  ["an unobserved start", { closedAt: null }, null],
])("the progress of a closure with %s", (_name, overrides, expected) => {
  const display = getBridgeDisplay(buildClosedBridge(overrides), TEST_NOW_MS);
  expect(getClosureProgress(display, TEST_NOW_MS)).toBe(expected);
});
