import type { ActivityInput } from "@bascule/domain/activity/activityContent";

import type { Database } from "../database/database";
import { loadLastClosure } from "../status/closureRepository";
import { loadCommittedBridge, type PushContext } from "./pushTask";

async function loadVesselName(
  database: Database,
  mmsi: string | null,
): Promise<string | null> {
  if (mmsi === null) return null;
  const row = await database
    .selectFrom("vessels")
    .select("track")
    .where("mmsi", "=", mmsi)
    .executeTakeFirst();
  return row?.track.vessel.name ?? null;
}

/** What the activities of `bridgeId` show now, in any locale. */
export async function loadActivityInput(
  context: PushContext,
  bridgeId: string,
): Promise<Omit<ActivityInput, "locale">> {
  const { database, clock } = context;
  const bridge = await loadCommittedBridge(context, bridgeId);
  const lastClosure = await loadLastClosure(database, bridgeId);
  const vesselMmsi =
    bridge.status === "open"
      ? (lastClosure?.vesselMmsi ?? null)
      : bridge.causeVesselMmsi;
  const vesselName = await loadVesselName(database, vesselMmsi);
  return { bridge, lastClosure, vesselName, nowMs: clock() };
}
