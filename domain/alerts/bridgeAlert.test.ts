import {
  buildAlert,
  buildClosedBridge,
  getTestInstant,
  getTestTimeMs,
} from "@/dev/builders/domainBuilders";
import {
  applyReadings,
  type TimedReading,
} from "@/dev/builders/statusBuilders";

import { createAlert, refreshAlert } from "./bridgeAlert";

const OPEN = { status: "open" } as const;
const CLOSING_SOON = { status: "closing_soon" } as const;
const CLOSED = { status: "closed", closureReason: "vessel" } as const;

/** The alert of the last of `readings`, which is at minute 0. */
function createAlertAfter(...readings: TimedReading[]) {
  const update = { ...applyReadings(...readings), vesselName: "Northern Lark" };
  return createAlert(buildAlert().id, update, getTestTimeMs(0));
}

test("the first read has no alert", () => {
  expect(createAlertAfter([0, CLOSED])).toBeNull();
});

test("a cancelled lift has no alert", () => {
  expect(createAlertAfter([-1, CLOSING_SOON], [0, OPEN])).toBeNull();
});

test("a closed alert carries the estimate and the vessel", () => {
  expect(createAlertAfter([-1, OPEN], [0, CLOSED])).toMatchObject({
    kind: "closed",
    expectedAt: getTestInstant(4),
    vesselName: "Northern Lark",
  });
});

test("a maintenance closure carries its announced end", () => {
  const maintenanceWindows = [
    { startsAt: getTestInstant(0), endsAt: getTestInstant(240) },
  ];
  const alert = createAlertAfter(
    [-1, OPEN],
    [0, { status: "closed", closureReason: "maintenance", maintenanceWindows }],
  );
  expect(alert).toMatchObject({
    isMaintenance: true,
    expectedAt: getTestInstant(240),
  });
});

test("a reopened alert carries the duration", () => {
  expect(createAlertAfter([-2, OPEN], [-1, CLOSED], [0, OPEN])).toMatchObject({
    kind: "reopened",
    durationSec: 60,
    isClosingAgain: false,
  });
});

test("closed to closing soon is a reopening that does not name the next vessel", () => {
  expect(createAlertAfter([-1, CLOSED], [0, CLOSING_SOON])).toMatchObject({
    kind: "reopened",
    isClosingAgain: true,
    vesselName: null,
  });
});

test("a closing-soon alert carries the expected closing", () => {
  const reading = { ...CLOSING_SOON, nextLiftAtMs: getTestTimeMs(14) };
  expect(createAlertAfter([-1, OPEN], [0, reading])).toMatchObject({
    kind: "closing_soon",
    expectedAt: getTestInstant(6),
  });
});

test.each([
  ["the upper quartile after the median", 8, getTestInstant(10)],
  ["no time once overdue", 11, null],
])("a late closed alert announces %s", (_name, minuteOffset, expectedAt) => {
  const bridge = buildClosedBridge({ updatedAt: getTestInstant(minuteOffset) });
  const alert = refreshAlert(buildAlert(), bridge, getTestTimeMs(minuteOffset));
  expect(alert.expectedAt).toBe(expectedAt);
});
