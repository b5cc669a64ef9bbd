import type { Clock } from "@bascule/domain/time/instants";

import type { NearestRequests } from "@/services/nearestRequests/nearestRequests";
import { createStoredNearestRequests } from "@/services/nearestRequests/storedNearestRequests";

import type { SimulatedDevice } from "./simulatedDevice";

/** To press the button, set `nearestRequestedAtMs` to the time of `clock`. */
export function createStandInNearestRequests(
  device: SimulatedDevice,
  clock: Clock = Date.now,
): NearestRequests {
  return createStoredNearestRequests(
    {
      getRequestedAtMs: () => device.getState().nearestRequestedAtMs,
      clear: () => device.setState({ nearestRequestedAtMs: null }),
      watch: device.subscribe,
    },
    clock,
  );
}
