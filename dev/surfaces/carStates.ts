import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import type { Coordinates, Locale } from "@bascule/domain/schemas/common";
import { SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";

import { buildSharedSettings } from "../builders/displayBuilders";
import { getTestTimeMs, TEST_NOW_MS } from "../builders/domainBuilders";
import type { CarSource } from "./carContent";
import { buildStateSource } from "./widgetStates";

export const WEST_PORT_COLBORNE: Coordinates = { lat: 42.884, lng: -79.262 };
export const EAST_PORT_COLBORNE: Coordinates = { lat: 42.884, lng: -79.236 };
/** 24.99 km and 25.01 km north of Lakeshore Rd, the northernmost bridge of its canal. */
export const INSIDE_RADIUS: Coordinates = { lat: 43.44093, lng: -79.21223 };
export const OUTSIDE_RADIUS: Coordinates = { lat: 43.44111, lng: -79.21223 };

/** A situation of a driver, over the bridges of `STATE_BRIDGES`. */
export type CarState = {
  name: string;
  /** The bridge of the detail screen. Default: "clarence-st". */
  bridgeId?: string;
  /** Default: `WEST_PORT_COLBORNE`. */
  position?: Coordinates | null;
  /** Default: true. */
  hasData?: boolean;
  isOffline?: boolean;
  nowMs?: number;
  settings?: Partial<SharedSettings>;
};

export const CAR_STATES: CarState[] = [
  { name: "Closed, with another crossing" },
  {
    name: "Open, in miles",
    bridgeId: "main-st",
    settings: { units: "mi", uses24HourClock: false },
  },
  {
    name: "Long text",
    bridgeId: "victoria-upstream",
    position: { lat: 45.47, lng: -73.49 },
  },
  {
    name: "No location",
    position: null,
    bridgeId: "glendale-ave",
    settings: { followedBridgeIds: ["main-st", "carlton-st"] },
  },
  {
    name: "Nothing nearby",
    position: { lat: 43.65, lng: -79.38 },
    bridgeId: "lakeshore-rd",
  },
  { name: "Offline", isOffline: true, nowMs: getTestTimeMs(2) },
  { name: "Offline and stale", isOffline: true, nowMs: getTestTimeMs(6) },
  { name: "No data yet", hasData: false, isOffline: true },
];

export function buildCarStateSource(
  {
    position = WEST_PORT_COLBORNE,
    hasData,
    isOffline = false,
    nowMs = TEST_NOW_MS,
    settings,
  }: Omit<CarState, "name">,
  locale: Locale = "en",
): CarSource {
  return {
    document: buildStateSource({ hasData }, locale).document,
    settings: buildSharedSettings(settings),
    position,
    isOffline,
    nowMs,
    timeZone: SEAWAY_TIME_ZONE,
  };
}

export function getDetailBridgeId({ bridgeId }: CarState): string {
  return bridgeId ?? "clarence-st";
}
