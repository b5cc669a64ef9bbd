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

/** The spans that a vessel at `position` has yet to pass, nearest first. */
export function listSpansAhead(position: DirectedPosition): SpanAhead[] {
  const sign = DIRECTION_SIGNS[position.direction];
  return SPANS.filter((span) => span.channelId === position.channelId)
    .map((span) => ({
      ...span,
      distanceMeters: sign * (span.offsetMeters - position.offsetMeters),
    }))
    .filter((span) => span.distanceMeters > 0)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function isInLockZone(span: SpanAhead): boolean {
  return span.lockId !== null && span.distanceMeters <= LOCK_ZONE_METERS;
}

/** Whether `span` is the first span of a lock in `direction`. */
export function isFirstSpanOfLock(span: Span, direction: Direction): boolean {
  const sign = DIRECTION_SIGNS[direction];
  return (
    span.lockId !== null &&
    !SPANS.some(
      (other) =>
        other.lockId === span.lockId &&
        sign * (span.offsetMeters - other.offsetMeters) > 0,
    )
  );
}
