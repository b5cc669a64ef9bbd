import { Migrator } from "kysely";

import { createDatabase, createPool } from "./database";
import * as status from "./migrations/001Status";
import * as installs from "./migrations/002Installs";
import * as vessels from "./migrations/003Vessels";

/** Listed statically, so that the bundled server contains them. */
const MIGRATIONS = {
  "001Status": status,
  "002Installs": installs,
  "003Vessels": vessels,
};

/** Kysely holds a lock while it migrates, so instances can start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(createPool(databaseUrl));
  try {
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest();
    if (error) throw error;
  } finally {
    await database.destroy();
  }
}
