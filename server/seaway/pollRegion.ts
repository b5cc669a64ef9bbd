import type { CatalogRegion } from "@bascule/domain/catalog/regions";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { Clock } from "@bascule/domain/time/instants";
import { isAxiosError } from "axios";
import type { Logger } from "pino";

import { getRetryAfterMs } from "../http/retryAfter";
import { sleepUnlessAborted } from "../sleep";
import { parseRegionPage, type RegionPage } from "./parseRegionPage";
import {
  getBackoffMs,
  getPollIntervalMs,
  type PollIntervals,
} from "./pollDelay";
import { fetchRegionPage, type SeawayConnection } from "./seawayClient";

export type PollOptions = {
  seaway: SeawayConnection & PollIntervals;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
  /** Stores the page, and resolves with the region's bridges. */
  onPageRead(page: RegionPage, readAtMs: number): Promise<Bridge[]>;
};

/** Polls until `signal` aborts, with one request in flight. Never rejects. */
export async function pollRegion(
  region: CatalogRegion,
  { seaway, clock, signal, onPageRead, ...options }: PollOptions,
): Promise<void> {
  const logger = options.logger.child({ regionId: region.id });
  let failureCount = 0;
  let loggedProblems = "";

  function logNewProblems({ problems }: RegionPage): void {
    if (problems.length > 0 && problems.join() !== loggedProblems) {
      logger.warn({ problems }, "Parts of the status page are unrecognised");
    }
    loggedProblems = problems.join();
  }

  /** Resolves with the delay until the next poll. */
  async function pollOnce(): Promise<number> {
    const startedAtMs = performance.now();
    const requestedAtMs = clock();
    const html = await fetchRegionPage(seaway, region, signal);
    const readAtMs = clock();
    // The timeout does not count a suspension of the host, so the page can be old.
    if (readAtMs - requestedAtMs > seaway.timeoutMs) return 0;
    const page = parseRegionPage(html, region.id, readAtMs);
    logNewProblems(page);
    const bridges = await onPageRead(page, readAtMs);
    if (failureCount > 0) logger.info({ failureCount }, "Polling recovered");
    failureCount = 0;
    const elapsedMs = performance.now() - startedAtMs;
    return Math.max(0, getPollIntervalMs(bridges, seaway) - elapsedMs);
  }

  /** Returns the delay until the next poll. */
  function recordFailure(error: unknown): number {
    if (signal.aborted) return 0;
    failureCount += 1;
    const response = isAxiosError(error) ? error.response : undefined;
    const retryAfterMs = getRetryAfterMs(response, clock());
    const delayMs = getBackoffMs(failureCount, retryAfterMs, seaway);
    logger.warn({ err: error, failureCount, delayMs }, "Poll failed");
    return delayMs;
  }

  while (!signal.aborted) {
    const delayMs = await pollOnce().catch(recordFailure);
    await sleepUnlessAborted(delayMs, signal);
  }
}
