import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { getBridgeDisplay } from "./bridgeDisplay";

test("a status that is 5 minutes old is shown", () => {
  expect(getBridgeDisplay(buildBridge(), getTestTimeMs(5)).status).toBe("open");
});

test("a status that is over 5 minutes old is unknown, with its last value", () => {
  expect(getBridgeDisplay(buildBridge(), getTestTimeMs(5) + 1)).toEqual({
    status: "unknown",
    staleStatus: "open",
    updatedAtMs: TEST_NOW_MS,
  });
});

test("a closing time that has passed leaves the warning without a time", () => {
  const bridge = buildBridge({
    status: "closing_soon",
    closingEtaAt: getTestInstant(1),
  });
  expect(getBridgeDisplay(bridge, getTestTimeMs(1))).toMatchObject({
    status: "closing_soon",
    closingAtMs: null,
  });
});

test("an announced arrival that has passed is not shown", () => {
  expect(
    getBridgeDisplay(
      buildBridge({ nextLiftAt: getTestInstant(-1) }),
      TEST_NOW_MS,
    ).nextLiftAtMs,
  ).toBeNull();
});

test("a closure counts from its start, not from the last status change", () => {
  const bridge = buildClosedBridge({
    closedAt: getTestInstant(-9),
    statusChangedAt: getTestInstant(-1),
  });
  expect(getBridgeDisplay(bridge, TEST_NOW_MS).sinceMs).toBe(getTestTimeMs(-9));
});
