import { HEARTBEAT_INTERVAL_MS } from "@bascule/domain/schemas/feed";
import { SECOND_MS } from "@bascule/domain/time/durations";
import type { StoreApi } from "zustand/vanilla";

import { REQUEST_TIMEOUT_MS } from "@/config/httpClient";
import type { AppServices } from "@/services/appServices";

import type { FeedState } from "./feedStore";

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** A connection with no event for this long is treated as lost. */
export const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 15 * SECOND_MS;

/** The backoff resets only when a connection has lasted to this heartbeat. */
const STABLE_HEARTBEAT_COUNT = 2;

/** Exponential backoff. `jitter`, from 0 to 1, spreads the clients' retries. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs * (1 + jitter)) / 2;
}

export type FeedConnector = {
  /** Replaces the connection now. Resolves when its snapshot request ends. */
  openConnection: () => Promise<void>;
  closeConnection: () => void;
};

/** Keeps one connection open between `openConnection` and `closeConnection`. */
export function createFeedConnector(
  store: StoreApi<FeedState>,
  { feedSource, isOnline }: Pick<AppServices, "feedSource" | "isOnline">,
  installId: string,
): FeedConnector {
  const feed = store.getState();
  let closeSocket: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Changes on each disconnection, so that an earlier response is ignored. */
  let generation = 0;
  let needsSnapshot = false;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection() {
    generation += 1;
    clearTimeout(timer);
    closeSocket?.();
    closeSocket = null;
  }

  /** A pending snapshot request continues: HTTP may work where sockets do not. */
  function handleFailure() {
    closeSocket?.();
    closeSocket = null;
    feed.setConnection(isOnline.getValue() ? "unreachable" : "offline");
    restartTimer(startAttempt, getRetryDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  async function loadSnapshot() {
    const requestGeneration = generation;
    needsSnapshot = false;
    const response = await feedSource.fetchSnapshot().catch(() => null);
    if (requestGeneration !== generation) return;
    if (response === null) {
      needsSnapshot = true;
      return;
    }
    const isFirstSnapshot = !store.getState().hasSnapshot;
    feed.receiveSnapshot(response);
    if (isFirstSnapshot) feed.saveCache();
  }

  function startAttempt(): Promise<void> {
    const confirmedBridgeIds = new Set<string>();
    let heartbeatCount = 0;
    const snapshotRequest = loadSnapshot();
    restartTimer(handleFailure, REQUEST_TIMEOUT_MS);
    closeSocket = feedSource.connect(installId, {
      onEvent(event) {
        restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
        if (event.type === "bridge.updated") {
          confirmedBridgeIds.add(event.bridge.id);
        }
        feed.receiveEvent(event, confirmedBridgeIds);
        if (event.type !== "heartbeat") return;
        heartbeatCount += 1;
        if (heartbeatCount >= STABLE_HEARTBEAT_COUNT) failureCount = 0;
        if (needsSnapshot) void loadSnapshot();
      },
      onInvalidBridge(bridgeId) {
        confirmedBridgeIds.delete(bridgeId);
        feed.markBridgeUnknown(bridgeId);
      },
      onClose: handleFailure,
    });
    return snapshotRequest;
  }

  return {
    openConnection() {
      closeConnection();
      failureCount = 0;
      feed.setConnection(isOnline.getValue() ? "connecting" : "offline");
      return startAttempt();
    },
    closeConnection,
  };
}
