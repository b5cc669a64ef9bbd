import { buildAlert } from "@/dev/builders/domainBuilders";

import type { AlertKind } from "../schemas/alert";
import { selectAlertRecipients, type SubscriberState } from "./alertRecipients";

const INACTIVE_SCHEDULE = {
  weekdays: [0],
  timeRanges: [{ startMinute: 0, endMinute: 60 }],
};

function isRecipient(
  kind: AlertKind,
  overrides: Partial<SubscriberState> = {},
  { isRepeat = false } = {},
): boolean {
  const subscriber = {
    includesClosingSoon: false,
    schedule: null,
    lastAlertKind: null,
    isAwaitingReopening: false,
    ...overrides,
  };
  const alert = buildAlert({ kind });
  return selectAlertRecipients([subscriber], alert, isRepeat).length === 1;
}

test.each([
  ["closed", true],
  ["reopened", true],
  ["closing_soon", false],
] as const)("the default subscription gets %s: %s", (kind, expected) => {
  expect(isRecipient(kind)).toBe(expected);
});

test("the closing-soon option adds that alert", () => {
  expect(isRecipient("closing_soon", { includesClosingSoon: true })).toBe(true);
});

test.each(["closed", "reopened", "closing_soon"] as const)(
  "%s is not sent outside the schedule",
  (kind) => {
    const options = { includesClosingSoon: true, schedule: INACTIVE_SCHEDULE };
    expect(isRecipient(kind, options)).toBe(false);
  },
);

test("a reopened follows a delivered closed outside the schedule", () => {
  const state = { schedule: INACTIVE_SCHEDULE, isAwaitingReopening: true };
  expect(isRecipient("reopened", state)).toBe(true);
});

test("a repeat skips a device whose last alert is of the same kind", () => {
  const state = { lastAlertKind: "closed" } as const;
  expect(isRecipient("closed", state, { isRepeat: true })).toBe(false);
});

test("a repeat reaches a device whose last alert differs", () => {
  const state = { lastAlertKind: "reopened" } as const;
  expect(isRecipient("closed", state, { isRepeat: true })).toBe(true);
});

test("a new closure reaches a device that missed the last reopening", () => {
  expect(isRecipient("closed", { lastAlertKind: "closed" })).toBe(true);
});
