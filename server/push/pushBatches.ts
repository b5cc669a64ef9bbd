import { setImmediate } from "node:timers/promises";

import {
  platformSchema,
  type DevicePlatform,
} from "@bascule/domain/schemas/install";

import { deleteInvalidTokens } from "../installs/installRepository";
import type { PushContext } from "./pushTask";
import type { PushMessage, PushResult, PushTransport } from "./pushTransport";

/** Also the most devices per platform that a crash can send one push twice. */
export const BATCH_SIZE = 500;

/** A batch with this many transient failures and no other result is an outage. */
const OUTAGE_FAILURE_COUNT = 100;

const REQUESTS_PER_TICK = 25;

const SMALLEST_UUID = "00000000-0000-0000-0000-000000000000";

/** Selects up to `BATCH_SIZE` rows, ordered by install id. */
export type BatchCursor = { platform: DevicePlatform; afterInstallId: string };

export type OutgoingPush = {
  installId: string;
  token: string;
  message: PushMessage;
};
export type AttemptedPush<Push> = Push & { result: PushResult };

export type BatchSteps<Row, Push> = {
  loadRows(cursor: BatchCursor): Promise<Row[]>;
  /** Decides from the current status, because earlier batches took time. */
  preparePushes(rows: Row[]): Promise<Push[]>;
  recordResults(pushes: AttemptedPush<Push>[]): Promise<void>;
};

export function selectByOutcome<Push>(
  pushes: readonly AttemptedPush<Push>[],
  ...outcomes: PushResult["outcome"][]
): AttemptedPush<Push>[] {
  return pushes.filter(({ result }) => outcomes.includes(result.outcome));
}

export function listInstallIds(
  rows: readonly { installId: string }[],
): string[] {
  return rows.map(({ installId }) => installId);
}

function logFailures(
  { logger }: PushContext,
  platform: DevicePlatform,
  results: readonly PushResult[],
): void {
  const countsByReason: Record<string, number> = {};
  for (const result of results) {
    if (result.outcome === "accepted") continue;
    countsByReason[result.reason] = (countsByReason[result.reason] ?? 0) + 1;
  }
  if (Object.keys(countsByReason).length === 0) return;
  logger.warn({ platform, countsByReason }, "Pushes were not accepted");
}

function isOutage(results: readonly PushResult[]): boolean {
  return (
    results.length >= OUTAGE_FAILURE_COUNT &&
    results.every(({ outcome }) => outcome === "transient_failure")
  );
}

async function attemptPushes<Push extends OutgoingPush>(
  transport: PushTransport,
  pushes: readonly Push[],
): Promise<AttemptedPush<Push>[]> {
  const attempts: Promise<AttemptedPush<Push>>[] = [];
  for (const push of pushes) {
    const attempt = transport.send(push.token, push.message);
    attempts.push(attempt.then((result) => ({ ...push, result })));
    // Lets the first requests leave, and lets the server answer its clients.
    if (attempts.length % REQUESTS_PER_TICK === 0) await setImmediate();
  }
  return Promise.all(attempts);
}

async function sendBatch<Row, Push extends OutgoingPush>(
  context: PushContext,
  transport: PushTransport,
  steps: BatchSteps<Row, Push>,
  rows: Row[],
): Promise<PushResult[]> {
  const pushes = await steps.preparePushes(rows);
  if (pushes.length === 0) return [];
  const attemptedPushes = await attemptPushes(transport, pushes);
  await steps.recordResults(attemptedPushes);
  await deleteInvalidTokens(
    context.database,
    selectByOutcome(attemptedPushes, "invalid_token").map(({ token }) => token),
  );
  return attemptedPushes.map(({ result }) => result);
}

async function sendToPlatform<
  Row extends { installId: string },
  Push extends OutgoingPush,
>(
  context: PushContext,
  platform: DevicePlatform,
  steps: BatchSteps<Row, Push>,
): Promise<PushResult[]> {
  const transport = context.transports[platform];
  const results: PushResult[] = [];
  let afterInstallId: string | undefined = SMALLEST_UUID;
  while (transport !== null && afterInstallId !== undefined) {
    context.stopSignal.throwIfAborted();
    const rows: Row[] = await steps.loadRows({ platform, afterInstallId });
    if (rows.length === 0) break;
    const batchResults = await sendBatch(context, transport, steps, rows);
    results.push(...batchResults);
    // The retry of this batch also reaches the remaining rows.
    if (isOutage(batchResults)) break;
    afterInstallId = rows[BATCH_SIZE - 1]?.installId;
  }
  logFailures(context, platform, results);
  return results;
}

/** Platforms run concurrently, so a slow push service delays only its devices. */
export async function sendInBatches<
  Row extends { installId: string },
  Push extends OutgoingPush,
>(context: PushContext, steps: BatchSteps<Row, Push>): Promise<PushResult[]> {
  const platformResults = platformSchema.options.map((platform) =>
    sendToPlatform(context, platform, steps),
  );
  // An error must not release the task's lock while a platform still sends.
  await Promise.allSettled(platformResults);
  return (await Promise.all(platformResults)).flat();
}
