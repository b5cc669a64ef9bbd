import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { DAY_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

import { buildSeedClosures } from "../traffic/seedClosures";
import { createTrafficSimulation } from "../traffic/trafficSimulation";
import type { Scenario } from "./scenario";

const MAINTENANCE_BRIDGE_ID = "mellanby-ave";

/** The statuses that ships do not cause, so that every status is on screen. */
const FIXED_STATUS_TEXTS: Record<string, string> = {
  [MAINTENANCE_BRIDGE_ID]: "Unavailable (Work in Progress)",
  "cp-railway-7b": "Data unavailable",
};

export const TRAFFIC_SCENARIO: Scenario = {
  description:
    "Ships transit both canals in real time, with 90 days of history.",
  leadMinutes: 30,
  buildHistory: buildSeedClosures,
  createScript({ seaway, ais }, originMs) {
    const simulation = createTrafficSimulation({ originMs });
    seaway.setMaintenance(MAINTENANCE_BRIDGE_ID, [
      {
        startsAt: formatInstant(originMs - DAY_MS),
        endsAt: formatInstant(originMs + 4 * DAY_MS),
      },
    ]);
    return (nowMs) => {
      simulation.getVessels(nowMs).forEach(ais.sendVessel);
      for (const { id } of CATALOG_BRIDGES) {
        const statusText = FIXED_STATUS_TEXTS[id];
        seaway.setBridge(
          id,
          statusText ? { statusText } : simulation.getBridgePage(id, nowMs),
        );
      }
    };
  },
};
