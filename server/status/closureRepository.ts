import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import {
  RECENT_CLOSURE_COUNT,
  type ClosureRecord,
} from "@bascule/domain/schemas/closure";
import { MAX_SAMPLE_COUNT } from "@bascule/domain/status/historyEstimate";
import { formatInstant } from "@bascule/domain/time/instants";
import { sql, type RawBuilder, type Selectable } from "kysely";

import type { Database, Tables } from "../database/database";

/** PostgreSQL accepts 65,535 parameters per statement. */
const MAX_ROWS_PER_INSERT = 1000;

const IS_ENDED = sql`ended_at is not null`;

type ClosureRow = Selectable<Tables["closures"]>;

function convertRow(row: ClosureRow): ClosureRecord {
  return {
    ...row,
    startedAt: formatInstant(row.startedAt.getTime()),
    endedAt: row.endedAt && formatInstant(row.endedAt.getTime()),
  };
}

/** Inserts `closures`, or updates those whose id exists. */
export async function saveClosures(
  database: Database,
  closures: readonly ClosureRecord[],
): Promise<void> {
  for (let index = 0; index < closures.length; index += MAX_ROWS_PER_INSERT) {
    await database
      .insertInto("closures")
      .values(closures.slice(index, index + MAX_ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          endedAt: ref("excluded.endedAt"),
          durationSec: ref("excluded.durationSec"),
          vesselMmsi: ref("excluded.vesselMmsi"),
          reason: ref("excluded.reason"),
        })),
      )
      .execute();
  }
}

/** One index scan per bridge, so the cost does not grow with the history. */
async function loadNewestClosures(
  database: Database,
  bridgeIds: readonly string[],
  condition: RawBuilder<unknown>,
  countPerBridge: number,
): Promise<ClosureRecord[]> {
  const { rows } = await sql<ClosureRow>`
    select closure.*
    from unnest(${bridgeIds}::text[]) as bridge(id)
    cross join lateral (
      select * from closures
      where bridge_id = bridge.id and ${condition}
      order by started_at desc
      limit ${countPerBridge}
    ) as closure
    order by closure.started_at desc, closure.id
  `.execute(database);
  return rows.map(convertRow);
}

/** The last five ended closures of each bridge, newest first. */
export function loadRecentClosures(
  database: Database,
): Promise<ClosureRecord[]> {
  return loadNewestClosures(
    database,
    CATALOG_BRIDGES.map(({ id }) => id),
    IS_ENDED,
    RECENT_CLOSURE_COUNT,
  );
}

export async function loadLastClosure(
  database: Database,
  bridgeId: string,
): Promise<ClosureRecord | null> {
  const [closure] = await loadNewestClosures(database, [bridgeId], IS_ENDED, 1);
  return closure ?? null;
}

/** The closures of `bridgeIds` that `getDurationQuartiles` can use. */
export function loadSampleClosures(
  database: Database,
  bridgeIds: readonly string[],
): Promise<ClosureRecord[]> {
  return loadNewestClosures(
    database,
    bridgeIds,
    sql`reason = 'vessel' and duration_sec is not null`,
    MAX_SAMPLE_COUNT,
  );
}

export async function deleteClosuresEndedBefore(
  database: Database,
  timeMs: number,
): Promise<void> {
  await database
    .deleteFrom("closures")
    .where("endedAt", "<", new Date(timeMs))
    .execute();
}
