import { isDeepStrictEqual } from "node:util";

import type { Bridge } from "@bascule/domain/schemas/bridge";
import type {
  BridgeState,
  StatusUpdate,
} from "@bascule/domain/status/bridgeState";

/** An update in which the bridge changed in anything but `updatedAt`. */
export type BridgeChange = StatusUpdate & {
  previous: BridgeState;
  /** The name of the vessel in `state.bridge.causeVesselMmsi`. */
  vesselName: string | null;
};

export function hasBridgeChanged(previous: Bridge, next: Bridge): boolean {
  return !isDeepStrictEqual({ ...previous, updatedAt: next.updatedAt }, next);
}
