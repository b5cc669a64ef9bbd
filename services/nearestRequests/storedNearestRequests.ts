import { SECOND_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";

import type { NearestRequests } from "./nearestRequests";

/** Longer than a cold start; shorter than the time to a later, unrelated launch. */
export const NEAREST_REQUEST_MAX_AGE_MS = 30 * SECOND_MS;

/** The slot in which the system button leaves the time of its last press. */
export type NearestRequestStore = {
  getRequestedAtMs: () => number | null;
  clear: () => void;
  /** Returns the unsubscribe function. */
  watch: (onChange: () => void) => () => void;
};

/** `clock` is the device's own clock, which also wrote the stored time. */
export function createStoredNearestRequests(
  store: NearestRequestStore,
  clock: Clock,
): NearestRequests {
  function consumeRequest(listener: () => void): void {
    const requestedAtMs = store.getRequestedAtMs();
    if (requestedAtMs === null) return;
    store.clear();
    if (Math.abs(clock() - requestedAtMs) <= NEAREST_REQUEST_MAX_AGE_MS)
      listener();
  }

  return {
    subscribe(listener) {
      // Watching starts before the first read, so that no press falls between them.
      const stopWatching = store.watch(() => consumeRequest(listener));
      consumeRequest(listener);
      return stopWatching;
    },
  };
}
