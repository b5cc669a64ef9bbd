import { ALERT_OPTION_MESSAGES } from "@bascule/domain/messages/alertOptionMessages";
import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import { DEFAULT_SCHEDULE } from "@bascule/domain/subscriptions/scheduleEditing";
import {
  DEFAULT_SUBSCRIPTION_OPTIONS,
  type Subscription,
} from "@bascule/domain/subscriptions/subscription";
import { randomUUID } from "node:crypto";

import {
  buildAlert,
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
} from "@/dev/builders/domainBuilders";

import type { Scene, SceneSession } from "../scene";
import { waitForSheet } from "../waitForSheet";

const DAY_MINUTES = 24 * 60;
const LIVE_BRIDGE_IDS = ["victoria-upstream", "main-st", "larocque"];

function buildSubscription(
  bridgeId: string,
  overrides: Partial<Subscription> = {},
): Subscription {
  return {
    id: randomUUID(),
    bridgeId,
    enabled: true,
    createdAt: getTestInstant(-DAY_MINUTES),
    options: DEFAULT_SUBSCRIPTION_OPTIONS,
    ...overrides,
  };
}

function buildPastAlert(ageMinutes: number, overrides: Partial<BridgeAlert>) {
  return buildAlert({
    id: randomUUID(),
    occurredAt: getTestInstant(-ageMinutes),
    expectedAt: getTestInstant(13 - ageMinutes),
    ...overrides,
  });
}

function buildStorage(key: string, value: unknown) {
  return { [`bascule.${key}`]: { version: 1, state: value } };
}

const SUBSCRIPTIONS = buildStorage("subscriptions", {
  subscriptions: [
    buildSubscription("carlton-st"),
    buildSubscription("main-st", {
      options: { includesClosingSoon: true, schedule: DEFAULT_SCHEDULE },
    }),
    buildSubscription("larocque", { enabled: false }),
  ],
});

const HISTORY = buildStorage("alertLog", {
  alerts: [
    buildPastAlert(6, { vesselName: "Northern Lark" }),
    buildPastAlert(89, { kind: "reopened", durationSec: 840 }),
    buildPastAlert(103, {}),
    buildPastAlert(DAY_MINUTES - 26, {
      bridgeId: "main-st",
      kind: "reopened",
      durationSec: 1020,
      isClosingAgain: true,
    }),
    buildPastAlert(DAY_MINUTES, { bridgeId: "main-st", kind: "closing_soon" }),
    buildPastAlert(3 * DAY_MINUTES, { isMaintenance: true, expectedAt: null }),
  ],
});

const SUBSCRIBED = {
  path: "/alerts",
  device: { notificationPermission: "granted" },
  storage: { ...SUBSCRIPTIONS, ...HISTORY },
} satisfies Partial<Scene>;

const CLOSURES = buildSnapshot({
  bridges: [
    buildClosedBridge(),
    buildClosedBridge({ id: "victoria-upstream" }),
    buildBridge({
      id: "main-st",
      status: "closing_soon",
      closingEtaAt: getTestInstant(4),
    }),
    buildClosedBridge({ id: "larocque", predictedReopenAt: null }),
  ],
});

const CLOSED_BRIDGE = { path: "/bridge/carlton-st", snapshot: CLOSURES };

const THREE_LIVE_VIEWS = {
  snapshot: CLOSURES,
  device: {
    activities: LIVE_BRIDGE_IDS.map((bridgeId) => ({
      activityId: bridgeId,
      pushToken: bridgeId,
      props: "{}",
      staleAtMs: null,
      dismissAtMs: null,
    })),
  },
  storage: buildStorage("liveViews", {
    liveViews: LIVE_BRIDGE_IDS.map((bridgeId) => ({
      activityId: bridgeId,
      bridgeId,
      startedAt: getTestInstant(-3),
      pushToken: bridgeId,
    })),
  }),
};

function getRow({ page }: SceneSession, bridgeName: RegExp) {
  return page.getByRole("button", { name: bridgeName }).first();
}

function pressNotify({ page, locale }: SceneSession) {
  const name = ALERT_SCREEN_MESSAGES[locale].notify;
  return page.getByRole("switch", { name }).click();
}

function pressFollowLive({ page, locale }: SceneSession) {
  const name = LIVE_VIEW_MESSAGES[locale].followLive;
  return page.getByRole("button", { name }).click();
}

/** Runs `press`, then waits for the sheet that it opens. */
function openSheet(press: (session: SceneSession) => Promise<void>) {
  return async (session: SceneSession) => {
    await press(session);
    await waitForSheet(session.page);
  };
}

export const SCENES: Scene[] = [
  { name: "alerts-empty", path: "/alerts" },
  { name: "alerts-history", ...SUBSCRIBED },
  { name: "alerts-no-history", ...SUBSCRIBED, storage: SUBSCRIPTIONS },
  { name: "alerts-no-subscriptions", ...SUBSCRIBED, storage: HISTORY },
  {
    name: "alerts-denied-empty",
    path: "/alerts",
    device: { notificationPermission: "denied" },
  },
  {
    name: "alerts-denied",
    ...SUBSCRIBED,
    device: { notificationPermission: "denied" },
  },
  {
    name: "alerts-pending",
    ...SUBSCRIBED,
    device: { notificationPermission: "granted", isOnline: false },
  },
  { name: "alerts-live-views", path: "/alerts", ...THREE_LIVE_VIEWS },
  {
    name: "alerts-swiped",
    ...SUBSCRIBED,
    async prepare(session) {
      const { mouse } = session.page;
      const box = await getRow(session, /Carlton/).boundingBox();
      if (!box) throw new Error("The Carlton St row is not visible");
      const y = box.y + box.height / 2;
      await mouse.move(box.x + box.width - 10, y);
      await mouse.down();
      await mouse.move(box.x + 10, y, { steps: 12 });
      await mouse.up();
    },
  },
  {
    name: "alerts-options",
    ...SUBSCRIBED,
    prepare: openSheet((session) => getRow(session, /Carlton/).click()),
  },
  {
    name: "alerts-options-schedule",
    ...SUBSCRIBED,
    prepare: openSheet((session) => getRow(session, /Main/).click()),
  },
  {
    name: "alerts-options-overnight",
    ...SUBSCRIBED,
    screenHeight: 1100,
    storage: buildStorage("subscriptions", {
      subscriptions: [
        buildSubscription("main-st", {
          options: {
            includesClosingSoon: false,
            schedule: {
              weekdays: [5, 6],
              timeRanges: [{ startMinute: 1290, endMinute: 120 }],
            },
          },
        }),
      ],
    }),
    async prepare(session) {
      await getRow(session, /Main/).click();
      await waitForSheet(session.page);
      const name = ALERT_OPTION_MESSAGES[session.locale].rangeEnd(1);
      await session.page.getByRole("button", { name }).click();
    },
  },
  { name: "notify-on", ...CLOSED_BRIDGE, prepare: pressNotify },
  {
    name: "notify-pending",
    ...CLOSED_BRIDGE,
    async prepare(session) {
      await session.page.getByRole("switch").waitFor();
      await session.updateDevice({ isOnline: false });
      await pressNotify(session);
    },
  },
  {
    name: "notify-refused",
    ...CLOSED_BRIDGE,
    device: { notificationPromptAnswer: "denied" },
    prepare: openSheet(pressNotify),
  },
  { name: "follow-live-running", ...CLOSED_BRIDGE, prepare: pressFollowLive },
  {
    name: "follow-live-limit",
    ...CLOSED_BRIDGE,
    ...THREE_LIVE_VIEWS,
    prepare: openSheet(pressFollowLive),
  },
  {
    name: "follow-live-disabled",
    ...CLOSED_BRIDGE,
    device: { areLiveActivitiesEnabled: false },
    prepare: openSheet(pressFollowLive),
  },
  {
    name: "follow-live-refused-android",
    ...CLOSED_BRIDGE,
    device: { platform: "android", notificationPromptAnswer: "denied" },
    prepare: openSheet(pressFollowLive),
  },
];
