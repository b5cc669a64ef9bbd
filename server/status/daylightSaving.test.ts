import { MINUTE_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

import { startTestServer, type TestServer } from "@/dev/testing/testServer";

const BRIDGE_ID = "victoria-upstream";

let server: TestServer;

afterEach(() => server.stop());

describe.each([
  ["starts", Date.parse("2027-03-14T01:55:00-05:00")],
  ["ends", Date.parse("2027-11-07T01:55:00-04:00")],
])("5 minutes before daylight saving time %s", (_change, startTimeMs) => {
  beforeEach(async () => {
    server = await startTestServer({ startTimeMs });
  });

  test("an arrival after the change gives a warning at the right time", async () => {
    server.seaway.setBridge(BRIDGE_ID, {
      statusText: "Available",
      nextArrivalAtMs: startTimeMs + 15 * MINUTE_MS,
    });
    const bridge = await server.waitForBridge(BRIDGE_ID, {
      status: "closing_soon",
    });
    expect(bridge.closingEtaAt).toBe(
      formatInstant(startTimeMs + 7 * MINUTE_MS),
    );
  });

  test("a closure across the change has its real duration", async () => {
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
    await server.waitForBridge(BRIDGE_ID, { status: "closed" });
    await server.advanceWithReads(10 * MINUTE_MS);
    server.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
    await server.waitForBridge(BRIDGE_ID, { status: "open" });
    expect((await server.getSnapshot()).recentClosures).toMatchObject([
      { durationSec: 600 },
    ]);
  });
});
