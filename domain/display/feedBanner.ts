import { BRIDGE_LIST_MESSAGES } from "../messages/bridgeListMessages";
import type { Bridge, Region } from "../schemas/bridge";
import { formatClockTimeWithDate, type TimeFormat } from "../time/timeFormats";
import { STALE_BANNER_AGE_MS } from "./freshness";
import { getShortRegionName } from "./regionText";

export type FeedBannerCase =
  | { kind: "offline"; updatedAtMs: number }
  | { kind: "stale"; updatedAtMs: number }
  | { kind: "stale_regions"; updatedAtMs: number; regionIds: string[] };

function getLatestUpdateMs(bridges: readonly Bridge[]): number {
  return Math.max(...bridges.map(({ updatedAt }) => Date.parse(updatedAt)));
}

/** The one banner above `bridges`: offline first, then stale. */
export function selectFeedBanner(
  bridges: readonly Bridge[],
  isOffline: boolean,
  nowMs: number,
): FeedBannerCase | null {
  if (bridges.length === 0) return null;
  if (isOffline) {
    return { kind: "offline", updatedAtMs: getLatestUpdateMs(bridges) };
  }
  const staleBridges = bridges.filter(
    ({ updatedAt }) => nowMs - Date.parse(updatedAt) > STALE_BANNER_AGE_MS,
  );
  if (staleBridges.length === 0) return null;
  const updatedAtMs = getLatestUpdateMs(staleBridges);
  if (staleBridges.length === bridges.length) {
    return { kind: "stale", updatedAtMs };
  }
  const regionIds = [...new Set(staleBridges.map(({ regionId }) => regionId))];
  return { kind: "stale_regions", updatedAtMs, regionIds };
}

export function formatFeedBanner(
  banner: FeedBannerCase,
  regions: readonly Region[],
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  const messages = BRIDGE_LIST_MESSAGES[timeFormat.locale];
  const time = formatClockTimeWithDate(banner.updatedAtMs, nowMs, timeFormat);
  switch (banner.kind) {
    case "offline":
      return messages.offlineBanner(time);
    case "stale":
      return messages.staleBanner(time);
    case "stale_regions": {
      const regionNames = regions
        .filter(({ id }) => banner.regionIds.includes(id))
        .map((region) => getShortRegionName(region, timeFormat.locale));
      return messages.staleRegionsBanner(regionNames.join(", "), time);
    }
  }
}
