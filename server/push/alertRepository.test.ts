import { randomUUID } from "node:crypto";

import type { AlertKind, BridgeAlert } from "@bascule/domain/schemas/alert";

import { buildAlert, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { createTestDatabase } from "@/dev/testing/testDatabase";

import type { Database } from "../database/database";
import {
  insertAlert,
  loadPendingAlerts,
  markAlertSent,
  rescheduleAlert,
} from "./alertRepository";

const BRIDGE_ID = "carlton-st";

let database: Database;
let drop: () => Promise<void>;

beforeEach(async () => {
  ({ database, drop } = await createTestDatabase());
});
afterEach(() => drop());

async function addAlert(kind: AlertKind): Promise<BridgeAlert> {
  const alert = buildAlert({ id: randomUUID(), bridgeId: BRIDGE_ID, kind });
  await insertAlert(database, alert, TEST_NOW_MS);
  return alert;
}

test("a new alert supersedes a pending one of its kind", async () => {
  await addAlert("closed");
  const { id } = await addAlert("closed");

  expect(await loadPendingAlerts(database, BRIDGE_ID)).toMatchObject([{ id }]);
});

test("a new alert leaves a pending one of another kind", async () => {
  await addAlert("reopened");
  await addAlert("closing_soon");

  expect(await loadPendingAlerts(database, BRIDGE_ID)).toHaveLength(2);
});

test("a superseded alert starts no further batch", async () => {
  const superseded = await addAlert("closed");
  await addAlert("closed");

  expect(await markAlertSent(database, superseded, TEST_NOW_MS)).toBe(false);
});

test("a superseded alert is not scheduled for a retry", async () => {
  const superseded = await addAlert("closed");
  const { id } = await addAlert("closed");
  const retry = { dueAtMs: TEST_NOW_MS, failureCount: 1 };
  await rescheduleAlert(database, superseded.id, retry);

  expect(await loadPendingAlerts(database, BRIDGE_ID)).toMatchObject([{ id }]);
});
