import type { Selectable } from "kysely";

import type { Database } from "../database/database";
import type { VesselTables } from "../vessels/tables";
import type {
  AccuracyRecords,
  EndedWarning,
  EstimatedClosure,
  IssuedEstimate,
} from "./accuracyStatistics";

function convertToEstimate(
  row: Selectable<VesselTables["closureEstimates"]>,
): IssuedEstimate {
  const { predictedReopenAt, predictionLow, predictionHigh } = row;
  return {
    issuedAtMs: row.issuedAt.getTime(),
    history: predictedReopenAt &&
      predictionLow &&
      predictionHigh && {
        reopenAtMs: predictedReopenAt.getTime(),
        lowMs: predictionLow.getTime(),
        highMs: predictionHigh.getTime(),
      },
    trackedReopenAtMs: row.trackedReopenAt?.getTime() ?? null,
  };
}

async function loadEstimatedClosures(
  database: Database,
  since: Date,
): Promise<EstimatedClosure[]> {
  const rows = await database
    .selectFrom("closures")
    .innerJoin("closureEstimates", "closureId", "id")
    .selectAll("closureEstimates")
    .select(["bridgeId", "startedAt", "endedAt"])
    .where("startedAt", ">=", since)
    .where("reason", "=", "vessel")
    .where("durationSec", "is not", null)
    .$narrowType<{ endedAt: Date }>()
    .orderBy("issuedAt")
    .execute();
  const closuresById = new Map<string, EstimatedClosure>();
  for (const row of rows) {
    const closure = closuresById.get(row.closureId) ?? {
      id: row.closureId,
      bridgeId: row.bridgeId,
      startedAtMs: row.startedAt.getTime(),
      endedAtMs: row.endedAt.getTime(),
      estimates: [],
    };
    closure.estimates.push(convertToEstimate(row));
    closuresById.set(closure.id, closure);
  }
  return [...closuresById.values()];
}

async function loadEndedWarnings(
  database: Database,
  since: Date,
): Promise<EndedWarning[]> {
  const rows = await database
    .selectFrom("closingWarnings")
    .selectAll()
    .where("startedAt", ">=", since)
    .execute();
  return rows.flatMap(({ startedAt, endedAt, outcome, ...row }) =>
    endedAt === null || outcome === null
      ? []
      : {
          ...row,
          outcome,
          durationMs: endedAt.getTime() - startedAt.getTime(),
        },
  );
}

/** The closures and the warnings that started since `sinceMs` and have ended. */
export async function loadAccuracyRecords(
  database: Database,
  sinceMs: number,
): Promise<AccuracyRecords> {
  const since = new Date(sinceMs);
  return {
    closures: await loadEstimatedClosures(database, since),
    warnings: await loadEndedWarnings(database, since),
  };
}
