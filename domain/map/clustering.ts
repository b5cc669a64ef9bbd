import type { BridgeStatus } from "../schemas/bridge";
import type { Coordinates } from "../schemas/common";
import { MAX_ZOOM } from "./camera";
import { getScreenOffset } from "./projection";

/** Pins whose centres are closer than this would overlap. */
const MIN_PIN_DISTANCE_POINTS = 36;

/** An unknown bridge can be closed, so a cluster that has one is not "open". */
const STATUSES_BY_RESTRICTION = ["closed", "closing_soon", "unknown"] as const;

/** One pin: a single member, or several that would overlap. */
export type Cluster<Member> = Coordinates & { members: Member[] };

function buildCluster<Member extends Coordinates>(
  members: Member[],
): Cluster<Member> {
  return {
    lat: members.reduce((sum, { lat }) => sum + lat, 0) / members.length,
    lng: members.reduce((sum, { lng }) => sum + lng, 0) / members.length,
    members,
  };
}

function findOverlappingPair<Point extends Coordinates>(
  points: readonly Point[],
  zoom: number,
): Point[] | undefined {
  return points
    .flatMap((first, index) =>
      points.slice(index + 1).map((second) => {
        const { x, y } = getScreenOffset(first, second, zoom);
        return { pair: [first, second], distance: Math.hypot(x, y) };
      }),
    )
    .filter(({ distance }) => distance < MIN_PIN_DISTANCE_POINTS)
    .sort((first, second) => first.distance - second.distance)[0]?.pair;
}

/**
 * Merges the two closest pins until none overlap at `zoom`. A single pass, as
 * in supercluster, leaves overlaps along a line of bridges.
 */
export function clusterPoints<Member extends Coordinates>(
  members: readonly Member[],
  zoom: number,
): Cluster<Member>[] {
  let clusters = members.map((member) => buildCluster([member]));
  for (;;) {
    const pair = findOverlappingPair(clusters, Math.min(zoom, MAX_ZOOM));
    if (!pair) return clusters;
    const mergedMembers = members.filter((member) =>
      pair.some((cluster) => cluster.members.includes(member)),
    );
    // The merged cluster takes the index of its first part, to keep the order.
    clusters = clusters
      .filter((cluster) => cluster !== pair[1])
      .map((cluster) =>
        cluster === pair[0] ? buildCluster(mergedMembers) : cluster,
      );
  }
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
