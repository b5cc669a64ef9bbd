import { randomBytes } from "node:crypto";

import { Client } from "pg";

import { DATABASE_SERVER_URL, getDatabaseUrl } from "@/dev/databaseAddress";
import {
  createDatabase,
  createPool,
  type Database,
} from "@/server/database/database";
import { migrateDatabase } from "@/server/database/migrateDatabase";

export type TestDatabase = {
  url: string;
  database: Database;
  drop(): Promise<void>;
};

async function runServerStatement(statement: string): Promise<void> {
  const client = new Client(DATABASE_SERVER_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new, migrated database on the server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `bascule_test_${randomBytes(8).toString("hex")}`;
  await runServerStatement(`create database ${name}`);
  const url = getDatabaseUrl(name);
  const database = createDatabase(createPool(url, { max: 4 }));

  async function dropDatabase(): Promise<void> {
    await database.destroy();
    await runServerStatement(`drop database ${name} with (force)`);
  }

  try {
    await migrateDatabase(url);
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  return { url, database, drop: dropDatabase };
}
