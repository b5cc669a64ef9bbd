import type { MaintenanceWindow } from "../schemas/bridge";

/** The distinct `windows` that have not ended at `nowMs`, earliest first. */
export function selectRemainingWindows(
  windows: readonly MaintenanceWindow[],
  nowMs: number,
): MaintenanceWindow[] {
  const windowsByInterval = new Map(
    windows.map((window) => [`${window.startsAt}/${window.endsAt}`, window]),
  );
  return [...windowsByInterval.values()]
    .filter((window) => Date.parse(window.endsAt) > nowMs)
    .sort(
      (first, second) =>
        Date.parse(first.startsAt) - Date.parse(second.startsAt),
    );
}

/**
 * The announced end of the maintenance in progress at `nowMs`, or null when
 * none is announced. `windows` is sorted; overlapping windows count as one.
 */
export function findActiveMaintenanceEndMs(
  windows: readonly MaintenanceWindow[],
  nowMs: number,
): number | null {
  let endMs = nowMs;
  for (const window of windows) {
    if (Date.parse(window.startsAt) <= endMs) {
      endMs = Math.max(endMs, Date.parse(window.endsAt));
    }
  }
  return endMs > nowMs ? endMs : null;
}
