import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import {
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
} from "@/dev/builders/domainBuilders";

import type { Scene } from "../scene";

const FOLLOWS_STORAGE = {
  "bascule.follows": {
    version: 1,
    state: { bridgeIds: ["carlton-st", "highway-20"] },
  },
};

const MORNING_SNAPSHOT = buildSnapshot({
  bridges: [
    buildClosedBridge(),
    buildBridge({ id: "lakeshore-rd", statusChangedAt: getTestInstant(-38) }),
    buildBridge({
      id: "queenston-st",
      status: "closing_soon",
      statusChangedAt: getTestInstant(-2),
      closingEtaAt: getTestInstant(9),
    }),
    buildBridge({
      id: "glendale-ave",
      statusChangedAt: getTestInstant(-70),
      nextLiftAt: getTestInstant(41),
    }),
    buildClosedBridge({
      id: "main-st",
      closedAt: getTestInstant(-4400),
      closureReason: "maintenance",
      maintenanceWindows: [
        { startsAt: getTestInstant(-4400), endsAt: getTestInstant(14_000) },
      ],
    }),
  ],
});

const EVERY_STATE_SNAPSHOT = buildSnapshot({
  bridges: [
    buildClosedBridge({
      id: "lakeshore-rd",
      predictedReopenAt: getTestInstant(-1),
    }),
    buildClosedBridge({ closedAt: getTestInstant(-24), isOverdue: true }),
    buildClosedBridge({
      id: "queenston-st",
      closurePhase: "lowering",
      trackedReopenAt: getTestInstant(2),
    }),
    buildClosedBridge({ id: "glendale-ave", predictedReopenAt: null }),
    buildClosedBridge({ id: "highway-20", closureReason: "maintenance" }),
    buildBridge({
      id: "main-st",
      status: "closing_soon",
      statusChangedAt: getTestInstant(0),
    }),
    buildBridge({ id: "mellanby-ave", status: "unknown" }),
    buildClosedBridge({ id: "victoria-downstream" }),
    buildClosedBridge({ id: "st-louis-de-gonzague" }),
    buildClosedBridge({ id: "cp-railway-7a" }),
  ],
});

export const SCENES: Scene[] = [
  {
    name: "bridges-list",
    snapshot: MORNING_SNAPSHOT,
    storage: FOLLOWS_STORAGE,
  },
  {
    name: "bridges-every-state",
    snapshot: EVERY_STATE_SNAPSHOT,
    screenHeight: 1650,
  },
  {
    name: "bridges-region",
    snapshot: MORNING_SNAPSHOT,
    prepare: ({ page }) => page.getByRole("tab", { name: "Kahnawake" }).click(),
  },
  {
    name: "bridges-offline",
    snapshot: MORNING_SNAPSHOT,
    storage: FOLLOWS_STORAGE,
    async prepare({ page, updateDevice }) {
      await page.getByTestId("status-symbol-closed").first().waitFor();
      await updateDevice({ isOnline: false });
      await page.clock.fastForward(8 * MINUTE_MS);
    },
  },
  {
    name: "bridges-stale-region",
    snapshot: buildSnapshot({
      bridges: ["main-st", "mellanby-ave", "clarence-st"].map((id) =>
        buildBridge({ id, updatedAt: getTestInstant(-7) }),
      ),
    }),
  },
  { name: "bridges-loading", availability: "hanging" },
  { name: "bridges-first-launch-offline", device: { isOnline: false } },
  { name: "bridges-server-error", availability: "failing" },
  {
    name: "bridges-nearest-unavailable",
    device: { locationPromptAnswer: "denied" },
    prepare: ({ page, locale }) =>
      page
        .getByRole("button", { name: BRIDGE_LIST_MESSAGES[locale].nearest })
        .click(),
  },
];
