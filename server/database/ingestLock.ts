import { sql } from "kysely";

import type { Database } from "./database";

/** An arbitrary key. Advisory locks are scoped to one database. */
const INGEST_LOCK_KEY = 1_650_553_699;

/**
 * Takes the lock until `connection` closes. PostgreSQL closes it after 10 s
 * without a query, so a frozen or unreachable holder also loses the lock.
 */
export async function tryIngestLock(connection: Database): Promise<boolean> {
  await sql`set idle_session_timeout = '10s'`.execute(connection);
  const { rows } = await sql<{ isAcquired: boolean }>`
    select pg_try_advisory_lock(${INGEST_LOCK_KEY}) as is_acquired
  `.execute(connection);
  return rows[0]?.isAcquired === true;
}
