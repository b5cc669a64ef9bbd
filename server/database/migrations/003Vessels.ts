import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE vessels (
      mmsi text PRIMARY KEY,
      track jsonb NOT NULL,
      reported_at timestamptz NOT NULL
    );

    CREATE TABLE lift_starts (
      bridge_id text PRIMARY KEY,
      closure_id text NOT NULL,
      vessel_mmsi text NOT NULL,
      direction text NOT NULL,
      lift_distance_meters integer NOT NULL
    );

    CREATE TABLE lift_samples (
      closure_id text PRIMARY KEY,
      bridge_id text NOT NULL,
      recorded_at timestamptz NOT NULL,
      direction text,
      lift_distance_meters integer,
      clearance_ms integer
    );
    CREATE INDEX ON lift_samples (bridge_id, recorded_at);

    CREATE TABLE closure_estimates (
      closure_id text NOT NULL,
      issued_at timestamptz NOT NULL,
      predicted_reopen_at timestamptz,
      prediction_low timestamptz,
      prediction_high timestamptz,
      tracked_reopen_at timestamptz,
      PRIMARY KEY (closure_id, issued_at)
    );
    CREATE INDEX ON closure_estimates (issued_at);

    CREATE TABLE closing_warnings (
      bridge_id text NOT NULL,
      started_at timestamptz NOT NULL,
      source text NOT NULL,
      ended_at timestamptz,
      outcome text,
      closure_id text,
      PRIMARY KEY (bridge_id, started_at)
    );
    CREATE INDEX ON closing_warnings (bridge_id) WHERE ended_at IS NULL;
  `.execute(database);
}
