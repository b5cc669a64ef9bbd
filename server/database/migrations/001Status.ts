import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table bridge_states (
      bridge_id text primary key,
      version integer not null,
      state jsonb not null
    );

    create table closures (
      id text primary key,
      bridge_id text not null,
      started_at timestamptz not null,
      ended_at timestamptz,
      duration_sec integer,
      vessel_mmsi text,
      reason text not null check (reason in ('vessel', 'maintenance'))
    );
    create index closures_by_bridge on closures (bridge_id, started_at desc);

    create table ais_reception (
      id boolean primary key default true check (id),
      last_message_at timestamptz not null
    );
  `.execute(database);
}
