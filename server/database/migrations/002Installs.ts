import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table installs (
      id uuid primary key,
      platform text not null,
      locale text not null,
      push_token text unique,
      widget_push_token text unique,
      last_seen_at timestamptz not null
    );

    create table subscriptions (
      bridge_id text not null,
      install_id uuid not null references installs on delete cascade,
      includes_closing_soon boolean not null,
      schedule jsonb,
      created_at timestamptz not null,
      last_alert_kind text,
      is_awaiting_reopening boolean not null default false,
      primary key (bridge_id, install_id)
    );
    create index on subscriptions (install_id);

    create table alerts (
      id uuid primary key,
      bridge_id text not null,
      kind text not null,
      content jsonb not null,
      occurred_at timestamptz not null,
      first_sent_at timestamptz,
      due_at timestamptz,
      failure_count integer not null default 0
    );
    create index on alerts (bridge_id, kind);

    create table alert_deliveries (
      alert_id uuid not null references alerts on delete cascade,
      install_id uuid not null references installs on delete cascade,
      is_accepted boolean not null,
      primary key (alert_id, install_id)
    );
    create index on alert_deliveries (install_id);

    create table live_activities (
      install_id uuid not null references installs on delete cascade,
      bridge_id text not null,
      activity_id text not null,
      push_token text not null,
      started_at timestamptz not null,
      sent_content jsonb,
      timestamp_sec double precision not null default 0,
      retry_at timestamptz,
      failure_count integer not null default 0,
      primary key (bridge_id, install_id),
      unique (install_id, activity_id)
    );

    create table widget_subscriptions (
      bridge_id text not null,
      install_id uuid not null references installs on delete cascade,
      pushed_revision integer not null default 0,
      primary key (bridge_id, install_id)
    );
    create index on widget_subscriptions (install_id);

    create table push_tasks (
      name text not null,
      bridge_id text not null,
      due_at timestamptz,
      revision integer not null default 1,
      run_count integer not null default 0,
      primary key (name, bridge_id)
    );
  `.execute(database);
}
