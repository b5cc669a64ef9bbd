import type { Bridge } from "@bascule/domain/schemas/bridge";
import {
  HEARTBEAT_INTERVAL_MS,
  type FeedEvent,
  type Heartbeat,
  type Snapshot,
} from "@bascule/domain/schemas/feed";
import { formatInstant, type Clock } from "@bascule/domain/time/instants";

import type { FeedListener, FeedSource } from "@/services/feed/feedSource";

export type ScriptedFeed = FeedSource & {
  snapshot: Snapshot;
  /** "unreachable" fails each request; "silent" never answers. */
  fault: "unreachable" | "silent" | null;
  /** The regions that heartbeats report as not read since their `updatedAt`. */
  stalledRegionIds: string[];
  hasVesselPositions: boolean;
  /** The open connections. */
  listeners: Set<FeedListener>;
  connectionCount: number;
  /** Sends `event` to each connection. A bridge also replaces the snapshot's. */
  emit: (event: FeedEvent) => void;
};

/** An in-memory feed server that reads every region at each heartbeat. */
export function createScriptedFeed(
  snapshot: Snapshot,
  clock: Clock,
): ScriptedFeed {
  function replaceBridges(getReplacement: (bridge: Bridge) => Bridge) {
    const bridges = feed.snapshot.bridges.map(getReplacement);
    feed.snapshot = { ...feed.snapshot, bridges };
  }

  function buildHeartbeat(): Heartbeat {
    const { bridges } = feed.snapshot;
    return {
      type: "heartbeat",
      serverTime: formatInstant(clock()),
      regions: feed.snapshot.regions.flatMap(({ id }) => {
        // The oldest, so that a bridge built with old data stays old.
        const [updatedAt] = bridges
          .filter(({ regionId }) => regionId === id)
          .map((bridge) => bridge.updatedAt)
          .sort();
        return updatedAt ? { id, updatedAt } : [];
      }),
      hasVesselPositions: feed.hasVesselPositions,
    };
  }

  function sendInitialState(listener: FeedListener) {
    if (!feed.listeners.has(listener) || feed.fault === "silent") return;
    if (feed.fault === "unreachable") return listener.onClose();
    for (const bridge of feed.snapshot.bridges) {
      listener.onEvent({ type: "bridge.updated", bridge });
    }
    listener.onEvent(buildHeartbeat());
  }

  function sendHeartbeat(listener: FeedListener) {
    if (feed.fault !== null) return;
    const updatedAt = formatInstant(clock());
    replaceBridges((bridge) =>
      feed.stalledRegionIds.includes(bridge.regionId)
        ? bridge
        : { ...bridge, updatedAt },
    );
    listener.onEvent(buildHeartbeat());
  }

  const feed: ScriptedFeed = {
    snapshot,
    fault: null,
    stalledRegionIds: [],
    hasVesselPositions: true,
    listeners: new Set(),
    connectionCount: 0,
    async fetchSnapshot() {
      if (feed.fault === "silent") await new Promise(() => {});
      if (feed.fault === "unreachable") throw new Error("No response");
      return { snapshot: feed.snapshot, serverTimeMs: clock() };
    },
    connect(_installId, listener) {
      feed.connectionCount += 1;
      feed.listeners.add(listener);
      void Promise.resolve().then(() => sendInitialState(listener));
      const interval = setInterval(
        () => sendHeartbeat(listener),
        HEARTBEAT_INTERVAL_MS,
      );
      return () => {
        clearInterval(interval);
        feed.listeners.delete(listener);
      };
    },
    emit(event) {
      if (event.type === "bridge.updated") {
        replaceBridges((bridge) =>
          bridge.id === event.bridge.id ? event.bridge : bridge,
        );
      }
      feed.listeners.forEach((listener) => listener.onEvent(event));
    },
  };
  return feed;
}
