import { SECOND_MS } from "@bascule/domain/time/durations";
import { isVesselVisible } from "@bascule/domain/vessels/vesselExpiry";
import {
  isInCoverageArea,
  UNKNOWN_IDENTITY,
  type VesselIdentity,
} from "@bascule/domain/vessels/vesselReports";
import {
  applyPositionReport,
  type VesselTrack,
} from "@bascule/domain/vessels/vesselTrack";

import type { AisMessage } from "./aisMessage";

export const MAX_TRACK_COUNT = 1000;

/** Larger, because a name can arrive before the vessel enters a coverage area. */
export const MAX_IDENTITY_COUNT = 10_000;

const MIN_PUBLISH_INTERVAL_MS = 5 * SECOND_MS;

type TrackEntry = {
  track: VesselTrack;
  publishedTrack: VesselTrack | null;
  publishedAtMs: number;
};

export type VesselStore = ReturnType<typeof createVesselStore>;

/** Sets `key`, and evicts the least recently set key above `maxSize`. */
function setBounded<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value,
  maxSize: number,
): void {
  map.delete(key);
  map.set(key, value);
  if (map.size <= maxSize) return;
  const [oldestKey = key] = map.keys();
  map.delete(oldestKey);
}

/** The vessels in memory. `storedTracks` is oldest first, and can be expired. */
export function createVesselStore(storedTracks: readonly VesselTrack[]) {
  const entriesByMmsi = new Map<string, TrackEntry>();
  const identitiesByMmsi = new Map<string, VesselIdentity>();

  function getIdentity(mmsi: string): VesselIdentity {
    const { name, type } =
      entriesByMmsi.get(mmsi)?.track.vessel ??
      identitiesByMmsi.get(mmsi) ??
      UNKNOWN_IDENTITY;
    return { name, type };
  }

  function setTrack(track: VesselTrack): void {
    const { mmsi } = track.vessel;
    const entry = entriesByMmsi.get(mmsi) ?? {
      publishedTrack: null,
      publishedAtMs: -Infinity,
    };
    setBounded(entriesByMmsi, mmsi, { ...entry, track }, MAX_TRACK_COUNT);
  }

  function applyIdentity(mmsi: string, { name, type }: VesselIdentity): void {
    const previous = getIdentity(mmsi);
    const identity = {
      name: name ?? previous.name,
      type: type ?? previous.type,
    };
    setBounded(identitiesByMmsi, mmsi, identity, MAX_IDENTITY_COUNT);
    const track = entriesByMmsi.get(mmsi)?.track;
    const hasChanged =
      identity.name !== previous.name || identity.type !== previous.type;
    if (track !== undefined && hasChanged) {
      setTrack({ ...track, vessel: { ...track.vessel, ...identity } });
    }
  }

  function markPublished(tracks: readonly VesselTrack[], nowMs: number): void {
    for (const track of tracks) {
      const entry = entriesByMmsi.get(track.vessel.mmsi);
      if (entry === undefined) continue;
      entry.publishedTrack = track;
      entry.publishedAtMs = nowMs;
    }
  }

  for (const track of storedTracks) {
    applyIdentity(track.vessel.mmsi, track.vessel);
    setTrack(track);
  }
  markPublished(storedTracks, -Infinity);

  return {
    getIdentity,
    markPublished,

    applyMessage({ mmsi, position, identity }: AisMessage): void {
      if (identity.name !== null || identity.type !== null) {
        applyIdentity(mmsi, identity);
      }
      if (position !== null && isInCoverageArea(position)) {
        const track = entriesByMmsi.get(mmsi)?.track ?? null;
        setTrack(applyPositionReport(track, position, getIdentity(mmsi)));
      }
    },

    listTracks(): VesselTrack[] {
      return Array.from(entriesByMmsi.values(), (entry) => entry.track);
    },

    /** The tracks that changed and were not published in the last 5 seconds. */
    listPublishableTracks(nowMs: number): VesselTrack[] {
      return [...entriesByMmsi.values()]
        .filter(
          ({ track, publishedTrack, publishedAtMs }) =>
            track !== publishedTrack &&
            nowMs - publishedAtMs >= MIN_PUBLISH_INTERVAL_MS,
        )
        .map((entry) => entry.track);
    },

    deleteExpiredTracks(nowMs: number): void {
      for (const [mmsi, { track }] of entriesByMmsi) {
        if (!isVesselVisible(track.vessel, nowMs)) entriesByMmsi.delete(mmsi);
      }
    },
  };
}
