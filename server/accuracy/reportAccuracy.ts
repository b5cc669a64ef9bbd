import { parseArgs } from "node:util";

import { DAY_MS } from "@bascule/domain/time/durations";
import { z } from "zod";

import { createDatabase, createPool } from "../database/database";
import { buildAccuracyReport } from "./accuracyReport";
import { loadAccuracyRecords } from "./accuracyRepository";

const DEFAULT_DAY_COUNT = 90;

const optionsSchema = z.object({
  DATABASE_URL: z.url(),
  days: z.coerce.number().int().positive().default(DEFAULT_DAY_COUNT),
});

async function reportAccuracy(): Promise<void> {
  const { values } = parseArgs({ options: { days: { type: "string" } } });
  const { DATABASE_URL, days } = optionsSchema.parse({
    DATABASE_URL: process.env.DATABASE_URL,
    days: values.days,
  });
  const database = createDatabase(createPool(DATABASE_URL));
  try {
    const sinceMs = Date.now() - days * DAY_MS;
    const records = await loadAccuracyRecords(database, sinceMs);
    for (const [title, table] of Object.entries(buildAccuracyReport(records))) {
      console.log(`\n${title} (last ${days} days)`);
      console.table(table);
    }
  } finally {
    await database.destroy();
  }
}

reportAccuracy().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error);
  process.exitCode = 1;
});
