import { REGIONS } from "@bascule/domain/catalog/referenceData";
import { STALE_BANNER_AGE_MS } from "@bascule/domain/display/freshness";
import { SECOND_MS } from "@bascule/domain/time/durations";
import type { FastifyInstance } from "fastify";

import {
  getRegionReadTimeMs,
  hasVesselPositions,
  listRegionStates,
  type FeedState,
} from "../feed/feedState";
import type { FeedSource } from "../feed/stateCache";
import type { PushHealth } from "../push/pushService";

const MAX_PUSH_DELAY_SEC = 60;

type RegionHealth = {
  id: string;
  ageSec: number | null;
  isStale: boolean;
  unknownBridgeIds: string[];
};

export type Health = {
  status: "ok" | "degraded" | "unavailable";
  database: "ok" | "unavailable";
  isIngesting: boolean;
  feedConnectionCount: number;
  regions: RegionHealth[];
  ais: { isConfigured: boolean; ageSec: number | null; isDelivering: boolean };
  push: PushHealth | null;
};

export type HealthSources = FeedSource & {
  isAisConfigured: boolean;
  isIngesting(): boolean;
  getFeedConnectionCount(): number;
  /** Queries the database, so a rejection means that it is unavailable. */
  getPushHealth(): Promise<PushHealth>;
};

function getAgeSec(timeMs: number | null, nowMs: number): number | null {
  return timeMs === null ? null : Math.floor((nowMs - timeMs) / SECOND_MS);
}

function getRegionHealth(
  state: FeedState,
  regionId: string,
  nowMs: number,
): RegionHealth {
  const readAtMs = getRegionReadTimeMs(state, regionId);
  return {
    id: regionId,
    ageSec: getAgeSec(readAtMs, nowMs),
    isStale: readAtMs === null || nowMs - readAtMs > STALE_BANNER_AGE_MS,
    unknownBridgeIds: listRegionStates(state, regionId)
      .filter(({ bridge }) => bridge.status === "unknown")
      .map(({ bridge }) => bridge.id),
  };
}

function getOverallStatus(
  health: Pick<Health, "regions" | "ais" | "push">,
): Health["status"] {
  const { regions, ais, push } = health;
  if (push === null) return "unavailable";
  const isDegraded =
    regions.some((region) => region.isStale) ||
    regions.some((region) => region.unknownBridgeIds.length > 0) ||
    (ais.isConfigured && !ais.isDelivering) ||
    (push.oldestDueTaskAgeSec ?? 0) > MAX_PUSH_DELAY_SEC;
  return isDegraded ? "degraded" : "ok";
}

async function checkHealth(sources: HealthSources): Promise<Health> {
  const push = await sources.getPushHealth().catch(() => null);
  const state = sources.getState();
  const nowMs = sources.clock();
  const regions = REGIONS.map(({ id }) => getRegionHealth(state, id, nowMs));
  const ais = {
    isConfigured: sources.isAisConfigured,
    ageSec: getAgeSec(state.lastAisMessageAtMs, nowMs),
    isDelivering: hasVesselPositions(state, nowMs),
  };
  return {
    status: getOverallStatus({ regions, ais, push }),
    database: push === null ? "unavailable" : "ok",
    isIngesting: sources.isIngesting(),
    feedConnectionCount: sources.getFeedConnectionCount(),
    regions,
    ais,
    push,
  };
}

/**
 * `degraded` answers 200: a Seaway outage affects every instance, and a load
 * balancer must not remove them all.
 */
export function registerHealthRoute(
  app: FastifyInstance,
  sources: HealthSources,
): void {
  app.get("/health", async (_request, reply) => {
    const health = await checkHealth(sources);
    reply.code(health.status === "unavailable" ? 503 : 200);
    reply.header("cache-control", "no-store");
    return health;
  });
}
