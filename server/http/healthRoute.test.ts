import { STALE_BANNER_AGE_MS } from "@bascule/domain/display/freshness";

import { startStandInAisReceiver } from "@/dev/ais/standInAisReceiver";
import { buildVessel } from "@/dev/builders/domainBuilders";
import { startTestServer, type TestServer } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

let server: TestServer;

afterEach(() => server.stop());

async function getHealthAfterOutage(durationMs: number) {
  server = await startTestServer();
  server.seaway.setFault("kahnawake", "error");
  await waitUntil(() => server.countLogs("Poll failed") > 0);
  server.advanceClock(durationMs);
  return server.getHealth();
}

test("an instance that reads every region is ok", async () => {
  server = await startTestServer();
  expect(await server.getHealth()).toMatchObject({
    status: "ok",
    database: "ok",
    isIngesting: true,
    push: { dueTaskCount: expect.any(Number) },
  });
});

test("failed requests for 3 minutes are within the limit", async () => {
  expect((await getHealthAfterOutage(STALE_BANNER_AGE_MS)).status).toBe("ok");
});

test("failed requests for longer make the region stale", async () => {
  const health = await getHealthAfterOutage(STALE_BANNER_AGE_MS + 1);
  expect(health.status).toBe("degraded");
  expect(health.regions).toContainEqual(
    expect.objectContaining({ id: "kahnawake", ageSec: 180, isStale: true }),
  );
});

test("a degraded instance still answers 200", async () => {
  await getHealthAfterOutage(STALE_BANNER_AGE_MS + 1);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test("a bridge with unrecognised text is listed", async () => {
  server = await startTestServer({
    prepare: ({ seaway }) =>
      seaway.setBridge("larocque", { statusText: "Disponible" }),
  });
  const { status, regions } = await server.getHealth();
  expect(status).toBe("degraded");
  expect(regions.flatMap((region) => region.unknownBridgeIds)).toEqual([
    "larocque",
  ]);
});

test("a configured AIS source is degraded until it delivers", async () => {
  const receiver = await startStandInAisReceiver();
  try {
    server = await startTestServer({
      environment: { AIS_TCP_ADDRESSES: receiver.address },
    });
    expect((await server.getHealth()).status).toBe("degraded");
    receiver.sendVessel(buildVessel());
    await waitUntil(async () => (await server.getHealth()).status === "ok");
  } finally {
    await receiver.stop();
  }
});
