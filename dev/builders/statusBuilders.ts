import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import {
  applyPageReading,
  createInitialState,
  type StatusUpdate,
} from "@bascule/domain/status/bridgeState";
import {
  EMPTY_VESSEL_ASSESSMENT,
  type PageReading,
  type StatusContext,
} from "@bascule/domain/status/observations";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import { buildReading, getTestTimeMs } from "./domainBuilders";

/** A context at `minuteOffset`, for a bridge that usually closes for 3 to 6 minutes. */
export function buildStatusContext(
  minuteOffset: number,
  overrides: Partial<StatusContext> = {},
): StatusContext {
  return {
    quartiles: {
      lowMs: 3 * MINUTE_MS,
      medianMs: 4 * MINUTE_MS,
      highMs: 6 * MINUTE_MS,
    },
    vessels: EMPTY_VESSEL_ASSESSMENT,
    nowMs: getTestTimeMs(minuteOffset),
    ...overrides,
  };
}

export type TimedReading = [
  minuteOffset: number,
  reading: Partial<PageReading>,
  context?: Partial<StatusContext>,
];

/** Applies `readings` to a Carlton St that was never read; returns the last update. */
export function applyReadings(...readings: TimedReading[]): StatusUpdate {
  const catalogBridge = findCatalogBridge("carlton-st");
  if (!catalogBridge) throw new Error('The catalog has no "carlton-st"');
  let update: StatusUpdate = {
    state: createInitialState(catalogBridge, getTestTimeMs(-1)),
    transition: null,
    endedClosure: null,
  };
  for (const [minuteOffset, reading, context] of readings) {
    update = applyPageReading(
      update.state,
      buildReading(reading),
      buildStatusContext(minuteOffset, context),
    );
  }
  return update;
}
