import { sql } from "kysely";

import type { Database } from "./database";

// A notification has no payload. Each instance reads the committed rows again,
// so a lost or merged notification cannot leave it with a partial state.

/** Inside a transaction, PostgreSQL delivers the notification on commit. */
export async function notifyChange(database: Database): Promise<void> {
  await sql`notify bascule_changes`.execute(database);
}

export async function listenForChanges(connection: Database): Promise<void> {
  await sql`listen bascule_changes`.execute(connection);
}
