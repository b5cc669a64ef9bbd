import { isDeepStrictEqual } from "node:util";

import { REFERENCE_DATA, REGIONS } from "@bascule/domain/catalog/referenceData";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import {
  HEARTBEAT_INTERVAL_MS,
  type FeedEvent,
  type Heartbeat,
  type Snapshot,
} from "@bascule/domain/schemas/feed";
import type { Vessel } from "@bascule/domain/schemas/vessel";
import type { BridgeState } from "@bascule/domain/status/bridgeState";
import { formatInstant } from "@bascule/domain/time/instants";
import {
  isVesselVisible,
  POSITION_MAX_AGE_MS,
} from "@bascule/domain/vessels/vesselExpiry";

import { hasBridgeChanged } from "../status/bridgeChange";

/** The committed data that an instance serves. Replaced, never mutated. */
export type FeedState = {
  bridgeStates: BridgeState[];
  vessels: Vessel[];
  recentClosures: ClosureRecord[];
  lastAisMessageAtMs: number | null;
};

export function listBridges(state: FeedState): Bridge[] {
  return state.bridgeStates.map(({ bridge }) => bridge);
}

export function listRegionStates(
  state: FeedState,
  regionId: string,
): BridgeState[] {
  return state.bridgeStates.filter(
    ({ bridge }) => bridge.regionId === regionId,
  );
}

/** The oldest read among the region's bridges; null until each has been read. */
export function getRegionReadTimeMs(
  state: FeedState,
  regionId: string,
): number | null {
  const oldestMs = Math.min(
    ...listRegionStates(state, regionId).map(
      ({ lastRead }) => lastRead?.readAtMs ?? -Infinity,
    ),
  );
  return Number.isFinite(oldestMs) ? oldestMs : null;
}

export function hasVesselPositions(state: FeedState, nowMs: number): boolean {
  const { lastAisMessageAtMs } = state;
  return (
    lastAisMessageAtMs !== null &&
    nowMs - lastAisMessageAtMs <= POSITION_MAX_AGE_MS
  );
}

/**
 * The region times come from the same `state` as the statuses that clients
 * hold. When that state stops being updated, both age together.
 */
export function buildHeartbeat(state: FeedState, nowMs: number): Heartbeat {
  return {
    type: "heartbeat",
    serverTime: formatInstant(nowMs),
    regions: REGIONS.flatMap(({ id }) => {
      const readAtMs = getRegionReadTimeMs(state, id);
      return readAtMs === null
        ? []
        : { id, updatedAt: formatInstant(readAtMs) };
    }),
    hasVesselPositions: hasVesselPositions(state, nowMs),
  };
}

export function buildSnapshot(state: FeedState, nowMs: number): Snapshot {
  return {
    regions: REGIONS,
    bridges: listBridges(state),
    vessels: state.vessels.filter((vessel) => isVesselVisible(vessel, nowMs)),
    recentClosures: state.recentClosures,
    referenceData: REFERENCE_DATA,
  };
}

/** Heartbeats carry routine reads. The first read after an outage is sent at once. */
function needsBridgeEvent(previous: Bridge | undefined, next: Bridge): boolean {
  if (!previous || hasBridgeChanged(previous, next)) return true;
  const gapMs = Date.parse(next.updatedAt) - Date.parse(previous.updatedAt);
  return gapMs > HEARTBEAT_INTERVAL_MS;
}

/** The events that bring a client from `previous` to `next`. */
export function listFeedEvents(
  previous: FeedState,
  next: FeedState,
): FeedEvent[] {
  const bridgesById = new Map(
    listBridges(previous).map((bridge) => [bridge.id, bridge]),
  );
  const vesselsByMmsi = new Map(
    previous.vessels.map((vessel) => [vessel.mmsi, vessel]),
  );
  const closureIds = new Set(previous.recentClosures.map(({ id }) => id));
  // Vessels come first, so that a client knows the vessel that a bridge names.
  return [
    ...next.vessels
      .filter(
        (vessel) => !isDeepStrictEqual(vesselsByMmsi.get(vessel.mmsi), vessel),
      )
      .map((vessel) => ({ type: "vessel.moved" as const, vessel })),
    ...listBridges(next)
      .filter((bridge) => needsBridgeEvent(bridgesById.get(bridge.id), bridge))
      .map((bridge) => ({ type: "bridge.updated" as const, bridge })),
    ...next.recentClosures
      .filter(({ id }) => !closureIds.has(id))
      .map((closure) => ({ type: "closure.ended" as const, closure })),
  ];
}
