import { isDeepStrictEqual } from "node:util";

import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import { buildClosureRecord } from "@bascule/domain/status/activeClosure";
import {
  applyPageReading,
  refreshBridgeState,
  type BridgeState,
} from "@bascule/domain/status/bridgeState";
import { getDurationQuartiles } from "@bascule/domain/status/historyEstimate";
import type { PageReading } from "@bascule/domain/status/observations";

import { notifyChange } from "../database/changeChannel";
import type { Database } from "../database/database";
import { enqueuePushJobs } from "../push/enqueuePushJobs";
import type { VesselTracking } from "../vessels/vesselTracking";
import { hasBridgeChanged, type BridgeChange } from "./bridgeChange";
import { loadBridgeStates, saveBridgeStates } from "./bridgeStateRepository";
import { loadSampleClosures, saveClosures } from "./closureRepository";

type VesselSource = Pick<
  VesselTracking,
  "assessBridge" | "getVesselName" | "recordBridgeChanges"
>;

export type UpdateRequest = {
  bridgeIds: readonly string[];
  /** A bridge without a reading is evaluated again with its last one. */
  readingsByBridgeId: ReadonlyMap<string, PageReading>;
  nowMs: number;
};

function evaluateBridge(
  previous: BridgeState,
  sampleClosures: readonly ClosureRecord[],
  vessels: VesselSource,
  { readingsByBridgeId, nowMs }: UpdateRequest,
): BridgeChange {
  const bridgeId = previous.bridge.id;
  const context = {
    quartiles: getDurationQuartiles(
      sampleClosures.filter((closure) => closure.bridgeId === bridgeId),
      nowMs,
    ),
    vessels: vessels.assessBridge(previous, nowMs),
    nowMs,
  };
  const reading = readingsByBridgeId.get(bridgeId);
  const update = reading
    ? applyPageReading(previous, reading, context)
    : refreshBridgeState(previous, context);
  const vesselMmsi = update.state.bridge.causeVesselMmsi;
  const vesselName = vesselMmsi && vessels.getVesselName(vesselMmsi);
  return { ...update, previous, vesselName };
}

function listClosureRecords(change: BridgeChange): ClosureRecord[] {
  if (change.endedClosure) return [change.endedClosure];
  return change.state.closure ? [buildClosureRecord(change.state.closure)] : [];
}

async function saveUpdates(
  transaction: Database,
  updates: BridgeChange[],
  vessels: VesselSource,
  nowMs: number,
): Promise<void> {
  if (updates.length === 0) return;
  await saveBridgeStates(
    transaction,
    updates.map(({ state }) => state),
  );
  const changes = updates.filter(({ previous, state }) =>
    hasBridgeChanged(previous.bridge, state.bridge),
  );
  if (changes.length > 0) {
    await saveClosures(transaction, changes.flatMap(listClosureRecords));
    await vessels.recordBridgeChanges(transaction, changes, nowMs);
    await enqueuePushJobs(transaction, changes, nowMs);
  }
  await notifyChange(transaction);
}

/**
 * Evaluates bridges and stores their states, closures and push jobs in one
 * transaction. The previous state comes from the database, so after a failed
 * commit the next call finds the same change again.
 */
export function updateBridges(
  database: Database,
  vessels: VesselSource,
  request: UpdateRequest,
): Promise<Bridge[]> {
  const { bridgeIds, nowMs } = request;
  return database.transaction().execute(async (transaction) => {
    const states = await loadBridgeStates(transaction, nowMs);
    const sampleClosures = await loadSampleClosures(transaction, bridgeIds);
    const updates = states
      .filter(({ bridge }) => bridgeIds.includes(bridge.id))
      .map((state) => evaluateBridge(state, sampleClosures, vessels, request));
    const unsavedUpdates = updates.filter(
      ({ previous, state }) => !isDeepStrictEqual(previous, state),
    );
    await saveUpdates(transaction, unsavedUpdates, vessels, nowMs);
    return updates.map(({ state }) => state.bridge);
  });
}
