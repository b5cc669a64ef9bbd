import type { Bridge } from "../schemas/bridge";
import { OVERDUE_EXTENSION_MS } from "../status/historyEstimate";
import { findActiveMaintenanceEndMs } from "../status/maintenance";
import { isTrackedTimeUsable } from "../status/trackedEstimate";
import { parseOptionalInstant } from "../time/instants";

export type EstimateSource = "history" | "vessel" | "lowering";

export type ReopeningEstimate =
  | { kind: "expected"; source: EstimateSource; reopenAtMs: number }
  | { kind: "any_minute"; source: EstimateSource; usuallyByMs: number | null }
  | { kind: "overdue"; reopenAtMs: number }
  | { kind: "maintenance"; endsAtMs: number | null }
  | { kind: "no_estimate" };

/**
 * The result of the history formula for a closed `bridge`. It depends on
 * `nowMs`, so it stays correct between two updates from the server.
 */
export function selectHistoryEstimate(
  bridge: Bridge,
  nowMs: number,
): ReopeningEstimate {
  const reopenAtMs = parseOptionalInstant(bridge.predictedReopenAt);
  const highMs = parseOptionalInstant(bridge.predictionHigh);
  if (reopenAtMs === null || highMs === null) return { kind: "no_estimate" };
  if (bridge.isOverdue || nowMs > highMs) {
    return { kind: "overdue", reopenAtMs: nowMs + OVERDUE_EXTENSION_MS };
  }
  if (nowMs >= reopenAtMs) {
    return { kind: "any_minute", source: "history", usuallyByMs: highMs };
  }
  return { kind: "expected", source: "history", reopenAtMs };
}

/** The headline estimate of a closed `bridge`, on every display. */
export function selectReopeningEstimate(
  bridge: Bridge,
  nowMs: number,
): ReopeningEstimate {
  if (bridge.closureReason === "maintenance") {
    const endsAtMs = findActiveMaintenanceEndMs(
      bridge.maintenanceWindows,
      nowMs,
    );
    return { kind: "maintenance", endsAtMs };
  }
  const trackedMs = parseOptionalInstant(bridge.trackedReopenAt);
  if (trackedMs === null || !isTrackedTimeUsable(trackedMs, nowMs)) {
    return selectHistoryEstimate(bridge, nowMs);
  }
  const source = bridge.closurePhase === "lowering" ? "lowering" : "vessel";
  return nowMs < trackedMs
    ? { kind: "expected", source, reopenAtMs: trackedMs }
    : { kind: "any_minute", source, usuallyByMs: null };
}
