import { REFERENCE_DATA, REGIONS } from "../catalog/referenceData";
import type { Bridge, Region } from "../schemas/bridge";
import { RECENT_CLOSURE_COUNT, type ClosureRecord } from "../schemas/closure";
import type { Heartbeat, Snapshot } from "../schemas/feed";
import type { ReferenceData } from "../schemas/referenceData";
import type { Vessel } from "../schemas/vessel";

/** What the app knows of the Seaway, merged from snapshots and feed events. */
export type FeedData = {
  regions: Region[];
  referenceData: ReferenceData;
  /** In the server's order. Empty until the first data arrives. */
  bridgesById: Record<string, Bridge>;
  /** May hold expired positions; filter with `isVesselVisible`. */
  vesselsByMmsi: Record<string, Vessel>;
  /** The last five of each bridge, newest first. */
  recentClosures: ClosureRecord[];
};

export const EMPTY_FEED_DATA: FeedData = {
  regions: REGIONS,
  referenceData: REFERENCE_DATA,
  bridgesById: {},
  vesselsByMmsi: {},
  recentClosures: [],
};

function isLater(instant: string, otherInstant: string): boolean {
  return Date.parse(instant) > Date.parse(otherInstant);
}

export function mergeClosures(
  current: readonly ClosureRecord[],
  received: readonly ClosureRecord[],
): ClosureRecord[] {
  const closuresById = new Map(
    [...current, ...received].map((closure) => [closure.id, closure]),
  );
  const countsByBridgeId = new Map<string, number>();
  return [...closuresById.values()]
    .sort(
      (first, second) =>
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    )
    .filter(({ bridgeId }) => {
      const count = (countsByBridgeId.get(bridgeId) ?? 0) + 1;
      countsByBridgeId.set(bridgeId, count);
      return count <= RECENT_CLOSURE_COUNT;
    });
}

export function mergeVessels(
  current: FeedData["vesselsByMmsi"],
  received: readonly Vessel[],
): FeedData["vesselsByMmsi"] {
  const vesselsByMmsi = { ...current };
  for (const vessel of received) {
    const known = current[vessel.mmsi];
    if (!known || !isLater(known.reportedAt, vessel.reportedAt)) {
      vesselsByMmsi[vessel.mmsi] = vessel;
    }
  }
  return vesselsByMmsi;
}

/** A response can arrive late, so a bridge is replaced only by a later read. */
export function mergeSnapshot(data: FeedData, snapshot: Snapshot): FeedData {
  const bridgeEntries = snapshot.bridges.map((bridge) => {
    const known = data.bridgesById[bridge.id];
    const isReplaced = !known || isLater(bridge.updatedAt, known.updatedAt);
    return [bridge.id, isReplaced ? bridge : known] as const;
  });
  return {
    regions: snapshot.regions,
    referenceData: snapshot.referenceData,
    bridgesById: Object.fromEntries(bridgeEntries),
    vesselsByMmsi: mergeVessels(data.vesselsByMmsi, snapshot.vessels),
    recentClosures: mergeClosures(data.recentClosures, snapshot.recentClosures),
  };
}

/**
 * A heartbeat says "no change since my last event". That holds only for
 * `confirmedBridgeIds`, whose state arrived on the heartbeat's own connection.
 */
export function applyHeartbeat(
  bridgesById: FeedData["bridgesById"],
  heartbeat: Heartbeat,
  confirmedBridgeIds: ReadonlySet<string>,
): FeedData["bridgesById"] {
  const refreshedBridges = { ...bridgesById };
  for (const bridge of Object.values(bridgesById)) {
    const region = heartbeat.regions.find(({ id }) => id === bridge.regionId);
    if (
      confirmedBridgeIds.has(bridge.id) &&
      region &&
      isLater(region.updatedAt, bridge.updatedAt)
    ) {
      refreshedBridges[bridge.id] = { ...bridge, updatedAt: region.updatedAt };
    }
  }
  return refreshedBridges;
}

export function convertToSnapshot(data: FeedData): Snapshot {
  return {
    regions: data.regions,
    referenceData: data.referenceData,
    bridges: Object.values(data.bridgesById),
    vessels: Object.values(data.vesselsByMmsi),
    recentClosures: data.recentClosures,
  };
}
