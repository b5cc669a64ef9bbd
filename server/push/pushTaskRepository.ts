import { sql } from "kysely";

import type { Database } from "../database/database";
import type { PushTaskName } from "../installs/tables";
import type { PushTaskRun } from "./pushTask";

export const PUSH_JOB_IDENTIFIER = "run_push_task";

export type PushTaskKey = { name: PushTaskName; bridgeId: string };

/** `Infinity` means that nothing is due, which is stored as null. */
export function convertDueTime(dueAtMs: number): Date | null {
  return Number.isFinite(dueAtMs) ? new Date(dueAtMs) : null;
}

export function formatTaskKey({ name, bridgeId }: PushTaskKey): string {
  return `${name}:${bridgeId}`;
}

/** At most one job per `jobKey` waits. A locked job does not block a new one. */
export async function addJob(
  database: Database,
  identifier: string,
  jobKey: string,
  payload: object,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${identifier},
      ${JSON.stringify(payload)}::json,
      job_key => ${jobKey},
      job_key_mode => 'preserve_run_at'
    )
  `.execute(database);
}

export function addPushJob(
  database: Database,
  key: PushTaskKey,
): Promise<void> {
  return addJob(database, PUSH_JOB_IDENTIFIER, formatTaskKey(key), key);
}

/** Makes the task due. In a transaction, it runs only after the commit. */
export async function requestPushTask(
  database: Database,
  key: PushTaskKey,
  nowMs: number,
): Promise<void> {
  const dueAt = new Date(nowMs);
  await database
    .insertInto("pushTasks")
    .values({ ...key, dueAt })
    .onConflict((conflict) =>
      conflict.columns(["name", "bridgeId"]).doUpdateSet((row) => ({
        dueAt,
        revision: row("pushTasks.revision", "+", 1),
        runCount: 0,
      })),
    )
    .execute();
  await addPushJob(database, key);
}

/** The oldest first. */
export function loadDueTasks(database: Database, nowMs: number) {
  return database
    .selectFrom("pushTasks")
    .select(["name", "bridgeId", "dueAt", "revision", "runCount"])
    .where("dueAt", "<=", new Date(nowMs))
    .$narrowType<{ dueAt: Date }>()
    .orderBy("dueAt")
    .execute();
}

/** Returns false, and changes nothing, after a newer request for the task. */
export async function completeTaskRun(
  database: Database,
  name: PushTaskName,
  run: PushTaskRun,
  nextDueAtMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("pushTasks")
    .set({ dueAt: convertDueTime(nextDueAtMs), runCount: run.runCount + 1 })
    .where("name", "=", name)
    .where("bridgeId", "=", run.bridgeId)
    .where("revision", "=", run.revision)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
