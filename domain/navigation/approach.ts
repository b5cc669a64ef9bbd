import { getScreenOffset } from "../map/projection";
import type { Bridge } from "../schemas/bridge";
import type { Coordinates } from "../schemas/common";
import type { Channel, ReferenceData } from "../schemas/referenceData";

type SegmentRelation = { distance: number; side: number };

function relateToSegment(
  point: Coordinates,
  start: Coordinates,
  end: Coordinates,
): SegmentRelation {
  const segment = getScreenOffset(start, end, 0);
  const offset = getScreenOffset(start, point, 0);
  const fraction =
    (offset.x * segment.x + offset.y * segment.y) /
    (segment.x ** 2 + segment.y ** 2);
  const clampedFraction = Math.max(0, Math.min(1, fraction));
  return {
    distance: Math.hypot(
      offset.x - clampedFraction * segment.x,
      offset.y - clampedFraction * segment.y,
    ),
    side: Math.sign(segment.x * offset.y - segment.y * offset.x),
  };
}

/** 1 or -1: the side of the nearest segment of `channel` that `point` is on. */
function getBank(point: Coordinates, channel: Channel): number | undefined {
  const waypoints = channel.upboundWaypoints;
  const relations = waypoints.flatMap((start, index) => {
    const end = waypoints[index + 1];
    return end ? [relateToSegment(point, start, end)] : [];
  });
  return relations.sort((first, second) => first.distance - second.distance)[0]
    ?.side;
}

/**
 * Where navigation to `bridge` ends: the approach on the bank of `position`,
 * the west approach without a position, and the span of a rail-only bridge.
 * The nearer approach can be on the other bank, because roads meet the canal
 * at an angle.
 */
export function selectApproach(
  bridge: Pick<Bridge, "id" | "lat" | "lng">,
  referenceData: ReferenceData,
  position: Coordinates | null,
): Coordinates {
  const reference = referenceData.bridges.find(({ id }) => id === bridge.id);
  const approaches = reference?.approaches ?? [];
  const defaultApproach = approaches[0] ?? { lat: bridge.lat, lng: bridge.lng };
  const channel = referenceData.channels.find(
    ({ id }) => id === reference?.channelId,
  );
  if (!position || !channel) return defaultApproach;
  const bank = getBank(position, channel);
  return (
    approaches.find((approach) => getBank(approach, channel) === bank) ??
    defaultApproach
  );
}
