import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { CATALOG_REGIONS } from "@bascule/domain/catalog/regions";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import type { Configuration } from "../configuration";
import { notifyChange } from "../database/changeChannel";
import { pingDatabase, type Database } from "../database/database";
import { pollRegion } from "../seaway/pollRegion";
import { sleepUnlessAborted } from "../sleep";
import { createTrigger, type Trigger } from "../trigger";
import {
  startVesselTracking,
  type VesselTracking,
} from "../vessels/vesselTracking";
import { saveLastAisMessageTime } from "./aisReceptionRepository";
import { runClosureRetention } from "./closureRetention";
import { updateBridges } from "./updateBridges";

const LOCK_CHECK_INTERVAL_MS = 1000;
const REFRESH_INTERVAL_MS = 5000;

export type IngestOptions = {
  configuration: Configuration;
  /** The shared pool, for writes that are harmless without the lock. */
  database: Database;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
};

type IngestContext = IngestOptions & {
  lockConnection: Database;
  vessels: VesselTracking;
};

function pollRegions(context: IngestContext): Promise<void>[] {
  const { configuration, lockConnection, vessels } = context;
  return CATALOG_REGIONS.map((region) =>
    pollRegion(region, {
      ...context,
      seaway: configuration.seaway,
      onPageRead: ({ readingsByBridgeId }, readAtMs) =>
        updateBridges(lockConnection, vessels, {
          bridgeIds: [...readingsByBridgeId.keys()],
          readingsByBridgeId,
          nowMs: readAtMs,
        }),
    }),
  );
}

async function refreshBridges(context: IngestContext): Promise<void> {
  const { lockConnection, vessels, clock } = context;
  await updateBridges(lockConnection, vessels, {
    bridgeIds: CATALOG_BRIDGES.map(({ id }) => id),
    readingsByBridgeId: new Map(),
    nowMs: clock(),
  });
  const lastMessageAtMs = vessels.getLastMessageAtMs();
  if (lastMessageAtMs === null) return;
  await saveLastAisMessageTime(lockConnection, lastMessageAtMs);
  await notifyChange(lockConnection);
}

/** Keeps estimates and vessel warnings current between page reads. */
async function runRefreshLoop(
  context: IngestContext,
  vesselsMoved: Trigger,
): Promise<void> {
  const { logger, signal } = context;
  await vesselsMoved.wait(REFRESH_INTERVAL_MS);
  while (!signal.aborted) {
    await refreshBridges(context).catch((error: unknown) =>
      logger.error({ err: error }, "Bridge refresh failed"),
    );
    await vesselsMoved.wait(REFRESH_INTERVAL_MS);
  }
}

/**
 * Ingests until `options.signal` aborts, and rejects when `lockConnection` is
 * lost. Status is written through that connection only, so an instance that
 * has lost the lock cannot overwrite its successor.
 */
export async function runIngest(
  lockConnection: Database,
  options: IngestOptions,
): Promise<void> {
  const { configuration, database, clock, logger } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const vesselsMoved = createTrigger(signal);
  const vessels = await startVesselTracking({
    database,
    addresses: configuration.aisAddresses,
    clock,
    logger,
    onVesselsMoved: vesselsMoved.fire,
  });
  const context = { ...options, signal, lockConnection, vessels };
  const loops = [
    ...pollRegions(context),
    runRefreshLoop(context, vesselsMoved),
    runClosureRetention(context),
  ];
  try {
    while (!options.signal.aborted) {
      await pingDatabase(lockConnection);
      await sleepUnlessAborted(LOCK_CHECK_INTERVAL_MS, options.signal);
    }
  } finally {
    controller.abort();
    await Promise.all([...loops, vessels.stop()]);
  }
}
