import {
  buildBridge,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import type { Bridge } from "../schemas/bridge";
import { decideAlertAction, type PendingAlert } from "./alertTiming";

function decideNow(alert: Partial<PendingAlert>, bridge: Partial<Bridge> = {}) {
  return decideAlertAction(
    {
      kind: "reopened",
      occurredAtMs: TEST_NOW_MS,
      previousSentAtMs: null,
      ...alert,
    },
    buildBridge(bridge),
    TEST_NOW_MS,
  );
}

test.each([
  ["closed", "closed", "send"],
  ["closed", "open", "discard"],
  ["closed", "closing_soon", "discard"],
  ["closed", "unknown", "await_status"],
  ["reopened", "open", "send"],
  ["reopened", "closing_soon", "send"],
  ["reopened", "closed", "discard"],
  ["reopened", "unknown", "await_status"],
  ["closing_soon", "closing_soon", "send"],
  ["closing_soon", "open", "discard"],
  ["closing_soon", "closed", "discard"],
] as const)("a %s alert while the bridge is %s: %s", (kind, status, action) => {
  expect(decideNow({ kind }, { status }).action).toBe(action);
});

test("a status that is 5 minutes old allows the alert", () => {
  expect(decideNow({}, { updatedAt: getTestInstant(-5) }).action).toBe("send");
});

test("a stale status holds the alert", () => {
  const updatedAt = getTestInstant(-5.1);
  expect(decideNow({}, { updatedAt }).action).toBe("await_status");
});

test("an alert 2 minutes after the previous one is not a repeat", () => {
  expect(decideNow({ previousSentAtMs: getTestTimeMs(-2) })).toEqual({
    action: "send",
    isRepeat: false,
  });
});

test("an alert inside the window is delayed to its end", () => {
  expect(decideNow({ previousSentAtMs: getTestTimeMs(-2) + 1 })).toEqual({
    action: "delay",
    untilMs: TEST_NOW_MS + 1,
  });
});

test("a delayed alert is sent as a repeat", () => {
  const alert = {
    occurredAtMs: getTestTimeMs(-1),
    previousSentAtMs: getTestTimeMs(-2),
  };
  expect(decideNow(alert)).toEqual({ action: "send", isRepeat: true });
});

test("a repeated closing soon is dropped, not delayed", () => {
  const decision = decideNow(
    { kind: "closing_soon", previousSentAtMs: getTestTimeMs(-1) },
    { status: "closing_soon" },
  );
  expect(decision.action).toBe("discard");
});

test("an alert that is an hour old is sent", () => {
  expect(decideNow({ occurredAtMs: getTestTimeMs(-60) }).action).toBe("send");
});

test("an alert that is over an hour old is discarded", () => {
  const occurredAtMs = getTestTimeMs(-60) - 1;
  expect(decideNow({ occurredAtMs }).action).toBe("discard");
});
