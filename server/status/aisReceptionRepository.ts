import type { Database } from "../database/database";

// Only the ingesting instance receives AIS. The others learn its state here.

export async function saveLastAisMessageTime(
  database: Database,
  timeMs: number,
): Promise<void> {
  const row = { lastMessageAt: new Date(timeMs) };
  await database
    .insertInto("aisReception")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

export async function loadLastAisMessageTimeMs(
  database: Database,
): Promise<number | null> {
  const row = await database
    .selectFrom("aisReception")
    .select("lastMessageAt")
    .executeTakeFirst();
  return row?.lastMessageAt.getTime() ?? null;
}
