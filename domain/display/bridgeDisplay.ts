import type { Bridge, KnownStatus } from "../schemas/bridge";
import { parseOptionalInstant } from "../time/instants";
import { getVisibleStatus } from "./freshness";
import {
  selectReopeningEstimate,
  type ReopeningEstimate,
} from "./reopeningEstimate";

/** What any display shows for a bridge. A time that has passed is null. */
export type BridgeDisplay =
  | { status: "open"; sinceMs: number; nextLiftAtMs: number | null }
  | { status: "closing_soon"; sinceMs: number; closingAtMs: number | null }
  | {
      status: "closed";
      /** Null when the start of the closure was unobserved. */
      sinceMs: number | null;
      estimate: ReopeningEstimate;
    }
  | {
      status: "unknown";
      /** The status before the data became stale; null if it was unknown. */
      staleStatus: KnownStatus | null;
      updatedAtMs: number;
    };

function parseFutureInstant(
  instant: string | null,
  nowMs: number,
): number | null {
  const timeMs = parseOptionalInstant(instant);
  return timeMs !== null && timeMs > nowMs ? timeMs : null;
}

export function getBridgeDisplay(bridge: Bridge, nowMs: number): BridgeDisplay {
  const status = getVisibleStatus(bridge, nowMs);
  const sinceMs = Date.parse(bridge.statusChangedAt);
  switch (status) {
    case "open":
      return {
        status,
        sinceMs,
        nextLiftAtMs: parseFutureInstant(bridge.nextLiftAt, nowMs),
      };
    case "closing_soon":
      return {
        status,
        sinceMs,
        closingAtMs: parseFutureInstant(bridge.closingEtaAt, nowMs),
      };
    case "closed":
      return {
        status,
        sinceMs: parseOptionalInstant(bridge.closedAt),
        estimate: selectReopeningEstimate(bridge, nowMs),
      };
    case "unknown":
      return {
        status,
        staleStatus: bridge.status === "unknown" ? null : bridge.status,
        updatedAtMs: Date.parse(bridge.updatedAt),
      };
  }
}
