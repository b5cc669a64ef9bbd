import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import type { WidgetSource } from "@bascule/domain/displayStatus/widgetContent";
import {
  FOLLOWS_SELECTION,
  NEAREST_SELECTION,
  type WidgetSelection,
} from "@bascule/domain/displayStatus/widgetSelection";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { Locale } from "@bascule/domain/schemas/common";
import { SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";

import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "../builders/domainBuilders";

const NO_PREDICTION = {
  predictedReopenAt: null,
  predictionLow: null,
  predictionHigh: null,
};

/** Each bridge is in another state at `TEST_NOW_MS`. The longest names have the longest text. */
const STATE_BRIDGES: Bridge[] = [
  buildBridge({ id: "lakeshore-rd", nextLiftAt: getTestInstant(42) }),
  buildClosedBridge({ id: "carlton-st", ...NO_PREDICTION }),
  buildClosedBridge({ id: "queenston-st", updatedAt: getTestInstant(-6) }),
  buildClosedBridge({
    id: "glendale-ave",
    closureReason: "maintenance",
    maintenanceWindows: [
      { startsAt: getTestInstant(-6), endsAt: getTestInstant(3 * 24 * 60) },
    ],
  }),
  buildBridge({ id: "highway-20", updatedAt: getTestInstant(-12) }),
  buildBridge({ id: "main-st" }),
  buildBridge({
    id: "mellanby-ave",
    status: "closing_soon",
    closingEtaAt: getTestInstant(4),
  }),
  buildClosedBridge({ id: "clarence-st" }),
  buildClosedBridge({
    id: "victoria-downstream",
    predictedReopenAt: getTestInstant(-1),
    predictionHigh: getTestInstant(3),
  }),
  buildClosedBridge({ id: "victoria-upstream", isOverdue: true }),
  buildClosedBridge({ id: "sainte-catherine", closureReason: "maintenance" }),
  buildBridge({ id: "cp-railway-7a", status: "unknown" }),
  buildBridge({ id: "cp-railway-7b", status: "closing_soon" }),
  buildClosedBridge({
    id: "st-louis-de-gonzague",
    updatedAt: getTestInstant(-20 * 60),
    predictedReopenAt: getTestInstant(-20 * 60 + 7),
    predictionHigh: getTestInstant(-20 * 60 + 10),
  }),
  buildClosedBridge({
    id: "larocque",
    closurePhase: "lowering",
    trackedReopenAt: getTestInstant(2),
  }),
];

export type WidgetState = {
  name: string;
  selection: WidgetSelection;
  /** Default: true. */
  hasData?: boolean;
  settings?: Partial<WidgetSource["settings"]>;
};

export const BRIDGE_STATES: WidgetState[] = [
  { name: "Open", selection: "main-st" },
  { name: "Next ship", selection: "lakeshore-rd" },
  { name: "Closing soon", selection: "mellanby-ave" },
  { name: "Closing, no time", selection: "cp-railway-7b" },
  { name: "Closed", selection: "clarence-st" },
  {
    name: "12-hour clock",
    selection: "clarence-st",
    settings: { uses24HourClock: false },
  },
  { name: "Lowering", selection: "larocque" },
  { name: "Any minute", selection: "victoria-downstream" },
  { name: "Overdue", selection: "victoria-upstream" },
  { name: "No estimate", selection: "carlton-st" },
  { name: "Maintenance", selection: "glendale-ave" },
  { name: "Maintenance, no end", selection: "sainte-catherine" },
  { name: "Unknown", selection: "cp-railway-7a" },
  { name: "Stale, open", selection: "highway-20" },
  { name: "Stale, closed", selection: "queenston-st" },
  { name: "Stale, yesterday", selection: "st-louis-de-gonzague" },
  {
    name: "Nearest",
    selection: NEAREST_SELECTION,
    settings: { lastLocation: { lat: 42.897, lng: -79.25 } },
  },
  { name: "No location", selection: NEAREST_SELECTION },
  { name: "No data yet", selection: "main-st", hasData: false },
];

function buildFollowsState(
  name: string,
  followedBridgeIds: string[],
): WidgetState {
  return {
    name,
    selection: FOLLOWS_SELECTION,
    settings: { followedBridgeIds },
  };
}

export const FOLLOWS_STATES: WidgetState[] = [
  buildFollowsState("Four follows", [
    "clarence-st",
    "mellanby-ave",
    "main-st",
    "larocque",
  ]),
  buildFollowsState("Long text", [
    "victoria-upstream",
    "sainte-catherine",
    "st-louis-de-gonzague",
  ]),
  buildFollowsState("Two follows", ["victoria-downstream", "highway-20"]),
  buildFollowsState("One follow", ["clarence-st"]),
  buildFollowsState("No follows", []),
  {
    name: "Follows, no data yet",
    selection: FOLLOWS_SELECTION,
    hasData: false,
  },
];

export function buildStateSource(
  { hasData = true, settings }: Pick<WidgetState, "hasData" | "settings">,
  locale: Locale,
): WidgetSource {
  return {
    document: buildDisplayStatus({
      bridges: hasData ? STATE_BRIDGES : [],
      locale,
      nowMs: TEST_NOW_MS,
    }),
    settings: {
      followedBridgeIds: [],
      lastLocation: null,
      uses24HourClock: true,
      ...settings,
    },
    timeZone: SEAWAY_TIME_ZONE,
  };
}
