import { VESSEL_MESSAGES } from "@bascule/domain/messages/vesselMessages";
import { NAVIGATION_MESSAGES } from "@bascule/domain/messages/navigationMessages";
import {
  DEFAULT_PREFERENCES,
  type NavAppPreference,
} from "@bascule/domain/schemas/preferences";
import type { Vessel } from "@bascule/domain/schemas/vessel";

import {
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import { buildVesselClosure } from "@/dev/builders/trafficBuilders";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";
import type { Scene, SceneSession } from "@/e2e/screenshots/scene";
import { waitForMap } from "@/e2e/support/waitForMap";

const CARLTON_PATH = "/bridge/carlton-st";

async function openSheet(
  session: SceneSession,
  buttonName: string | RegExp,
): Promise<void> {
  // Drawing the map in software would delay the sheet's animation.
  await waitForMap(session);
  await session.page.getByRole("button", { name: buttonName }).click();
  await session.page.getByRole("dialog").waitFor();
}

function buildDetailScene(
  name: string,
  bridgeId: string,
  snapshot = buildSnapshot({ bridges: [buildClosedBridge({ id: bridgeId })] }),
): Scene {
  return {
    name: `crossings-${name}`,
    path: `/bridge/${bridgeId}`,
    snapshot,
    screenHeight: 1400,
    prepare: waitForMap,
  };
}

function buildVesselScene(name: string, vessel: Partial<Vessel>): Scene {
  return {
    name: `vessel-${name}`,
    path: CARLTON_PATH,
    snapshot: buildSnapshot(buildVesselClosure(vessel)),
    prepare: (session) =>
      openSheet(
        session,
        vessel.name === null
          ? VESSEL_MESSAGES[session.locale].unnamed
          : /Northern Lark/,
      ),
  };
}

function buildNavigationScene(
  name: string,
  navApp: NavAppPreference,
  device: Partial<DeviceState> = {},
): Scene {
  return {
    name: `navigate-${name}`,
    path: CARLTON_PATH,
    device,
    storage: {
      "bascule.preferences": {
        version: 1,
        state: { ...DEFAULT_PREFERENCES, navApp },
      },
    },
    prepare: (session) =>
      openSheet(
        session,
        new RegExp(`^${NAVIGATION_MESSAGES[session.locale].navigate}$`),
      ),
  };
}

export const SCENES: Scene[] = [
  buildDetailScene(
    "same-ship",
    "carlton-st",
    buildSnapshot(buildVesselClosure()),
  ),
  buildDetailScene("none", "sainte-catherine"),
  buildDetailScene("rail-only", "cp-railway-7b"),
  buildDetailScene("beauharnois", "st-louis-de-gonzague"),
  buildVesselScene("approaching", {}),
  buildVesselScene("missing-data", {
    name: null,
    type: null,
    speedKn: null,
    headingDeg: null,
  }),
  buildVesselScene("stopped", {
    speedKn: 0,
    lat: 43.208,
    lng: -79.2096,
    reportedAt: getTestInstant(-3),
  }),
  buildVesselScene("out-of-coverage", { reportedAt: getTestInstant(-22) }),
  buildNavigationScene("ask", "ask"),
  buildNavigationScene("default", "waze"),
  buildNavigationScene("missing-default", "waze", {
    installedNavigationApps: ["apple", "google"],
  }),
  buildNavigationScene("android-missing-default", "waze", {
    platform: "android",
    installedNavigationApps: ["google"],
  }),
];
