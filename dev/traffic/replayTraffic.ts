import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import {
  applyPageReading,
  createInitialState,
  type BridgeState,
} from "@bascule/domain/status/bridgeState";
import { getDurationQuartiles } from "@bascule/domain/status/historyEstimate";
import { SECOND_MS } from "@bascule/domain/time/durations";
import { assessVessels } from "@bascule/domain/vessels/assessVessels";
import {
  getCalibration,
  type LiftSample,
} from "@bascule/domain/vessels/calibration";
import {
  measureLift,
  measureLiftStart,
  type LiftStart,
} from "@bascule/domain/vessels/liftMeasurement";
import type { VesselTrack } from "@bascule/domain/vessels/vesselTrack";

import { encodeIdentity, encodePosition } from "@/dev/ais/nmeaSentences";
import { buildReading, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { parseStatusText } from "@/server/seaway/statusText";
import {
  hasBridgeChanged,
  type BridgeChange,
} from "@/server/status/bridgeChange";
import { createNmeaDecoder } from "@/server/vessels/nmeaDecoder";
import { createVesselStore } from "@/server/vessels/vesselStore";

import { createNoisyReception } from "./noisyReception";
import { createTrafficSimulation, type BridgePage } from "./trafficSimulation";

const STEP_MS = 10 * SECOND_MS;

export type ReplayOptions = {
  seed: string;
  bridgeIds: string[];
  durationMs: number;
};

export type TimedChange = { change: BridgeChange; nowMs: number };

/** Returns a function that evaluates one bridge and learns from its closures. */
function createEvaluator(initialState: BridgeState) {
  const closures: ClosureRecord[] = [];
  const samples: LiftSample[] = [];
  let previous = initialState;
  let calibration = getCalibration(samples);
  let quartiles = getDurationQuartiles(closures, TEST_NOW_MS);
  let liftStart: LiftStart | null = null;

  return function evaluateBridge(
    page: BridgePage,
    tracks: VesselTrack[],
    nowMs: number,
  ): BridgeChange {
    const reading = buildReading({
      ...parseStatusText(page.statusText, nowMs),
      nextLiftAtMs: page.nextArrivalAtMs,
    });
    const vessels = assessVessels(tracks, {
      state: previous,
      calibration,
      nowMs,
    });
    const update = applyPageReading(previous, reading, {
      quartiles,
      vessels,
      nowMs,
    });
    const { state, endedClosure } = update;
    if (state.closure !== null && previous.closure === null) {
      liftStart = measureLiftStart(tracks, state.closure);
    }
    if (endedClosure !== null) {
      const sample = measureLift(tracks, endedClosure, liftStart);
      if (sample !== null) samples.unshift(sample);
      closures.push(endedClosure);
      calibration = getCalibration(samples);
      quartiles = getDurationQuartiles(closures, nowMs);
    }
    const change = { ...update, previous, vesselName: null };
    previous = state;
    return change;
  };
}

/**
 * Runs the decoder and the rules on noisy simulated traffic, without sockets or
 * a database, from `TEST_NOW_MS`. Returns every change of a bridge.
 */
export function replayTraffic({
  seed,
  bridgeIds,
  durationMs,
}: ReplayOptions): TimedChange[] {
  const simulation = createTrafficSimulation({ originMs: TEST_NOW_MS, seed });
  const receiveVessel = createNoisyReception(seed);
  const decodeLine = createNmeaDecoder();
  const store = createVesselStore([]);
  const evaluators = CATALOG_BRIDGES.filter(({ id }) =>
    bridgeIds.includes(id),
  ).map((bridge) => ({
    bridgeId: bridge.id,
    evaluateBridge: createEvaluator(createInitialState(bridge, TEST_NOW_MS)),
  }));

  function receiveReports(nowMs: number): void {
    const sentences = simulation
      .getVessels(nowMs)
      .flatMap((vessel) => receiveVessel(vessel, nowMs) ?? [])
      .flatMap((vessel) => [...encodeIdentity(vessel), encodePosition(vessel)]);
    for (const sentence of sentences) {
      const result = decodeLine(sentence, nowMs);
      if (result.kind === "message") store.applyMessage(result.message);
    }
    store.deleteExpiredTracks(nowMs);
  }

  const changes: TimedChange[] = [];
  const endMs = TEST_NOW_MS + durationMs;
  for (let nowMs = TEST_NOW_MS; nowMs < endMs; nowMs += STEP_MS) {
    receiveReports(nowMs);
    for (const { bridgeId, evaluateBridge } of evaluators) {
      const page = simulation.getBridgePage(bridgeId, nowMs);
      const change = evaluateBridge(page, store.listTracks(), nowMs);
      if (hasBridgeChanged(change.previous.bridge, change.state.bridge)) {
        changes.push({ change, nowMs });
      }
    }
  }
  return changes;
}
