import { selectAlertRecipients } from "@bascule/domain/alerts/alertRecipients";
import { decideAlertAction } from "@bascule/domain/alerts/alertTiming";
import { refreshAlert } from "@bascule/domain/alerts/bridgeAlert";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import {
  loadPendingAlerts,
  markAlertSent,
  rescheduleAlert,
  type PendingAlertRow,
} from "./alertRepository";
import { buildPerLocale } from "./buildPerLocale";
import {
  loadPendingSubscribers,
  markDeliveriesStarted,
  recordAcceptedDeliveries,
  recordRejectedDeliveries,
  type SubscriberRow,
} from "./deliveryRepository";
import {
  listInstallIds,
  selectByOutcome,
  sendInBatches,
  type AttemptedPush,
  type OutgoingPush,
} from "./pushBatches";
import { buildAlertMessage } from "./pushMessages";
import {
  loadCommittedBridge,
  type PushContext,
  type PushTask,
} from "./pushTask";
import { getRetryDelayMs } from "./retryDelay";

function decideAction(alert: PendingAlertRow, bridge: Bridge, nowMs: number) {
  const pendingAlert = {
    kind: alert.kind,
    occurredAtMs: alert.occurredAt.getTime(),
    previousSentAtMs: alert.previousSentAt?.getTime() ?? null,
  };
  return decideAlertAction(pendingAlert, bridge, nowMs);
}

/** Null when the status no longer allows `row` to be sent. */
async function prepareAlertPushes(
  context: PushContext,
  row: PendingAlertRow,
  subscribers: SubscriberRow[],
): Promise<OutgoingPush[] | null> {
  const { database, clock } = context;
  const bridge = await loadCommittedBridge(context, row.bridgeId);
  const nowMs = clock();
  const decision = decideAction(row, bridge, nowMs);
  if (decision.action !== "send") return null;

  const alert = refreshAlert(row.content, bridge, nowMs);
  const recipients = selectAlertRecipients(
    subscribers,
    alert,
    decision.isRepeat,
  );
  if (recipients.length === 0) return [];
  if (!(await markAlertSent(database, alert, nowMs))) return null;
  await markDeliveriesStarted(database, alert, listInstallIds(recipients));
  const messages = buildPerLocale((locale) =>
    buildAlertMessage(alert, locale, nowMs),
  );
  return recipients.map(({ installId, pushToken, locale }) => ({
    installId,
    token: pushToken,
    message: messages[locale],
  }));
}

async function recordAlertResults(
  { database }: PushContext,
  { content }: PendingAlertRow,
  pushes: AttemptedPush<OutgoingPush>[],
): Promise<void> {
  const acceptedIds = listInstallIds(selectByOutcome(pushes, "accepted"));
  const rejectedIds = listInstallIds(selectByOutcome(pushes, "rejected"));
  await recordAcceptedDeliveries(database, content, acceptedIds);
  await recordRejectedDeliveries(database, content, rejectedIds);
}

type AlertProgress = { dueAtMs: number; failureCount: number };

async function sendToSubscribers(
  context: PushContext,
  alert: PendingAlertRow,
): Promise<AlertProgress> {
  const { database, clock } = context;
  const { failureCount } = alert;
  let isInterrupted = false;
  const results = await sendInBatches(context, {
    loadRows: async (cursor) =>
      isInterrupted ? [] : loadPendingSubscribers(database, alert, cursor),
    async preparePushes(subscribers) {
      const pushes = await prepareAlertPushes(context, alert, subscribers);
      if (pushes === null) isInterrupted = true;
      return pushes ?? [];
    },
    recordResults: (pushes) => recordAlertResults(context, alert, pushes),
  });
  // The next run decides whether an interrupted alert waits or is discarded.
  if (isInterrupted) return { dueAtMs: clock(), failureCount };
  const retryDelayMs = getRetryDelayMs(results, failureCount);
  return {
    dueAtMs: clock() + retryDelayMs,
    failureCount: failureCount + Number(Number.isFinite(retryDelayMs)),
  };
}

async function advanceAlert(
  context: PushContext,
  alert: PendingAlertRow,
): Promise<AlertProgress> {
  const { failureCount } = alert;
  const bridge = await loadCommittedBridge(context, alert.bridgeId);
  const nowMs = context.clock();
  const decision = decideAction(alert, bridge, nowMs);
  if (decision.action === "discard") return { dueAtMs: Infinity, failureCount };
  const dueAtMs = alert.dueAt.getTime();
  if (dueAtMs > nowMs) return { dueAtMs, failureCount };
  switch (decision.action) {
    case "send":
      return sendToSubscribers(context, alert);
    case "delay":
      return { dueAtMs: decision.untilMs, failureCount };
    case "await_status":
      return { dueAtMs: nowMs, failureCount };
  }
}

export const sendAlerts: PushTask = async (context, { bridgeId }) => {
  let nextDueAtMs = Infinity;
  for (const alert of await loadPendingAlerts(context.database, bridgeId)) {
    const progress = await advanceAlert(context, alert);
    await rescheduleAlert(context.database, alert.id, progress);
    nextDueAtMs = Math.min(nextDueAtMs, progress.dueAtMs);
  }
  return nextDueAtMs;
};
