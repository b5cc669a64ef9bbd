import type { Bridge } from "../schemas/bridge";
import { getVisibleStatus } from "./freshness";

/** The vessel that closes `bridge` or is about to; null once the status is stale. */
export function getCauseMmsi(bridge: Bridge, nowMs: number): string | null {
  const status = getVisibleStatus(bridge, nowMs);
  return status === "closed" || status === "closing_soon"
    ? bridge.causeVesselMmsi
    : null;
}
