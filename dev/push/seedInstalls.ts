import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { sql } from "kysely";

import type { Database } from "@/server/database/database";

/** Inserts `installCount` installs, spread over the locales. Returns their ids. */
export async function seedInstalls(
  database: Database,
  installCount: number,
  platform: DevicePlatform = "ios",
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into installs (id, platform, locale, push_token, last_seen_at)
    select
      gen_random_uuid(),
      ${platform},
      (array['en', 'fr', 'es'])[1 + number % 3],
      encode(sha256(uuid_send(gen_random_uuid())), 'hex'),
      now()
    from generate_series(1, ${installCount}::integer) as number
    returning id
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function seedSubscriptions(
  database: Database,
  bridgeId: string,
  installIds: readonly string[],
): Promise<void> {
  await sql`
    insert into subscriptions (bridge_id, install_id, includes_closing_soon, created_at)
    select ${bridgeId}, unnest(${installIds}::uuid[]), false, 'epoch'
  `.execute(database);
}

export async function seedActivities(
  database: Database,
  bridgeId: string,
  installIds: readonly string[],
): Promise<void> {
  await sql`
    insert into live_activities (install_id, bridge_id, activity_id, push_token, started_at)
    select id, ${bridgeId}, gen_random_uuid(), encode(sha512(uuid_send(id)), 'hex'), now()
    from unnest(${installIds}::uuid[]) as id
  `.execute(database);
}
