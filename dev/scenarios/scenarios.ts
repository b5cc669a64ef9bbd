import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import { HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

import { buildClosure, buildVessel } from "../builders/domainBuilders";
import type { Scenario } from "./scenario";
import { TRAFFIC_SCENARIO } from "./trafficScenario";

/** Quartiles: 12.25, 14 and 16.75 minutes. */
const TEN_DURATIONS_MINUTES = [10, 11, 12, 13, 14, 14, 16, 17, 19, 20];

function buildPastClosures(
  bridgeId: string,
  durationsMinutes: number[],
  originMs: number,
): ClosureRecord[] {
  return durationsMinutes.map((minutes, index) => {
    const startedAtMs = originMs - 2 * HOUR_MS * (index + 1);
    return buildClosure({
      bridgeId,
      startedAt: formatInstant(startedAtMs),
      endedAt: formatInstant(startedAtMs + minutes * MINUTE_MS),
      durationSec: minutes * 60,
    });
  });
}

/** `bridgeId` has closed for `durationsMinutes` before, and closes at the origin. */
function createClosureScenario(
  description: string,
  bridgeId: string,
  durationsMinutes: number[],
): Scenario {
  return {
    description,
    leadMinutes: 1,
    buildHistory: (originMs) =>
      buildPastClosures(bridgeId, durationsMinutes, originMs),
    createScript:
      ({ seaway }, originMs) =>
      (nowMs) =>
        seaway.setBridge(bridgeId, {
          statusText: nowMs < originMs ? "Available" : "Unavailable (Raising)",
        }),
  };
}

const CARLTON_CLOSURE_SCENARIO = createClosureScenario(
  "Carlton St closes for the Northern Lark.",
  "carlton-st",
  TEN_DURATIONS_MINUTES,
);

export const SCENARIOS = {
  traffic: TRAFFIC_SCENARIO,
  "all-open": {
    description: "Every bridge is open, with no ships and no history.",
    leadMinutes: 0,
    buildHistory: () => [],
    createScript: () => () => {},
  },
  prediction: createClosureScenario(
    "Lakeshore Rd closes after ten closures of 10 to 20 minutes.",
    "lakeshore-rd",
    TEN_DURATIONS_MINUTES,
  ),
  "too-few-closures": createClosureScenario(
    "Glendale Ave closes after only two closures.",
    "glendale-ave",
    [12, 15],
  ),
  "live-activity": createClosureScenario(
    "Victoria Upstream closes, ready for Follow live.",
    "victoria-upstream",
    TEN_DURATIONS_MINUTES,
  ),
  "vessel-cause": {
    ...CARLTON_CLOSURE_SCENARIO,
    createScript(sources, originMs) {
      const publishClosure = CARLTON_CLOSURE_SCENARIO.createScript(
        sources,
        originMs,
      );
      return (nowMs) => {
        sources.ais.sendVessel(buildVessel());
        publishClosure(nowMs);
      };
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
