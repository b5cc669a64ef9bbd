import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { buildTrack } from "@/dev/builders/vesselBuilders";
import { createTestDatabase } from "@/dev/testing/testDatabase";

import { saveTracks } from "./vesselRepository";
import {
  deleteExpiredVesselRows,
  RECORD_RETENTION_MS,
  VESSEL_RETENTION_MS,
} from "./vesselRetention";

let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const now = new Date(TEST_NOW_MS);
  const bridgeId = "highway-20";
  await saveTracks(database, [buildTrack([{ distanceMeters: 900 }])]);
  await database
    .insertInto("liftSamples")
    .values({ closureId: "1", bridgeId, recordedAt: now })
    .execute();
  await database
    .insertInto("closureEstimates")
    .values({ closureId: "1", issuedAt: now })
    .execute();
  await database
    .insertInto("closingWarnings")
    .values({ bridgeId, startedAt: now, source: "feed" })
    .execute();
});

afterEach(() => testDatabase.drop());

test.each([
  ["vessels", VESSEL_RETENTION_MS],
  ["liftSamples", RECORD_RETENTION_MS],
  ["closureEstimates", RECORD_RETENTION_MS],
  ["closingWarnings", RECORD_RETENTION_MS],
] as const)(
  "a row of %s is kept for exactly %d ms",
  async (table, retentionMs) => {
    const { database } = testDatabase;
    const loadRows = () => database.selectFrom(table).selectAll().execute();
    await deleteExpiredVesselRows(database, TEST_NOW_MS + retentionMs);
    expect(await loadRows()).toHaveLength(1);
    await deleteExpiredVesselRows(database, TEST_NOW_MS + retentionMs + 1);
    expect(await loadRows()).toHaveLength(0);
  },
);
