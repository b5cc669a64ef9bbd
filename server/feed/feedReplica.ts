import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import { listenForChanges } from "../database/changeChannel";
import type { Database } from "../database/database";
import { runDatabaseSession } from "../database/databaseSession";
import { loadLastAisMessageTimeMs } from "../status/aisReceptionRepository";
import { loadBridgeStates } from "../status/bridgeStateRepository";
import { loadRecentClosures } from "../status/closureRepository";
import { createTrigger } from "../trigger";
import { loadVessels } from "../vessels/vesselRepository";
import type { FeedState } from "./feedState";

/** A read without a notification detects a connection that died silently. */
const RELOAD_INTERVAL_MS = 5000;

export type FeedReplica = {
  getState(): FeedState;
  /** `listener` runs in the same tick as the change of `getState()`. */
  subscribe(listener: (previous: FeedState, next: FeedState) => void): void;
  stop(): Promise<void>;
};

/**
 * Holds the committed state in memory. Every instance, the ingesting one too,
 * learns of changes this way, so none serves data that was not committed.
 */
export async function startFeedReplica(options: {
  database: Database;
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
}): Promise<FeedReplica> {
  const { database, databaseUrl, clock, logger } = options;
  const startedAtMs = clock();
  const controller = new AbortController();
  const { signal } = controller;
  const changed = createTrigger(signal);
  const listeners: Parameters<FeedReplica["subscribe"]>[0][] = [];

  async function loadState(connection: Database): Promise<FeedState> {
    return {
      bridgeStates: await loadBridgeStates(connection, startedAtMs),
      vessels: await loadVessels(connection, clock()),
      recentClosures: await loadRecentClosures(connection),
      lastAisMessageAtMs: await loadLastAisMessageTimeMs(connection),
    };
  }

  let state = await loadState(database);

  async function followChanges(connection: Database): Promise<void> {
    await listenForChanges(connection);
    while (!signal.aborted) {
      const previous = state;
      state = await loadState(connection);
      listeners.forEach((listener) => listener(previous, state));
      await changed.wait(RELOAD_INTERVAL_MS);
    }
  }

  const session = runDatabaseSession({
    databaseUrl,
    name: "bascule-listener",
    logger,
    signal,
    onNotification: changed.fire,
    run: followChanges,
  });
  return {
    getState: () => state,
    subscribe: (listener) => void listeners.push(listener),
    stop() {
      controller.abort();
      return session;
    },
  };
}
