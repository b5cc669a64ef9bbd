import type { Vessel } from "@bascule/domain/schemas/vessel";
import { SECOND_MS } from "@bascule/domain/time/durations";

import { createSeededRandom } from "./seededRandom";

const REPORT_INTERVAL_RANGE_SEC = [10, 100] as const;

/** About 10 m. */
const POSITION_NOISE_DEG = 0.0001;
const SPEED_NOISE_KN = 0.5;

/** Returns a filter that drops most reports and adds noise to the others. */
export function createNoisyReception(seed: string) {
  const getRandom = createSeededRandom(`${seed}/reception`);
  const getNoise = (amplitude: number) => getRandom(-amplitude, amplitude);
  const nextReportMsByMmsi = new Map<string, number>();

  return function receiveVessel(vessel: Vessel, nowMs: number): Vessel | null {
    if (nowMs < (nextReportMsByMmsi.get(vessel.mmsi) ?? -Infinity)) return null;
    const intervalMs = getRandom(...REPORT_INTERVAL_RANGE_SEC) * SECOND_MS;
    nextReportMsByMmsi.set(vessel.mmsi, nowMs + intervalMs);
    const speedKn = (vessel.speedKn ?? 0) + getNoise(SPEED_NOISE_KN);
    return {
      ...vessel,
      lat: vessel.lat + getNoise(POSITION_NOISE_DEG),
      lng: vessel.lng + getNoise(POSITION_NOISE_DEG),
      speedKn: Math.abs(speedKn),
    };
  };
}
