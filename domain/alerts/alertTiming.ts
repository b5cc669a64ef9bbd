import { getVisibleStatus } from "../display/freshness";
import type { AlertKind } from "../schemas/alert";
import type { Bridge, KnownStatus } from "../schemas/bridge";
import { HOUR_MS, MINUTE_MS } from "../time/durations";

/** Two alerts of one kind for one bridge are at least this far apart. */
const DEDUPLICATION_WINDOW_MS = 2 * MINUTE_MS;

/** An older alert is discarded, even if it is still true. */
const MAX_ALERT_AGE_MS = HOUR_MS;

const TRUE_STATUSES: Record<AlertKind, KnownStatus[]> = {
  closed: ["closed"],
  reopened: ["open", "closing_soon"],
  closing_soon: ["closing_soon"],
};

export type PendingAlert = {
  kind: AlertKind;
  occurredAtMs: number;
  /** When the bridge's previous alert of this kind was first sent. */
  previousSentAtMs: number | null;
};

export type AlertDecision =
  | { action: "send"; isRepeat: boolean }
  | { action: "delay"; untilMs: number }
  /** The status is unknown or stale, so the alert is neither true nor false. */
  | { action: "await_status" }
  | { action: "discard" };

/** What to do with `alert` before its first attempt and before each retry. */
export function decideAlertAction(
  { kind, occurredAtMs, previousSentAtMs }: PendingAlert,
  bridge: Bridge,
  nowMs: number,
): AlertDecision {
  if (nowMs - occurredAtMs > MAX_ALERT_AGE_MS) return { action: "discard" };
  const status = getVisibleStatus(bridge, nowMs);
  if (status === "unknown") return { action: "await_status" };
  if (!TRUE_STATUSES[kind].includes(status)) return { action: "discard" };

  const windowEndMs = (previousSentAtMs ?? -Infinity) + DEDUPLICATION_WINDOW_MS;
  const isRepeat = occurredAtMs < windowEndMs;
  if (isRepeat && kind === "closing_soon") return { action: "discard" };
  return nowMs < windowEndMs
    ? { action: "delay", untilMs: windowEndMs }
    : { action: "send", isRepeat };
}
