import Supercluster from "supercluster";

import type { BridgeStatus } from "../schemas/bridge";
import type { Coordinates } from "../schemas/common";
import { MAX_ZOOM } from "./camera";
import { WORLD_WIDTH_POINTS } from "./projection";

/** Pins whose centres are closer than this would overlap. */
export const CLUSTER_RADIUS_POINTS = 38;

/** An unknown bridge can be closed, so a cluster that has one is not "open". */
const STATUSES_BY_RESTRICTION = ["closed", "closing_soon", "unknown"] as const;

/** One pin: a single member, or several that would overlap. */
export type Cluster<Member> = Coordinates & { members: Member[] };

/** Groups `members` for a map at `zoom`, keeping their order in each cluster. */
export function clusterPoints<Member extends Coordinates>(
  members: readonly Member[],
  zoom: number,
): Cluster<Member>[] {
  // The library clusters at whole zoom levels only. A single level with a
  // scaled radius serves a fractional zoom.
  const clusterIndex = new Supercluster<{ index: number }>({
    minZoom: 0,
    maxZoom: 0,
    extent: WORLD_WIDTH_POINTS,
    radius: CLUSTER_RADIUS_POINTS / 2 ** Math.min(zoom, MAX_ZOOM),
  }).load(
    members.map(({ lat, lng }, index) => ({
      type: "Feature",
      properties: { index },
      geometry: { type: "Point", coordinates: [lng, lat] },
    })),
  );
  return clusterIndex.getClusters([-180, -85, 180, 85], 0).map((feature) => {
    const leaves =
      "cluster_id" in feature.properties
        ? clusterIndex.getLeaves(feature.properties.cluster_id, Infinity)
        : [{ properties: feature.properties }];
    const indexes = leaves.map(({ properties }) => properties.index);
    const [lng = 0, lat = 0] = feature.geometry.coordinates;
    return {
      lat,
      lng,
      members: members.filter((_member, index) => indexes.includes(index)),
    };
  });
}

/** False when `members` share one pin even at the maximum zoom, as 7A and 7B do. */
export function canSeparateByZooming(members: readonly Coordinates[]): boolean {
  return clusterPoints(members, MAX_ZOOM).length > 1;
}

export function selectClusterStatus(
  statuses: readonly BridgeStatus[],
): BridgeStatus {
  return (
    STATUSES_BY_RESTRICTION.find((status) => statuses.includes(status)) ??
    "open"
  );
}
