import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { createInitialState } from "@bascule/domain/status/bridgeState";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import type { Database } from "../database/database";
import { loadBridge } from "../status/bridgeStateRepository";
import type { PushTransports } from "./pushTransport";

export type PushContext = {
  database: Database;
  transports: PushTransports;
  clock: Clock;
  logger: Logger;
  /** Aborted at shutdown. A task then stops after its current batch. */
  stopSignal: AbortSignal;
};

export type PushTaskRun = {
  bridgeId: string;
  revision: number;
  runCount: number;
};

/**
 * Sends what is due for one bridge, and returns the time of its next run, or
 * `Infinity` for none. A time that has passed means the next sweep; that is
 * how a task waits for a read that moves only `updatedAt`, which requests no
 * task. One instance at a time runs a task for a bridge.
 */
export type PushTask = (
  context: PushContext,
  run: PushTaskRun,
) => Promise<number>;

/** Reads the committed bridge, because this instance's memory can lag behind. */
export async function loadCommittedBridge(
  { database, clock }: PushContext,
  bridgeId: string,
): Promise<Bridge> {
  const catalogBridge = findCatalogBridge(bridgeId);
  if (!catalogBridge) throw new Error(`Unknown bridgeId "${bridgeId}"`);
  const bridge = await loadBridge(database, bridgeId);
  return bridge ?? createInitialState(catalogBridge, clock()).bridge;
}
