import { REFERENCE_DATA } from "@bascule/domain/catalog/referenceData";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import {
  buildTimedText,
  formatTimedText,
} from "@bascule/domain/displayStatus/timedText";
import {
  buildWidgetContent,
  listContentChangeTimes,
} from "@bascule/domain/displayStatus/widgetContent";
import {
  getDistanceMeters,
  sortByDistance,
} from "@bascule/domain/geography/distance";
import { selectApproach } from "@bascule/domain/navigation/approach";
import { LOCALES, type Coordinates } from "@bascule/domain/schemas/common";
import { SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";

import { buildSharedSettings } from "../builders/displayBuilders";
import { getTestTimeMs, TEST_NOW_MS } from "../builders/domainBuilders";
import {
  BRIDGE_STATES,
  buildStateSource,
  FOLLOWS_STATES,
  type WidgetState,
} from "../surfaces/widgetStates";

const DOCUMENT = buildStateSource({}, "en").document;

/** Clarence St becomes stale after 5 minutes and is expected after 7. */
const THRESHOLD_TIMES: [string, number][] = [
  ["At the stale time", getTestTimeMs(5)],
  ["After the stale time", getTestTimeMs(5) + 1],
  ["Before the estimate", getTestTimeMs(7) - 1],
  ["At the estimate", getTestTimeMs(7)],
  ["Before the first form", getTestTimeMs(-1)],
];

/** Two banks of Port Colborne, the west bank at St. Catharines, and Toronto. */
const POSITIONS: Coordinates[] = [
  { lat: 42.888, lng: -79.262 },
  { lat: 42.888, lng: -79.236 },
  { lat: 43.1868, lng: -79.2155 },
  { lat: 43.65, lng: -79.38 },
];

function buildWidgetCase(state: WidgetState, nowMs: number) {
  const source = buildStateSource(state, "en");
  const { palettes: _palettes, ...content } = buildWidgetContent(
    source,
    state.selection,
    nowMs,
  );
  const settings: SharedSettings = buildSharedSettings(source.settings);
  return {
    name: state.name,
    documentFileName:
      state.hasData === false
        ? "emptyDisplayStatus.json"
        : "displayStatus.json",
    settings,
    selection: state.selection,
    nowMs,
    content,
    changeTimes: listContentChangeTimes(source, state.selection, nowMs),
  };
}

function buildTimeCases() {
  const texts = [
    buildTimedText(getTestTimeMs(6 * 60), "date", (time) => `Until ${time}`),
    buildTimedText(getTestTimeMs(16 * 60), "time"),
    buildTimedText(getTestTimeMs(16 * 60), "date"),
    buildTimedText(getTestTimeMs(-9 * 60), "date_and_time"),
  ];
  return LOCALES.flatMap((locale) =>
    texts.map((text) => {
      const timeFormat = {
        locale,
        uses24HourClock: locale === "fr",
        timeZone: SEAWAY_TIME_ZONE,
      };
      return {
        ...timeFormat,
        text,
        nowMs: TEST_NOW_MS,
        expected: formatTimedText(text, TEST_NOW_MS, timeFormat),
      };
    }),
  );
}

function buildPositionCase(position: Coordinates) {
  const bridges = sortByDistance(DOCUMENT.bridges, position);
  const nearbyBridges = bridges.filter(
    (bridge) =>
      getDistanceMeters(position, bridge) <= DOCUMENT.nearbyRadiusMeters,
  );
  return {
    position,
    sortedBridgeIds: bridges.map(({ id }) => id),
    nearbyBridgeIds: nearbyBridges.map(({ id }) => id),
    distancesMeters: bridges.map((bridge) =>
      Math.round(getDistanceMeters(position, bridge)),
    ),
    /** The destination at the nearest bridge, when one is nearby. */
    destination: nearbyBridges[0]
      ? selectApproach(nearbyBridges[0], REFERENCE_DATA, position)
      : null,
  };
}

export function buildDisplayFixtures(): Record<string, unknown> {
  return {
    "displayStatus.json": DOCUMENT,
    "emptyDisplayStatus.json": buildStateSource({ hasData: false }, "en")
      .document,
    "sharedSettings.json": buildSharedSettings({
      followedBridgeIds: ["main-st", "larocque"],
    }),
    "widgetCases.json": [
      ...[...BRIDGE_STATES, ...FOLLOWS_STATES].map((state) =>
        buildWidgetCase(state, TEST_NOW_MS),
      ),
      ...THRESHOLD_TIMES.map(([name, nowMs]) =>
        buildWidgetCase({ name, selection: "clarence-st" }, nowMs),
      ),
    ],
    "timeCases.json": buildTimeCases(),
    "positionCases.json": POSITIONS.map(buildPositionCase),
  };
}
