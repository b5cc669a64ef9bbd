import { CATALOG_BRIDGES } from "../catalog/bridges";
import { sortByDistance } from "../geography/distance";
import type { Coordinates } from "../schemas/common";

/**
 * The nearest bridge to `position`, else the first followed one, else null.
 * It reads the catalog, so it needs neither a connection nor a cache.
 */
export function resolveNearestBridgeId(
  position: Coordinates | null,
  followedBridgeIds: readonly string[],
): string | null {
  if (position === null) return followedBridgeIds[0] ?? null;
  return sortByDistance(CATALOG_BRIDGES, position)[0]?.id ?? null;
}
