import { getVisibleStatus } from "@bascule/domain/display/freshness";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import type { FeedState } from "@/context/feed/feedStore";

/** The vessel that closes `bridge` or is about to; null once the status is stale. */
export function getCauseMmsi(bridge: Bridge, nowMs: number): string | null {
  const status = getVisibleStatus(bridge, nowMs);
  return status === "closed" || status === "closing_soon"
    ? bridge.causeVesselMmsi
    : null;
}

export function selectIsCauseVessel(
  { bridgesById, nowMs }: FeedState,
  mmsi: string,
): boolean {
  return Object.values(bridgesById).some(
    (bridge) => getCauseMmsi(bridge, nowMs) === mmsi,
  );
}
