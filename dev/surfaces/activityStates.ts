import {
  buildActivityContent,
  type ActivityContent,
  type ActivityInput,
} from "@bascule/domain/activity/activityContent";
import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { Locale } from "@bascule/domain/schemas/common";

import {
  buildBridge,
  buildClosedBridge,
  buildClosure,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

type ActivityState = Pick<ActivityInput, "bridge"> &
  Partial<ActivityInput> & { isStale?: boolean };

export type StateContent = { content: ActivityContent; isStale: boolean };

/** AIS limits a name to 20 characters. */
const LONGEST_VESSEL_NAME = "Commodore Wainwright";

const NO_PREDICTION = {
  predictedReopenAt: null,
  predictionLow: null,
  predictionHigh: null,
  usualMinutes: null,
};

function buildClosingBridge(closingEtaAt: string | null): Bridge {
  return buildBridge({
    id: "victoria-upstream",
    status: "closing_soon",
    statusChangedAt: getTestInstant(-5),
    usualMinutes: [24, 41],
    closingEtaAt,
  });
}

/** The estimate was at `minuteOffset`, and the range ends 3 minutes after it. */
function buildLateBridge(minuteOffset: number): Bridge {
  const closedAt = getTestInstant(minuteOffset - 13);
  return buildClosedBridge({
    closedAt,
    statusChangedAt: closedAt,
    predictedReopenAt: getTestInstant(minuteOffset),
    predictionLow: getTestInstant(minuteOffset - 2),
    predictionHigh: getTestInstant(minuteOffset + 3),
  });
}

function buildMaintenanceState(endMinuteOffset: number | null): ActivityState {
  const maintenanceWindows =
    endMinuteOffset === null
      ? []
      : [
          {
            startsAt: getTestInstant(-6),
            endsAt: getTestInstant(endMinuteOffset),
          },
        ];
  return {
    bridge: buildClosedBridge({
      id: "glendale-ave",
      closureReason: "maintenance",
      maintenanceWindows,
      ...NO_PREDICTION,
    }),
    vesselName: null,
  };
}

/** Every state of a Live Activity at `TEST_NOW_MS`, for the gallery and for tests. */
const ACTIVITY_STATES = {
  "Closing soon": { bridge: buildClosingBridge(getTestInstant(4.09)) },
  "Closing soon, no time": { bridge: buildClosingBridge(null) },
  Closed: {
    bridge: buildClosedBridge({ predictedReopenAt: getTestInstant(7.2) }),
  },
  "Closed, no vessel": {
    bridge: buildClosedBridge({ id: "main-st" }),
    vesselName: null,
  },
  "Tracked vessel": {
    bridge: buildClosedBridge({
      id: "queenston-st",
      trackedReopenAt: getTestInstant(11.6),
    }),
  },
  "Any minute": { bridge: buildLateBridge(-1) },
  Overdue: { bridge: buildLateBridge(-5) },
  Lowering: {
    bridge: buildClosedBridge({
      closurePhase: "lowering",
      trackedReopenAt: getTestInstant(1.5),
    }),
  },
  "No estimate": {
    bridge: buildClosedBridge({ id: "larocque", ...NO_PREDICTION }),
  },
  "No estimate, start unobserved": {
    bridge: buildClosedBridge({
      id: "larocque",
      closedAt: null,
      ...NO_PREDICTION,
    }),
  },
  "Maintenance, ends today": buildMaintenanceState(466),
  "Maintenance, ends another day": buildMaintenanceState(5000),
  "Maintenance, no end": buildMaintenanceState(null),
  Stale: { bridge: buildClosedBridge(), isStale: true },
  "Not reported": { bridge: buildBridge({ status: "unknown" }) },
  Reopened: {
    bridge: buildBridge({ statusChangedAt: getTestInstant(0) }),
    lastClosure: buildClosure({ startedAt: getTestInstant(-14) }),
  },
  "Lift cancelled": {
    bridge: buildBridge({ statusChangedAt: getTestInstant(0) }),
    lastClosure: buildClosure(),
  },
} satisfies Record<string, ActivityState>;

export type ActivityStateName = keyof typeof ACTIVITY_STATES;
export const ACTIVITY_STATE_NAMES = Object.keys(
  ACTIVITY_STATES,
) as ActivityStateName[];

function buildContent(
  { isStale = false, ...input }: ActivityState,
  locale: Locale,
): StateContent {
  const defaults = {
    vesselName: "Northern Lark",
    lastClosure: null,
    locale,
    nowMs: TEST_NOW_MS,
  };
  return { content: buildActivityContent({ ...defaults, ...input }), isStale };
}

export function buildStateContent(
  stateName: ActivityStateName,
  locale: Locale = "en",
): StateContent {
  return buildContent(ACTIVITY_STATES[stateName], locale);
}

/** The state with the longest bridge name of `locale` and the longest vessel name. */
export function buildLongestContent(
  stateName: ActivityStateName,
  locale: Locale,
): StateContent {
  const state: ActivityState = ACTIVITY_STATES[stateName];
  const { names } = CATALOG_BRIDGES.reduce((longest, bridge) =>
    bridge.names[locale].length > longest.names[locale].length
      ? bridge
      : longest,
  );
  return buildContent(
    {
      vesselName: LONGEST_VESSEL_NAME,
      ...state,
      bridge: { ...state.bridge, names },
    },
    locale,
  );
}
