import type { BridgeDisplay } from "./bridgeDisplay";

/** The elapsed part of a closure, from 0 to 1. Null without a start and an estimate. */
export function getClosureProgress(
  display: BridgeDisplay,
  nowMs: number,
): number | null {
  if (display.status !== "closed" || display.sinceMs === null) return null;
  const { estimate, sinceMs } = display;
  switch (estimate.kind) {
    case "expected":
      return Math.max(0, (nowMs - sinceMs) / (estimate.reopenAtMs - sinceMs));
    case "any_minute":
    case "overdue":
      return 1;
    case "maintenance":
    case "no_estimate":
      return null;
  }
}
