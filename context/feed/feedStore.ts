import {
  applyHeartbeat,
  convertToSnapshot,
  EMPTY_FEED_DATA,
  mergeClosures,
  mergeSnapshot,
  mergeVessels,
  type FeedData,
} from "@bascule/domain/feed/feedData";
import {
  advanceClock,
  synchronizeClock,
  type ServerClock,
} from "@bascule/domain/feed/serverClock";
import { snapshotSchema, type FeedEvent } from "@bascule/domain/schemas/feed";
import type { Clock } from "@bascule/domain/time/instants";
import { isVesselVisible } from "@bascule/domain/vessels/vesselExpiry";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SnapshotResponse } from "@/services/feed/feedSource";

import { loadPersistedStore } from "../persistedStore";
import type { StoreDependencies } from "../storeContext";

/** "connecting" is the first attempt after launch, or a return to the app. */
export type FeedConnection =
  "connecting" | "live" | "offline" | "unreachable" | "suspended";

export type FeedState = FeedData &
  ServerClock & {
    connection: FeedConnection;
    /** True while "connecting", but only until the next clock tick. */
    isAwaitingFirstResponse: boolean;
    /** False when the server has no AIS source, or none is delivering. */
    hasVesselPositions: boolean;
    /** False until the closure history has arrived or was read from the cache. */
    hasSnapshot: boolean;
    /** The exact server-corrected time, for callbacks. */
    getNowMs: () => number;
    tickClock: () => void;
    setConnection: (connection: FeedConnection) => void;
    receiveSnapshot: (response: SnapshotResponse) => void;
    receiveEvent: (
      event: FeedEvent,
      confirmedBridgeIds: ReadonlySet<string>,
    ) => void;
    markBridgeUnknown: (bridgeId: string) => void;
    saveCache: () => void;
  };

const feedCacheSchema = z.object({
  snapshot: snapshotSchema,
  nowMs: z.number(),
  clockOffsetMs: z.number(),
});
type FeedCache = z.infer<typeof feedCacheSchema>;

function reduceEvent(
  state: FeedState,
  event: FeedEvent,
  confirmedBridgeIds: ReadonlySet<string>,
  deviceTimeMs: number,
): Partial<FeedState> {
  switch (event.type) {
    case "bridge.updated":
      return {
        bridgesById: { ...state.bridgesById, [event.bridge.id]: event.bridge },
      };
    case "vessel.moved":
      return {
        vesselsByMmsi: mergeVessels(state.vesselsByMmsi, [event.vessel]),
      };
    case "closure.ended":
      return {
        recentClosures: mergeClosures(state.recentClosures, [event.closure]),
      };
    case "heartbeat":
      return {
        ...synchronizeClock(state, Date.parse(event.serverTime), deviceTimeMs),
        bridgesById: applyHeartbeat(
          state.bridgesById,
          event,
          confirmedBridgeIds,
        ),
        hasVesselPositions: event.hasVesselPositions,
        connection: "live",
        isAwaitingFirstResponse: false,
      };
  }
}

function buildCache(state: FeedState): FeedCache {
  const { nowMs, clockOffsetMs } = state;
  const snapshot = convertToSnapshot(state);
  const vessels = snapshot.vessels.filter((vessel) =>
    isVesselVisible(vessel, nowMs),
  );
  return { snapshot: { ...snapshot, vessels }, nowMs, clockOffsetMs };
}

function createFeedStore(
  clock: Clock,
  cache: FeedCache | null,
  writeCache: (cache: FeedCache) => void,
): StoreApi<FeedState> {
  return createStore<FeedState>()((set, get) => ({
    ...(cache
      ? mergeSnapshot(EMPTY_FEED_DATA, cache.snapshot)
      : EMPTY_FEED_DATA),
    ...advanceClock(cache ?? { nowMs: 0, clockOffsetMs: 0 }, clock()),
    connection: "connecting",
    isAwaitingFirstResponse: true,
    hasVesselPositions: true,
    hasSnapshot: cache !== null,
    getNowMs: () => advanceClock(get(), clock()).nowMs,
    tickClock: () =>
      set((state) => ({
        ...advanceClock(state, clock()),
        isAwaitingFirstResponse: false,
      })),
    // One update, so that a resumed screen never renders with the old time.
    setConnection: (connection) =>
      set((state) => ({
        connection,
        isAwaitingFirstResponse: connection === "connecting",
        ...advanceClock(state, clock()),
      })),
    receiveSnapshot: ({ snapshot, serverTimeMs }) =>
      set((state) => ({
        ...mergeSnapshot(state, snapshot),
        // Heartbeats set the clock while the connection is live.
        ...(serverTimeMs !== null && state.connection !== "live"
          ? synchronizeClock(state, serverTimeMs, clock())
          : null),
        hasSnapshot: true,
      })),
    receiveEvent: (event, confirmedBridgeIds) =>
      set((state) => reduceEvent(state, event, confirmedBridgeIds, clock())),
    markBridgeUnknown(bridgeId) {
      const { bridgesById } = get();
      const bridge = bridgesById[bridgeId];
      if (!bridge) return;
      const unknownBridge = { ...bridge, status: "unknown" as const };
      set({ bridgesById: { ...bridgesById, [bridgeId]: unknownBridge } });
    },
    saveCache() {
      if (get().hasSnapshot) writeCache(buildCache(get()));
    },
  }));
}

/** Resolves with a store that holds the cached snapshot, if there is one. */
export async function loadFeedStore({
  services,
}: StoreDependencies): Promise<StoreApi<FeedState>> {
  const cacheStore = await loadPersistedStore<{ cache: FeedCache | null }>(
    // The cache holds nothing that the user entered, so a failed write is silent.
    { services, reportSaveFailure: () => {} },
    {
      key: "feed",
      version: 1,
      schema: z.object({ cache: feedCacheSchema.nullable() }),
      createState: () => ({ cache: null }),
    },
  );
  return createFeedStore(services.clock, cacheStore.getState().cache, (cache) =>
    cacheStore.setState({ cache }),
  );
}
