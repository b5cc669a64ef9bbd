import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";

import {
  buildBridge,
  buildClosedBridge,
  buildClosure,
  buildSnapshot,
  buildVessel,
  getTestInstant,
} from "@/dev/builders/domainBuilders";

import type { Scene } from "../scene";

const VESSEL = buildVessel();

const PAST_CLOSURES = [
  { minuteOffset: -103, durationSec: 14 * 60 },
  { minuteOffset: -302, durationSec: 11 * 60 },
  { minuteOffset: -567, durationSec: 19 * 60 },
  { minuteOffset: -849, durationSec: null },
  { minuteOffset: -2514, durationSec: 13 * 60 },
];

function buildHistory(bridgeId: string): ClosureRecord[] {
  return PAST_CLOSURES.map(({ minuteOffset, durationSec }) =>
    buildClosure({
      bridgeId,
      startedAt: getTestInstant(minuteOffset),
      durationSec,
    }),
  );
}

function buildScene(
  state: string,
  bridge: Bridge,
  recentClosures = buildHistory(bridge.id),
): Scene {
  return {
    name: `detail-${state}`,
    path: `/bridge/${bridge.id}`,
    snapshot: buildSnapshot({
      bridges: [bridge],
      vessels: [VESSEL],
      recentClosures,
    }),
  };
}

const CLOSED_BRIDGE = buildClosedBridge({ causeVesselMmsi: VESSEL.mmsi });

const CLOSING_BRIDGE = buildBridge({
  status: "closing_soon",
  statusChangedAt: getTestInstant(-2),
  closingEtaAt: getTestInstant(4),
  usualMinutes: [13, 19],
  causeVesselMmsi: VESSEL.mmsi,
});

export const SCENES: Scene[] = [
  buildScene("closed", CLOSED_BRIDGE),
  { ...buildScene("whole-page", CLOSED_BRIDGE), screenHeight: 1500 },
  buildScene(
    "open",
    buildBridge({
      usualMinutes: [11, 16],
      nextLiftAt: getTestInstant(51),
      maintenanceWindows: [
        { startsAt: getTestInstant(2866), endsAt: getTestInstant(3346) },
      ],
    }),
  ),
  buildScene("closing-soon", CLOSING_BRIDGE),
  buildScene("closing-no-time", {
    ...buildBridge({ id: "clarence-st", usualMinutes: [9, 12] }),
    status: "closing_soon",
    statusChangedAt: getTestInstant(0),
  }),
  buildScene(
    "tracked",
    buildClosedBridge({
      id: "glendale-ave",
      trackedReopenAt: getTestInstant(4),
    }),
  ),
  buildScene(
    "any-minute",
    buildClosedBridge({
      closedAt: getTestInstant(-14),
      predictionLow: getTestInstant(-3),
      predictedReopenAt: getTestInstant(-1),
      predictionHigh: getTestInstant(2),
    }),
  ),
  buildScene(
    "overdue",
    buildClosedBridge({
      id: "victoria-downstream",
      closedAt: getTestInstant(-22),
      predictionLow: getTestInstant(-11),
      predictionHigh: getTestInstant(-6),
      isOverdue: true,
    }),
  ),
  buildScene(
    "lowering",
    buildClosedBridge({
      closurePhase: "lowering",
      trackedReopenAt: getTestInstant(2),
    }),
  ),
  buildScene(
    "no-estimate",
    buildClosedBridge({
      id: "sainte-catherine",
      closurePhase: "raising",
      predictedReopenAt: null,
      predictionLow: null,
      predictionHigh: null,
      usualMinutes: null,
    }),
    [],
  ),
  buildScene(
    "maintenance",
    buildClosedBridge({
      id: "main-st",
      closedAt: getTestInstant(-4400),
      closurePhase: null,
      closureReason: "maintenance",
      maintenanceWindows: [
        { startsAt: getTestInstant(-4394), endsAt: getTestInstant(14_926) },
      ],
    }),
  ),
  buildScene(
    "maintenance-no-end",
    buildClosedBridge({
      id: "st-louis-de-gonzague",
      closurePhase: null,
      closureReason: "maintenance",
    }),
  ),
  buildScene("unknown", buildBridge({ updatedAt: getTestInstant(-8) })),
  buildScene("rail-only", buildBridge({ id: "cp-railway-7a" }), []),
  {
    name: "detail-crash-recovery",
    snapshot: buildSnapshot({ bridges: [CLOSED_BRIDGE] }),
    async prepare({ page }) {
      // Bridge detail formats a distance with this method, and the list does not.
      await page.evaluate(
        "Number.prototype.toLocaleString = () => { throw new Error('Scripted failure') }; undefined",
      );
      await page.getByRole("button", { name: /Carlton/ }).click();
    },
  },
  { name: "detail-not-found", path: "/bridge/no-such-bridge" },
  {
    name: "detail-loading",
    path: "/bridge/carlton-st",
    availability: "hanging",
  },
];
