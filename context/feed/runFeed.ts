import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { StoreApi } from "zustand/vanilla";

import type { AppServices } from "@/services/appServices";

import type { FeedConnector } from "./feedConnection";
import type { FeedState } from "./feedStore";

export const CLOCK_TICK_INTERVAL_MS = 5 * SECOND_MS;
const CACHE_SAVE_INTERVAL_MS = MINUTE_MS;

/**
 * Runs the connection, the shared clock and the cache timer while the app is
 * in the foreground. Returns the function that stops them.
 */
export function runFeed(
  store: StoreApi<FeedState>,
  connector: FeedConnector,
  { isForeground, isOnline }: Pick<AppServices, "isForeground" | "isOnline">,
): () => void {
  const feed = store.getState();
  let intervals: ReturnType<typeof setInterval>[] = [];

  function stopFeed() {
    intervals.forEach(clearInterval);
    connector.closeConnection();
  }

  function applyForegroundState() {
    stopFeed();
    if (isForeground.getValue()) {
      intervals = [
        setInterval(feed.tickClock, CLOCK_TICK_INTERVAL_MS),
        setInterval(feed.saveCache, CACHE_SAVE_INTERVAL_MS),
      ];
      void connector.openConnection();
    } else {
      feed.setConnection("suspended");
      feed.saveCache();
    }
  }

  const unsubscribeFromForeground =
    isForeground.subscribe(applyForegroundState);
  const unsubscribeFromNetwork = isOnline.subscribe(() => {
    if (isForeground.getValue()) void connector.openConnection();
  });
  applyForegroundState();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    stopFeed();
  };
}
