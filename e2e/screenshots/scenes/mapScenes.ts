import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import type { CanalId } from "@bascule/domain/map/cameraPresets";
import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import {
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  buildVessel,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import type { Scene, SceneSession } from "@/e2e/screenshots/scene";
import { waitForMap } from "@/e2e/support/waitForMap";

const VANCOUVER = { lat: 49.28, lng: -123.12 };

const SNAPSHOT = buildSnapshot({
  bridges: [
    buildClosedBridge({ causeVesselMmsi: "316000001" }),
    buildBridge({
      id: "main-st",
      status: "closing_soon",
      statusChangedAt: getTestInstant(-2),
      closingEtaAt: getTestInstant(4),
      causeVesselMmsi: "316000003",
    }),
    buildClosedBridge({ id: "victoria-upstream" }),
    buildClosedBridge({ id: "cp-railway-7a" }),
    buildBridge({ id: "larocque", status: "unknown" }),
  ],
  vessels: [
    buildVessel(),
    buildVessel({
      mmsi: "316000002",
      name: "Juniper Bay",
      lat: 43.04,
      lng: -79.2124,
      headingDeg: 1,
    }),
    buildVessel({
      mmsi: "316000003",
      name: "Amber Tern",
      type: "tanker",
      lat: 42.915,
      lng: -79.2426,
      headingDeg: 190,
    }),
    buildVessel({
      mmsi: "316000004",
      name: null,
      type: null,
      lat: 43.208,
      lng: -79.2096,
      headingDeg: null,
      speedKn: null,
    }),
    buildVessel({
      mmsi: "316000005",
      name: "Belle Anse",
      lat: 45.4475,
      lng: -73.5013,
      headingDeg: 358,
    }),
    buildVessel({
      mmsi: "316000006",
      name: "Cap Lumière",
      lat: 45.2496,
      lng: -73.9739,
      headingDeg: 226,
    }),
  ],
});

async function pressButton(session: SceneSession, name: string): Promise<void> {
  await waitForMap(session);
  // A pin can cover the centre of a ship, which a real click would then miss.
  await session.page
    .getByRole("button", { name })
    .first()
    .dispatchEvent("click");
  await waitForMap(session);
}

function showCanal(canalId: CanalId): Scene["prepare"] {
  return (session) =>
    pressButton(session, MAP_MESSAGES[session.locale].canalNames[canalId]);
}

function pressPin(bridgeId: string): Scene["prepare"] {
  return (session) =>
    pressButton(
      session,
      findCatalogBridge(bridgeId)?.names[session.locale] ?? bridgeId,
    );
}

function buildScene(name: string, overrides: Partial<Scene> = {}): Scene {
  return {
    name: `map-${name}`,
    path: "/map",
    snapshot: SNAPSHOT,
    prepare: waitForMap,
    ...overrides,
  };
}

function buildBridgeScene(bridgeId: string): Scene {
  return buildScene(`at-${bridgeId}`, { path: `/map?bridgeId=${bridgeId}` });
}

export const SCENES: Scene[] = [
  buildScene("near-driver"),
  buildScene("welland", { prepare: showCanal("welland") }),
  buildScene("montreal", { prepare: showCanal("montreal") }),
  buildScene("location-denied", { device: { locationPromptAnswer: "denied" } }),
  buildScene("callout", { prepare: pressPin("carlton-st") }),
  buildScene("callout-7a-7b", {
    device: { position: { lat: 45.4, lng: -73.67 } },
    prepare: pressPin("cp-railway-7a"),
  }),
  buildScene("location-unavailable", { device: { position: null } }),
  buildScene("location-far", { device: { position: VANCOUVER } }),
  buildScene("no-ship-positions", {
    snapshot: buildSnapshot(),
    hasVesselPositions: false,
    device: { position: { lat: 45.42, lng: -73.55 } },
  }),
  buildScene("offline", {
    async prepare(session) {
      await waitForMap(session);
      await session.updateDevice({ isOnline: false });
      await session.page.clock.fastForward(6 * MINUTE_MS);
    },
  }),
  buildScene("loading", { availability: "hanging", prepare: undefined }),
  buildScene("unreachable", { availability: "failing", prepare: undefined }),
  buildScene("vessel-sheet", {
    prepare: (session) => pressButton(session, "Northern Lark"),
  }),
  ...[
    "queenston-st",
    "mellanby-ave",
    "victoria-upstream",
    "sainte-catherine",
    "larocque",
  ].map(buildBridgeScene),
];
