import { runMigrations } from "graphile-worker";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { createTestDatabase } from "@/dev/testing/testDatabase";

import type { Database } from "../database/database";
import {
  completeTaskRun,
  loadDueTasks,
  requestPushTask,
  type PushTaskKey,
} from "./pushTaskRepository";

const TASK: PushTaskKey = { name: "send_alerts", bridgeId: "carlton-st" };

let database: Database;
let drop: () => Promise<void>;

beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  ({ database, drop } = testDatabase);
  await runMigrations({ connectionString: testDatabase.url });
});
afterEach(() => drop());

async function startRun() {
  await requestPushTask(database, TASK, TEST_NOW_MS);
  const [run] = await loadDueTasks(database, TEST_NOW_MS);
  return run;
}

test("a run that leaves nothing to do finishes the task", async () => {
  await completeTaskRun(database, TASK.name, await startRun(), Infinity);

  expect(await loadDueTasks(database, TEST_NOW_MS)).toEqual([]);
});

test("a request that arrives during a run keeps the task due", async () => {
  const run = await startRun();
  await requestPushTask(database, TASK, TEST_NOW_MS);
  await completeTaskRun(database, TASK.name, run, Infinity);

  expect(await loadDueTasks(database, TEST_NOW_MS)).toMatchObject([TASK]);
});
