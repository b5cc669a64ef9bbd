import { randomUUID } from "node:crypto";

import { createAlert } from "@bascule/domain/alerts/bridgeAlert";

import type { Database } from "../database/database";
import type { BridgeChange } from "../status/bridgeChange";
import { insertAlert } from "./alertRepository";
import { requestPushTask } from "./pushTaskRepository";

async function enqueueChange(
  transaction: Database,
  change: BridgeChange,
  nowMs: number,
): Promise<void> {
  const { id: bridgeId, status } = change.state.bridge;
  const alert = createAlert(randomUUID(), change, nowMs);
  if (alert !== null) {
    await insertAlert(transaction, alert, nowMs);
    await requestPushTask(
      transaction,
      { name: "send_alerts", bridgeId },
      nowMs,
    );
  }
  await requestPushTask(
    transaction,
    { name: "update_activities", bridgeId },
    nowMs,
  );
  // The system budgets widget reloads, so an estimate change does not use one.
  if (status !== change.previous.bridge.status) {
    await requestPushTask(
      transaction,
      { name: "reload_widgets", bridgeId },
      nowMs,
    );
  }
}

/** Call in the transaction that saves `changes`, so both commit or neither does. */
export async function enqueuePushJobs(
  transaction: Database,
  changes: readonly BridgeChange[],
  nowMs: number,
): Promise<void> {
  for (const change of changes) {
    await enqueueChange(transaction, change, nowMs);
  }
}
