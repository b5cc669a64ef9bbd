import { MIN_SAMPLE_COUNT } from "@bascule/domain/status/historyEstimate";
import { DAY_MS } from "@bascule/domain/time/durations";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { createTestDatabase } from "@/dev/testing/testDatabase";
import { loadAccuracyRecords } from "@/server/accuracy/accuracyRepository";
import {
  summarizeEstimates,
  summarizeWarnings,
  type AccuracyRecords,
} from "@/server/accuracy/accuracyStatistics";
import { recordPredictions } from "@/server/accuracy/recordPredictions";
import { saveClosures } from "@/server/status/closureRepository";

import { replayTraffic } from "./replayTraffic";

/** No rule was adjusted on the traffic of this seed. */
const SEED = "evaluation";

const BRIDGE_IDS = [
  "queenston-st",
  "highway-20",
  "mellanby-ave",
  "clarence-st",
];

let records: AccuracyRecords;

beforeAll(async () => {
  const changes = replayTraffic({
    seed: SEED,
    bridgeIds: BRIDGE_IDS,
    durationMs: DAY_MS,
  });
  const { database, drop } = await createTestDatabase();
  try {
    for (const { change, nowMs } of changes) {
      await recordPredictions(database, change, nowMs);
    }
    await saveClosures(
      database,
      changes.flatMap(({ change }) => change.endedClosure ?? []),
    );
    records = await loadAccuracyRecords(database, TEST_NOW_MS);
  } finally {
    await drop();
  }
}, 180_000);

test("the tracked estimate has a smaller error than the history formula", () => {
  const { trackedErrorMs, pairedHistoryErrorMs } = summarizeEstimates(
    records.closures,
  );
  expect(trackedErrorMs).toBeLessThan(pairedHistoryErrorMs!);
});

test("no warning is withdrawn, so none flaps", () => {
  expect(
    records.warnings.filter(({ outcome }) => outcome !== "closed"),
  ).toEqual([]);
});

test("once its lift distances are learned, Clarence St always has a warning of 3 minutes", () => {
  const closures = records.closures
    .filter(({ bridgeId }) => bridgeId === "clarence-st")
    .slice(2 * MIN_SAMPLE_COUNT);
  expect(summarizeWarnings({ ...records, closures }).warnedFraction).toBe(1);
});
