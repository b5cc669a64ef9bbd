import type { Vessel } from "../schemas/vessel";
import { findChannelPosition, getCourseDirection } from "./channelGeometry";
import { isInLockZone, listSpansAhead, type SpanAhead } from "./spans";

const MIN_APPROACH_SPEED_KN = 0.2;

/** `distanceMeters` is measured along the channel. */
export type BridgeAhead = { bridgeId: string; distanceMeters: number };

function listSpansByHeading(vessel: Vessel): SpanAhead[] {
  const position = findChannelPosition(vessel);
  if (position === null || vessel.headingDeg === null) return [];
  const direction = getCourseDirection(position, vessel.headingDeg);
  return direction === null ? [] : listSpansAhead({ ...position, direction });
}

function convertToBridgeAhead(span: SpanAhead): BridgeAhead {
  return { bridgeId: span.bridgeId, distanceMeters: span.distanceMeters };
}

/** The bridges of the channel that `vessel` points toward, nearest first. */
export function listBridgesAhead(vessel: Vessel): BridgeAhead[] {
  return listSpansByHeading(vessel).map(convertToBridgeAhead);
}

/** The next bridge of a vessel that is moving, or waiting at that bridge's lock. */
export function findApproachedBridge(vessel: Vessel): BridgeAhead | null {
  const [span] = listSpansByHeading(vessel);
  if (span === undefined) return null;
  const isMoving = (vessel.speedKn ?? 0) >= MIN_APPROACH_SPEED_KN;
  return isMoving || isInLockZone(span) ? convertToBridgeAhead(span) : null;
}
