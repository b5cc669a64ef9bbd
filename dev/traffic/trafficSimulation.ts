import type { Vessel } from "@bascule/domain/schemas/vessel";
import { HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";
import { formatInstant, SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";
import { getChannelPoint } from "@bascule/domain/vessels/channelGeometry";
import { getSpan } from "@bascule/domain/vessels/spans";

import { findMotion } from "./motion";
import { ROUTES } from "./routes";
import {
  createSchedule,
  DEFAULT_SEED,
  listLifts,
  mergeLifts,
} from "./schedule";
import type { Lift, Transit } from "./transit";

const RAISING_DURATION_MS = 2 * MINUTE_MS;

/** The pages of this channel do not usually announce arrivals. */
const UNANNOUNCED_CHANNEL_ID = "welland";
const MAX_ANNOUNCEMENT_LEAD_MS = HOUR_MS;

const PAGE_TIME_FORMAT = new Intl.DateTimeFormat("en-CA", {
  timeZone: SEAWAY_TIME_ZONE,
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23",
});

export type BridgePage = { statusText: string; nextArrivalAtMs: number | null };

export type TrafficSimulation = {
  getVessels(nowMs: number): Vessel[];
  getBridgePage(bridgeId: string, nowMs: number): BridgePage;
};

function findVessel(transit: Transit, nowMs: number): Vessel | null {
  const { ship, channelId, direction, legs, startedAtMs } = transit;
  const motion = findMotion(legs, nowMs - startedAtMs);
  if (motion === null) return null;
  const point = getChannelPoint(channelId, motion.offsetMeters, direction);
  return {
    ...ship,
    lat: point.lat,
    lng: point.lng,
    speedKn: Number(motion.speedKn.toFixed(1)),
    headingDeg: Math.floor(point.bearingDeg),
    reportedAt: formatInstant(nowMs),
  };
}

function getStatusText(lifts: readonly Lift[], nowMs: number): string {
  const lift = mergeLifts(lifts).find(({ endedAtMs }) => nowMs < endedAtMs);
  if (lift === undefined || nowMs < lift.warnedAtMs) return "Available";
  if (nowMs < lift.startedAtMs) return "Available (Raising Soon)";
  if (nowMs >= lift.loweringAtMs) return "Unavailable (Lowering)";
  const raisedAtMs = lift.startedAtMs + RAISING_DURATION_MS;
  return nowMs < raisedAtMs
    ? "Unavailable (Raising)"
    : `Unavailable (Fully Raised since ${PAGE_TIME_FORMAT.format(raisedAtMs)})`;
}

function findNextArrivalMs(lifts: readonly Lift[], nowMs: number) {
  const lift = lifts.find(
    ({ passedAtMs }) =>
      passedAtMs > nowMs && passedAtMs - nowMs <= MAX_ANNOUNCEMENT_LEAD_MS,
  );
  return lift ? Math.round(lift.passedAtMs / MINUTE_MS) * MINUTE_MS : null;
}

/**
 * Ships and the lifts that they cause, as a deterministic function of time.
 * At `originMs`, Carlton St and Victoria Upstream are closed, and Highway 20
 * is closing soon.
 */
export function createTrafficSimulation({
  originMs,
  seed = DEFAULT_SEED,
}: {
  originMs: number;
  seed?: string;
}): TrafficSimulation {
  const schedulesByChannelId = new Map(
    ROUTES.map((route) => [
      route.channelId,
      createSchedule(route, { originMs, seed }),
    ]),
  );

  function listTransits(channelId: string, nowMs: number): Transit[] {
    return schedulesByChannelId.get(channelId)?.(nowMs, nowMs) ?? [];
  }

  return {
    getVessels: (nowMs) =>
      ROUTES.flatMap(({ channelId }) => listTransits(channelId, nowMs)).flatMap(
        (transit) => findVessel(transit, nowMs) ?? [],
      ),

    getBridgePage(bridgeId, nowMs) {
      const { channelId } = getSpan(bridgeId);
      const lifts = listLifts(listTransits(channelId, nowMs), bridgeId);
      const isAnnounced = channelId !== UNANNOUNCED_CHANNEL_ID;
      return {
        statusText: getStatusText(lifts, nowMs),
        nextArrivalAtMs: isAnnounced ? findNextArrivalMs(lifts, nowMs) : null,
      };
    },
  };
}
