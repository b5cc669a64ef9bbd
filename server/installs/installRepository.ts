import type { InstallRegistration } from "@bascule/domain/schemas/install";
import { sql } from "kysely";

import type { Database } from "../database/database";
import { isOneOf } from "../database/isOneOf";

type TokenColumn = "pushToken" | "widgetPushToken";

/** A token belongs to its latest install only, such as after a reinstall. */
export async function releaseToken(
  transaction: Database,
  column: TokenColumn,
  token: string | null,
  newInstallId: string,
): Promise<void> {
  if (token === null) return;
  // Concurrent claims of one token would otherwise violate its unique index.
  await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 1))`.execute(
    transaction,
  );
  await transaction
    .updateTable("installs")
    .set(column, null)
    .where(column, "=", token)
    .where("id", "!=", newInstallId)
    .execute();
}

export async function saveInstall(
  transaction: Database,
  installId: string,
  registration: InstallRegistration,
  nowMs: number,
): Promise<void> {
  const values = { ...registration, lastSeenAt: new Date(nowMs) };
  await releaseToken(transaction, "pushToken", values.pushToken, installId);
  await transaction
    .insertInto("installs")
    .values({ id: installId, ...values })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(values))
    .execute();
}

/** Returns false for an unknown install. A transaction keeps the row locked. */
export async function markInstallSeen(
  database: Database,
  installId: string,
  nowMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("installs")
    .set({ lastSeenAt: new Date(nowMs) })
    .where("id", "=", installId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Every other row of the install is deleted by its foreign key. */
export async function deleteInstall(
  database: Database,
  installId: string,
): Promise<void> {
  await database.deleteFrom("installs").where("id", "=", installId).execute();
}

/** Subscriptions stay, and apply again when the app registers a new token. */
export async function deleteInvalidTokens(
  database: Database,
  tokens: readonly string[],
): Promise<void> {
  if (tokens.length === 0) return;
  for (const column of ["pushToken", "widgetPushToken"] as const) {
    await database
      .updateTable("installs")
      .set(column, null)
      .where(isOneOf(column, tokens))
      .execute();
  }
  await database
    .deleteFrom("liveActivities")
    .where(isOneOf("pushToken", tokens))
    .execute();
}
