import { Socket } from "node:net";

import { CamelCasePlugin, Kysely, PostgresDialect, sql } from "kysely";
import { Pool, type PoolConfig } from "pg";

import type { InstallTables } from "../installs/tables";
import type { StatusTables } from "../status/tables";
import type { VesselTables } from "../vessels/tables";

export type Tables = StatusTables & InstallTables & VesselTables;

/** A pool, a single connection or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

const SILENCE_TIMEOUT_MS = 10_000;

/**
 * `query_timeout` rejects one query and leaves its connection in use. A socket
 * that closes itself also fails the queued queries, and leaves the pool.
 */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () => socket.destroy());
}

/** Limits that keep a stalled query or network from blocking the server. */
export const QUERY_TIMEOUTS = {
  statement_timeout: 5000,
  idle_in_transaction_session_timeout: 10_000,
  query_timeout: 15_000,
  stream: createSocketWithTimeout,
  // The pool closes an idle connection before its socket times out.
  idleTimeoutMillis: SILENCE_TIMEOUT_MS - 2000,
} satisfies PoolConfig;

/** A lost connection also rejects its pending or next query, which reports it. */
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, options?: PoolConfig): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // An `error` event without a listener would end the process.
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}

/** `destroy()` on the result ends `pool`. */
export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Rejects when `database` cannot answer a query. */
export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
