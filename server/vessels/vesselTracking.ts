import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import type { BridgeState } from "@bascule/domain/status/bridgeState";
import type { VesselAssessment } from "@bascule/domain/status/observations";
import { HOUR_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import { assessVessels } from "@bascule/domain/vessels/assessVessels";
import {
  DEFAULT_CALIBRATION,
  type Calibration,
} from "@bascule/domain/vessels/calibration";
import type { Logger } from "pino";

import { recordPredictions } from "../accuracy/recordPredictions";
import type { Database } from "../database/database";
import { repeatTask } from "../repeatTask";
import type { BridgeChange } from "../status/bridgeChange";
import type { AisAddress } from "./aisConnection";
import { startAisIngest } from "./aisIngest";
import {
  loadCalibration,
  recordLiftEnd,
  recordLiftStart,
} from "./liftRepository";
import { loadTracks, saveTracks } from "./vesselRepository";
import {
  deleteExpiredVesselRows,
  VESSEL_RETENTION_MS,
} from "./vesselRetention";
import { createVesselStore } from "./vesselStore";

const SAVE_INTERVAL_MS = SECOND_MS;
const RETENTION_INTERVAL_MS = HOUR_MS;

export type VesselTrackingOptions = {
  database: Database;
  /** Empty when no AIS source is configured. */
  addresses: readonly AisAddress[];
  clock: Clock;
  logger: Logger;
  /** Called after changed tracks are saved. */
  onVesselsMoved: () => void;
};

export type VesselTracking = Awaited<ReturnType<typeof startVesselTracking>>;

async function loadCalibrations(database: Database) {
  const calibrationsByBridgeId = new Map<string, Calibration>();
  for (const { id } of CATALOG_BRIDGES) {
    calibrationsByBridgeId.set(id, await loadCalibration(database, id));
  }
  return calibrationsByBridgeId;
}

/** Runs on the ingesting instance, and resumes from the stored tracks. */
export async function startVesselTracking(options: VesselTrackingOptions) {
  const { database, addresses, clock, logger, onVesselsMoved } = options;
  const store = createVesselStore(
    await loadTracks(database, clock() - VESSEL_RETENTION_MS),
  );
  const calibrationsByBridgeId = await loadCalibrations(database);
  const ingest = startAisIngest({ addresses, store, clock, logger });
  const abortController = new AbortController();

  /** A track whose write fails stays unpublished, so the next call retries it. */
  async function publishTracks(): Promise<void> {
    store.deleteExpiredTracks(clock());
    const tracks = store.listPublishableTracks(clock());
    if (tracks.length === 0) return;
    await saveTracks(database, tracks);
    onVesselsMoved();
    store.markPublished(tracks, clock());
  }

  async function deleteExpiredRows(): Promise<void> {
    await deleteExpiredVesselRows(database, clock());
  }

  async function recordLift(
    transaction: Database,
    { previous, state, endedClosure }: BridgeChange,
    nowMs: number,
  ): Promise<void> {
    if (state.closure !== null && previous.closure === null) {
      await recordLiftStart(transaction, store.listTracks(), state.closure);
    }
    if (endedClosure !== null) {
      const { bridgeId } = endedClosure;
      await recordLiftEnd(transaction, store.listTracks(), endedClosure, nowMs);
      const calibration = await loadCalibration(transaction, bridgeId);
      calibrationsByBridgeId.set(bridgeId, calibration);
    }
  }

  const taskOptions = { logger, signal: abortController.signal };
  const tasks = [
    repeatTask(publishTracks, SAVE_INTERVAL_MS, taskOptions),
    repeatTask(deleteExpiredRows, RETENTION_INTERVAL_MS, taskOptions),
  ];

  return {
    assessBridge(state: BridgeState, nowMs: number): VesselAssessment {
      const calibration =
        calibrationsByBridgeId.get(state.bridge.id) ?? DEFAULT_CALIBRATION;
      return assessVessels(store.listTracks(), { state, calibration, nowMs });
    },

    getVesselName: (mmsi: string) => store.getIdentity(mmsi).name,

    /** Stores the lift measurements and the predictions of `changes`. */
    async recordBridgeChanges(
      transaction: Database,
      changes: readonly BridgeChange[],
      nowMs: number,
    ): Promise<void> {
      for (const change of changes) {
        await recordLift(transaction, change, nowMs);
        await recordPredictions(transaction, change, nowMs);
      }
    },

    getLastMessageAtMs: ingest.getLastMessageAtMs,

    async stop(): Promise<void> {
      ingest.stop();
      abortController.abort();
      await Promise.all(tasks);
    },
  };
}
