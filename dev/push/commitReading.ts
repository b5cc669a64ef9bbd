import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { EMPTY_VESSEL_ASSESSMENT } from "@bascule/domain/status/observations";

import { buildReading } from "@/dev/builders/domainBuilders";
import type { TestBackend } from "@/dev/testing/testServer";
import { updateBridges } from "@/server/status/updateBridges";

import { STATUS_TEXTS } from "./pushTestServer";

const NO_VESSELS = {
  assessBridge: () => EMPTY_VESSEL_ASSESSMENT,
  getVesselName: () => null,
  recordBridgeChanges: async () => {},
};

/** Runs the ingest transaction in this process, and resolves at its commit. */
export async function commitReading(
  { database, seaway, clock }: TestBackend,
  bridgeId: string,
  status: BridgeStatus,
): Promise<void> {
  seaway.setBridge(bridgeId, { statusText: STATUS_TEXTS[status] });
  await updateBridges(database, NO_VESSELS, {
    bridgeIds: [bridgeId],
    readingsByBridgeId: new Map([[bridgeId, buildReading({ status })]]),
    nowMs: clock(),
  });
}
