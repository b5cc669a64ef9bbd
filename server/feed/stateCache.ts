import { SECOND_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";

import type { FeedState } from "./feedState";

export type FeedSource = { getState(): FeedState; clock: Clock };

/** Returns a getter that calls `build` once per state and clock second. */
export function cacheByState<Value>(
  { getState, clock }: FeedSource,
  build: (state: FeedState, nowMs: number) => Value,
): () => Value {
  let cached: { state: FeedState; second: number; value: Value } | undefined;
  return () => {
    const state = getState();
    const nowMs = clock();
    const second = Math.floor(nowMs / SECOND_MS);
    if (cached?.state !== state || cached.second !== second) {
      cached = { state, second, value: build(state, nowMs) };
    }
    return cached.value;
  };
}
