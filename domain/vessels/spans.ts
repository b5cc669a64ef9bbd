import { CATALOG_BRIDGES, type CatalogBridge } from "../catalog/bridges";
import {
  DIRECTION_SIGNS,
  findChannelPosition,
  type Direction,
} from "./channelGeometry";

/** A vessel within this distance of a bridge with a `lockId` is at the lock. */
export const LOCK_ZONE_METERS = 600;

/** The position of a bridge on its channel. */
export type Span = {
  bridgeId: string;
  channelId: string;
  offsetMeters: number;
  lockId: string | null;
};

export type SpanAhead = Span & { distanceMeters: number };

export type DirectedPosition = {
  channelId: string;
  offsetMeters: number;
  direction: Direction;
};

function buildSpan(bridge: CatalogBridge): Span {
  const position = findChannelPosition(bridge);
  if (position === null) {
    throw new Error(`bridgeId="${bridge.id}" is not on a channel`);
  }
  const { channelId, offsetMeters } = position;
  return {
    bridgeId: bridge.id,
    channelId,
    offsetMeters,
    lockId: bridge.lockId,
  };
}

export const SPANS = CATALOG_BRIDGES.map(buildSpan);

export function getSpan(bridgeId: string): Span {
  const span = SPANS.find((candidate) => candidate.bridgeId === bridgeId);
  if (span === undefined) throw new Error(`Unknown bridgeId="${bridgeId}"`);
  return span;
}

/** The distance to a point of the same channel; negative behind the vessel. */
export function getDistanceAhead(
  { offsetMeters }: { offsetMeters: number },
  position: DirectedPosition,
): number {
  return (
    DIRECTION_SIGNS[position.direction] * (offsetMeters - position.offsetMeters)
  );
}

/** The spans that a vessel at `position` has yet to pass, nearest first. */
export function listSpansAhead(position: DirectedPosition): SpanAhead[] {
  return SPANS.filter((span) => span.channelId === position.channelId)
    .filter((span) => getDistanceAhead(span, position) > 0)
    .map((span) => ({
      ...span,
      distanceMeters: getDistanceAhead(span, position),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function isInLockZone(span: SpanAhead): boolean {
  return span.lockId !== null && span.distanceMeters <= LOCK_ZONE_METERS;
}
