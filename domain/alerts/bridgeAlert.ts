import { getBridgeDisplay } from "../display/bridgeDisplay";
import type { ReopeningEstimate } from "../display/reopeningEstimate";
import type { AlertKind, BridgeAlert } from "../schemas/alert";
import type { Bridge } from "../schemas/bridge";
import type { StatusTransition, StatusUpdate } from "../status/bridgeState";
import { formatInstant, formatOptionalInstant } from "../time/instants";

/** Null for a cancelled lift, which has no alert. */
function getAlertKind({ from, to }: StatusTransition): AlertKind | null {
  if (from === "closed") return "reopened";
  return to === "open" ? null : to;
}

/** An overdue estimate is not a time that an alert can announce. */
function getAnnouncedReopeningMs(estimate: ReopeningEstimate): number | null {
  switch (estimate.kind) {
    case "expected":
      return estimate.reopenAtMs;
    case "any_minute":
      return estimate.usuallyByMs;
    case "maintenance":
      return estimate.endsAtMs;
    case "overdue":
    case "no_estimate":
      return null;
  }
}

function getExpectedMs(bridge: Bridge, nowMs: number): number | null {
  const display = getBridgeDisplay(bridge, nowMs);
  if (display.status === "closing_soon") return display.closingAtMs;
  if (display.status !== "closed") return null;
  return getAnnouncedReopeningMs(display.estimate);
}

/** `alert` with the facts that can change during a delay or a retry. */
export function refreshAlert(
  alert: BridgeAlert,
  bridge: Bridge,
  nowMs: number,
): BridgeAlert {
  if (alert.kind === "reopened") {
    return { ...alert, isClosingAgain: bridge.status === "closing_soon" };
  }
  return {
    ...alert,
    expectedAt: formatOptionalInstant(getExpectedMs(bridge, nowMs)),
    isMaintenance: bridge.closureReason === "maintenance",
  };
}

/** The alert of `update`, or null when it has no transition with an alert. */
export function createAlert(
  id: string,
  update: StatusUpdate & { vesselName: string | null },
  nowMs: number,
): BridgeAlert | null {
  const { state, transition, endedClosure, vesselName } = update;
  const kind = transition && getAlertKind(transition);
  if (kind === null) return null;
  const alert: BridgeAlert = {
    id,
    bridgeId: state.bridge.id,
    kind,
    occurredAt: formatInstant(nowMs),
    expectedAt: null,
    durationSec: endedClosure?.durationSec ?? null,
    isMaintenance: endedClosure?.reason === "maintenance",
    isClosingAgain: false,
    // After a reopening, the bridge's vessel belongs to the next lift.
    vesselName: kind === "reopened" ? null : vesselName,
  };
  return refreshAlert(alert, state.bridge, nowMs);
}
