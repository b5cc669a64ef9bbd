import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import type { Bridge } from "../schemas/bridge";
import { SEAWAY_TIME_ZONE } from "../time/instants";
import { getBridgeDisplay } from "./bridgeDisplay";
import { getStatusCardText } from "./statusCardText";

function getText(bridge: Bridge, isRailOnly = false) {
  return getStatusCardText(getBridgeDisplay(bridge, TEST_NOW_MS), {
    bridge,
    isRailOnly,
    nowMs: TEST_NOW_MS,
    timeFormat: {
      locale: "en",
      uses24HourClock: true,
      timeZone: SEAWAY_TIME_ZONE,
    },
  });
}

function buildTrackedBridge(overrides: Partial<Bridge> = {}): Bridge {
  return buildClosedBridge({
    trackedReopenAt: getTestInstant(3),
    ...overrides,
  });
}

test("a history estimate has its clock time and names its source", () => {
  expect(getText(buildClosedBridge())).toEqual({
    summary: null,
    clockTime: "08:21",
    notes: ["Based on this bridge’s past closures"],
  });
});

test("a tracked estimate is followed by the history estimate", () => {
  expect(getText(buildTrackedBridge()).notes).toEqual([
    "Based on the ship’s position",
    "From past closures: around 08:21",
  ]);
});

test("a tracked estimate says when the closure is overdue by history", () => {
  expect(getText(buildTrackedBridge({ isOverdue: true })).notes).toContain(
    "From past closures: overdue",
  );
});

test("a tracked estimate says when history has no estimate", () => {
  expect(
    getText(buildTrackedBridge({ predictedReopenAt: null })).notes,
  ).toContain("From past closures: No estimate yet");
});

test("a lowering bridge names the lowering as its source", () => {
  expect(
    getText(buildTrackedBridge({ closurePhase: "lowering" })).notes[0],
  ).toBe("Based on when the bridge started lowering");
});

test("a closure past its median gives the end of the range", () => {
  const bridge = buildClosedBridge({ predictedReopenAt: getTestInstant(-1) });
  expect(getText(bridge).notes).toContain("usually by 08:24");
});

test("an unobserved start is given as the reason for no estimate", () => {
  const bridge = buildClosedBridge({ closedAt: null, predictedReopenAt: null });
  expect(getText(bridge).notes[0]).toBe(
    "We didn’t see when this closure began",
  );
});

test("maintenance gives its announced end with the time of day", () => {
  const bridge = buildClosedBridge({
    closureReason: "maintenance",
    maintenanceWindows: [
      { startsAt: getTestInstant(-6), endsAt: getTestInstant(24 * 60) },
    ],
  });
  expect(getText(bridge).notes).toEqual(["Announced reopening: May 5, 08:14"]);
});

test("a warning without a time has no clock time", () => {
  expect(getText(buildBridge({ status: "closing_soon" }))).toMatchObject({
    summary: "A lift is expected",
    clockTime: null,
  });
});

test("a rail-only bridge is never open to traffic", () => {
  expect(getText(buildBridge(), true).summary).toBe("Open to trains");
});

test("stale data is not summarised as open", () => {
  const bridge = buildBridge({ updatedAt: getTestInstant(-6) });
  expect(getText(bridge).summary).toBe("No recent update");
});
