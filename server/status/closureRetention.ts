import { DAY_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import type { Database } from "../database/database";
import { repeatTask } from "../repeatTask";
import { deleteClosuresEndedBefore } from "./closureRepository";

/** Closures hold no personal data, and ten years are about 600,000 rows. */
export const CLOSURE_RETENTION_MS = 3653 * DAY_MS;

/** Deletes expired closures now and once a day, until `signal` aborts. */
export function runClosureRetention(options: {
  database: Database;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}): Promise<void> {
  const { database, clock } = options;
  const deleteExpiredClosures = () =>
    deleteClosuresEndedBefore(database, clock() - CLOSURE_RETENTION_MS);
  return repeatTask(deleteExpiredClosures, DAY_MS, options);
}
