import { LOCALES } from "@bascule/domain/schemas/common";

import { getTestTimeMs } from "../builders/domainBuilders";
import {
  buildCarDetail,
  buildCarList,
  buildCarMap,
  formatCarDistance,
  type CarList,
} from "../surfaces/carContent";
import {
  buildCarStateSource,
  CAR_STATES,
  EAST_PORT_COLBORNE,
  getDetailBridgeId,
  INSIDE_RADIUS,
  OUTSIDE_RADIUS,
  type CarState,
} from "../surfaces/carStates";

const THRESHOLD_STATES: CarState[] = [
  { name: "At the stale time", nowMs: getTestTimeMs(5) },
  { name: "After the stale time", nowMs: getTestTimeMs(5) + 1 },
  {
    name: "Stale, on a slow device clock",
    nowMs: getTestTimeMs(5) + 1,
    settings: { clockOffsetMs: 90_000 },
  },
  {
    name: "Inside the radius",
    position: INSIDE_RADIUS,
    settings: { navApp: "google" },
  },
  {
    name: "Outside the radius",
    position: OUTSIDE_RADIUS,
    settings: { units: "mi", navApp: "apple" },
  },
  {
    name: "East bank",
    position: EAST_PORT_COLBORNE,
    settings: { navApp: "waze" },
  },
  {
    name: "Offline, no location",
    position: null,
    isOffline: true,
    bridgeId: "larocque",
  },
];

const DISTANCES_METERS = [0, 2940, 2960, 9940, 9960, 1_200_400];

function serializeList({ rows, notice }: CarList) {
  return {
    notice,
    rows: rows.map(
      ({ name, status, summary }) => `${name} | ${status} | ${summary}`,
    ),
  };
}

function buildCarCase(state: CarState) {
  const source = buildCarStateSource(state);
  const { document, ...inputs } = source;
  const bridgeId = getDetailBridgeId(state);
  const detail = buildCarDetail(source, bridgeId);
  return {
    name: state.name,
    documentFileName:
      document.bridges.length === 0
        ? "emptyDisplayStatus.json"
        : "displayStatus.json",
    ...inputs,
    list: serializeList(buildCarList(source)),
    map: serializeList(buildCarMap(source)),
    bridgeId,
    detail: detail && {
      statusText: detail.statusText,
      otherCrossing: detail.otherCrossing,
      notice: detail.notice,
    },
    actions: detail?.actions ?? [],
  };
}

function buildDistanceCases() {
  return LOCALES.flatMap((locale) =>
    DISTANCES_METERS.map((distanceMeters) => {
      const units = locale === "es" ? "mi" : "km";
      return {
        locale,
        units,
        distanceMeters,
        expected: formatCarDistance(distanceMeters, units, locale),
      };
    }),
  );
}

/** The cases of both car suites. Their documents come from displayFixtures.ts. */
export function buildCarFixtures(): Record<string, unknown> {
  return {
    "carCases.json": [...CAR_STATES, ...THRESHOLD_STATES].map(buildCarCase),
    "distanceCases.json": buildDistanceCases(),
  };
}
