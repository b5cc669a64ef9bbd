import { isDeepStrictEqual } from "node:util";

import type { Bridge, BridgeStatus } from "@bascule/domain/schemas/bridge";

import type { Database } from "../database/database";
import type { BridgeChange } from "../status/bridgeChange";
import type { WarningOutcome } from "../vessels/tables";

const WARNING_OUTCOMES: Record<
  Exclude<BridgeStatus, "closing_soon">,
  WarningOutcome
> = { closed: "closed", open: "withdrawn", unknown: "unknown" };

function parseOptionalDate(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

function getEstimates(bridge: Bridge) {
  return {
    predictedReopenAt: parseOptionalDate(bridge.predictedReopenAt),
    predictionLow: parseOptionalDate(bridge.predictionLow),
    predictionHigh: parseOptionalDate(bridge.predictionHigh),
    trackedReopenAt: parseOptionalDate(bridge.trackedReopenAt),
  };
}

async function recordEstimates(
  database: Database,
  { previous, state }: BridgeChange,
  nowMs: number,
): Promise<void> {
  if (state.closure?.reason !== "vessel") return;
  const estimates = getEstimates(state.bridge);
  if (isDeepStrictEqual(estimates, getEstimates(previous.bridge))) return;
  await database
    .insertInto("closureEstimates")
    .values({
      ...estimates,
      closureId: state.closure.id,
      issuedAt: new Date(nowMs),
    })
    .onConflict((conflict) =>
      conflict.columns(["closureId", "issuedAt"]).doUpdateSet(estimates),
    )
    .execute();
}

async function recordWarning(
  database: Database,
  { previous, state: { bridge, closure } }: BridgeChange,
  nowMs: number,
): Promise<void> {
  if (bridge.status === previous.bridge.status) return;
  if (bridge.status === "closing_soon") {
    await database
      .insertInto("closingWarnings")
      .values({
        bridgeId: bridge.id,
        startedAt: new Date(nowMs),
        source: bridge.causeVesselMmsi === null ? "feed" : "vessel",
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else if (previous.bridge.status === "closing_soon") {
    await database
      .updateTable("closingWarnings")
      .set({
        endedAt: new Date(nowMs),
        outcome: WARNING_OUTCOMES[bridge.status],
        closureId: closure?.id ?? null,
      })
      .where("bridgeId", "=", bridge.id)
      .where("endedAt", "is", null)
      .execute();
  }
}

/** Stores the estimates and the warning that `change` publishes. */
export async function recordPredictions(
  database: Database,
  change: BridgeChange,
  nowMs: number,
): Promise<void> {
  await recordEstimates(database, change, nowMs);
  await recordWarning(database, change, nowMs);
}
