import {
  buildActivityContent,
  type ActivityContent,
} from "@bascule/domain/activity/activityContent";
import {
  findNextWordingChangeMs,
  getNextActivityPushMs,
  planActivityPush,
  type ActivityPush,
} from "@bascule/domain/alerts/activityUpdates";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import { loadActivityInput } from "./activityInput";
import {
  deleteEndedActivities,
  loadActivities,
  recordSentContent,
  scheduleActivityRetries,
  startActivityPushes,
  type ActivityRow,
} from "./activityRepository";
import { buildPerLocale } from "./buildPerLocale";
import {
  selectByOutcome,
  sendInBatches,
  type AttemptedPush,
  type OutgoingPush,
} from "./pushBatches";
import { buildActivityMessage } from "./pushMessages";
import type { PushContext, PushTask } from "./pushTask";
import { getRetryDelayMs } from "./retryDelay";

type ActivityPlan = {
  activity: ActivityRow;
  content: ActivityContent;
  push: ActivityPush | null;
  /** The time of the activity's next run, unless `push` fails. */
  nextDueAtMs: number;
};

type OutgoingActivityPush = OutgoingPush &
  Pick<ActivityPlan, "activity" | "content"> &
  Pick<ActivityPush, "event">;

function planActivity(
  activity: ActivityRow,
  bridge: Bridge,
  content: ActivityContent,
  nowMs: number,
): ActivityPlan {
  const { sentContent, retryAt } = activity;
  if (retryAt !== null && retryAt.getTime() > nowMs) {
    return { activity, content, push: null, nextDueAtMs: retryAt.getTime() };
  }
  const startedAtMs = activity.startedAt.getTime();
  const push = planActivityPush(
    { startedAtMs, sentContent, hasUnconfirmedPush: retryAt !== null },
    bridge,
    content,
    nowMs,
  );
  const shownContent = push === null && sentContent ? sentContent : content;
  const nextPushMs = getNextActivityPushMs(
    startedAtMs,
    bridge,
    shownContent,
    nowMs,
  );
  // An overdue refresh waits for the next read, and is not a backlog.
  return { activity, content, push, nextDueAtMs: Math.max(nextPushMs, nowMs) };
}

async function prepareActivityPushes(
  context: PushContext,
  bridgeId: string,
  activities: ActivityRow[],
): Promise<{ pushes: OutgoingActivityPush[]; nextDueAtMs: number }> {
  const input = await loadActivityInput(context, bridgeId);
  const { bridge, nowMs } = input;
  const contents = buildPerLocale((locale) =>
    buildActivityContent({ ...input, locale }),
  );
  const plans = activities.map((activity) =>
    planActivity(activity, bridge, contents[activity.locale], nowMs),
  );
  const timestampsByInstallId = await startActivityPushes(
    context.database,
    plans.filter(({ push }) => push !== null).map(({ activity }) => activity),
    nowMs,
  );
  const pushes = plans.flatMap(({ activity, content, push }) => {
    const { installId, activityId, pushToken: token } = activity;
    const timestampSec = timestampsByInstallId.get(installId);
    if (push === null || timestampSec === undefined) return [];
    const message = buildActivityMessage(
      { ...push, activityId, content, timestampSec },
      nowMs,
    );
    return { installId, token, message, activity, content, event: push.event };
  });
  const nextDueAtMs = Math.min(
    findNextWordingChangeMs({ ...input, locale: "en" }),
    ...plans.map((plan) => plan.nextDueAtMs),
  );
  return { pushes, nextDueAtMs };
}

function listActivities(
  pushes: readonly OutgoingActivityPush[],
): ActivityRow[] {
  return pushes.map(({ activity }) => activity);
}

async function recordFinalResults(
  { database }: PushContext,
  pushes: AttemptedPush<OutgoingActivityPush>[],
): Promise<void> {
  // A rejected push would be rejected again, so it counts as sent.
  const sentPushes = selectByOutcome(pushes, "accepted", "rejected");
  const endPushes = sentPushes.filter(({ event }) => event === "end");
  const updatePushes = sentPushes.filter(({ event }) => event === "update");
  await deleteEndedActivities(database, listActivities(endPushes));
  for (const content of new Set(updatePushes.map((push) => push.content))) {
    const group = updatePushes.filter((push) => push.content === content);
    await recordSentContent(database, listActivities(group), content);
  }
}

/** Returns the time of the retry, or `Infinity` when no push needs one. */
async function scheduleRetries(
  { database, clock }: PushContext,
  pushes: AttemptedPush<OutgoingActivityPush>[],
): Promise<number> {
  const failedPushes = selectByOutcome(pushes, "transient_failure");
  if (failedPushes.length === 0) return Infinity;
  const activities = listActivities(failedPushes);
  const retryAtMs =
    clock() +
    getRetryDelayMs(
      failedPushes.map(({ result }) => result),
      Math.min(...activities.map(({ failureCount }) => failureCount)),
    );
  await scheduleActivityRetries(database, activities, retryAtMs);
  return retryAtMs;
}

export const updateActivities: PushTask = async (context, { bridgeId }) => {
  const dueTimesMs: number[] = [];
  await sendInBatches<ActivityRow, OutgoingActivityPush>(context, {
    loadRows: (cursor) => loadActivities(context.database, bridgeId, cursor),
    async preparePushes(activities) {
      const batch = await prepareActivityPushes(context, bridgeId, activities);
      dueTimesMs.push(batch.nextDueAtMs);
      return batch.pushes;
    },
    async recordResults(pushes) {
      await recordFinalResults(context, pushes);
      dueTimesMs.push(await scheduleRetries(context, pushes));
    },
  });
  return Math.min(...dueTimesMs);
};
