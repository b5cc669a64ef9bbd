import {
  formatFeedBanner,
  selectFeedBanner,
} from "@bascule/domain/display/feedBanner";

import { Banner } from "@/components/Banner";
import { useFeed } from "@/context/FeedContext";
import { useTimeFormat } from "@/hooks/useMessages";

/**
 * The text of the offline or stale banner, or null when there is none. With a
 * `regionId`, only that region's age counts.
 */
function useFeedBannerMessage(regionId: string | null = null): string | null {
  const timeFormat = useTimeFormat();
  return useFeed((state) => {
    const { bridgesById, connection, regions, nowMs } = state;
    // The cache is stale at almost every launch. A banner that lasted only
    // until the first response would move the rows under the user's finger.
    if (state.isAwaitingFirstResponse) return null;
    const bridges = Object.values(bridgesById).filter(
      (bridge) => regionId === null || bridge.regionId === regionId,
    );
    const banner = selectFeedBanner(bridges, connection === "offline", nowMs);
    return banner && formatFeedBanner(banner, regions, nowMs, timeFormat);
  });
}

export function FeedBanner({ regionId }: { regionId?: string | null }) {
  const message = useFeedBannerMessage(regionId);
  const isOffline = useFeed((state) => state.connection === "offline");
  if (message === null) return null;
  return (
    <Banner
      icon={isOffline ? "cloud-offline-outline" : "time-outline"}
      message={message}
    />
  );
}
