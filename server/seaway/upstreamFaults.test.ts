import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { CATALOG_REGIONS } from "@bascule/domain/catalog/regions";
import { getVisibleStatus } from "@bascule/domain/display/freshness";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import { getTestInstant } from "@/dev/builders/domainBuilders";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import type { SeawayFault } from "@/dev/seaway/standInSeaway";
import { waitUntil } from "@/dev/testing/waitUntil";

const FAULTS: SeawayFault[] = [
  "hang",
  "error",
  "truncated",
  "maintenance_page",
];

let server: PushTestServer;

beforeEach(async () => {
  server = await startPushTestServer({
    environment: { SEAWAY_TIMEOUT_MS: "1000" },
  });
});
afterEach(() => server.stop());

/** Resolves when a request of each affected region has met the fault. */
async function startFault(regionId: string, fault: SeawayFault) {
  const regionIds =
    regionId === "all" ? CATALOG_REGIONS.map(({ id }) => id) : [regionId];
  server.seaway.setFault(regionId, fault);
  const previousCounts = regionIds.map(server.seaway.getRequestCount);
  await waitUntil(() =>
    regionIds.every(
      (id, index) => server.seaway.getRequestCount(id) > previousCounts[index]!,
    ),
  );
}

async function listStaleBridgeIds(): Promise<string[]> {
  return (await server.getSnapshot()).bridges
    .filter((bridge) => getVisibleStatus(bridge, server.clock()) === "unknown")
    .map(({ id }) => id);
}

describe.each(FAULTS)("the fault '%s'", (fault) => {
  test("in one region at a time makes only that region stale", async () => {
    for (const region of CATALOG_REGIONS) {
      const expectedIds = CATALOG_BRIDGES.filter(
        ({ regionId }) => regionId === region.id,
      ).map(({ id }) => id);
      await startFault(region.id, fault);
      server.advanceClock(6 * MINUTE_MS);
      await waitUntil(
        async () => (await listStaleBridgeIds()).join() === expectedIds.join(),
      );
      server.seaway.setFault(region.id, null);
      await server.waitForReads();
    }
  });

  test("in every region is logged and changes nothing", async () => {
    await server.changeStatus("closing_soon");
    await server.waitForBridge(BRIDGE_ID, { status: "closing_soon" });
    const expectedSnapshot = await server.getSnapshot();
    await startFault("all", fault);
    server.advanceClock(1000);
    await waitUntil(() => server.countLogs('"failureCount":2') >= 5);
    expect(await server.getSnapshot()).toEqual(expectedSnapshot);
  });

  test("in every region loses no closure and no alert", async () => {
    const install = await server.createInstall();
    await install.subscribe(BRIDGE_ID);
    await server.changeStatus("closed");
    await startFault("all", fault);
    server.advanceClock(MINUTE_MS);
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
    server.seaway.setFault("all", null);
    await server.changeStatus("open");

    expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
    const closure = await waitUntil(
      async () => (await server.getSnapshot()).recentClosures[0],
    );
    expect(closure).toMatchObject({
      startedAt: getTestInstant(0),
      durationSec: 60,
    });
  });
});
