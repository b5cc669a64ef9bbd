import { MINUTE_MS } from "@bascule/domain/time/durations";

import { getTestInstant } from "@/dev/builders/domainBuilders";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { connectToFeed } from "@/dev/testing/feedConnection";
import type { TestInstance } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

let server: PushTestServer;
let follower: TestInstance;

beforeEach(async () => {
  server = await startPushTestServer();
  follower = await server.startPushInstance();
});
afterEach(() => server.stop());

test("only one of two instances ingests", async () => {
  await server.changeStatus("closed");
  const healths = await Promise.all([server.getHealth(), follower.getHealth()]);
  expect(healths).toMatchObject([
    { isIngesting: true },
    { isIngesting: false },
  ]);
});

test("both instances serve the same events", async () => {
  const feeds = await Promise.all([
    connectToFeed(server.url),
    connectToFeed(follower.url),
  ]);
  for (const status of ["closing_soon", "closed", "open"] as const) {
    await server.commitStatus(status);
    await server.waitForBridge(BRIDGE_ID, { status });
    await follower.waitForBridge(BRIDGE_ID, { status });
  }
  await waitUntil(() =>
    feeds.every(({ events }) => events.at(-1)?.type === "closure.ended"),
  );
  expect(feeds[1].events).toEqual(feeds[0].events);
});

test("an alert goes out once", async () => {
  const install = await server.createInstall();
  await install.subscribe(BRIDGE_ID);
  await server.changeStatus("closed");
  await server.changeStatus("open");
  expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
});

test("a takeover during a closure repeats no alert", async () => {
  const install = await server.createInstall();
  await install.subscribe(BRIDGE_ID);
  await server.changeStatus("closed");
  await server.stopInstance();
  server.advanceClock(MINUTE_MS);
  await follower.waitForBridge(BRIDGE_ID, { updatedAt: getTestInstant(1) });
  await server.changeStatus("open");
  expect(server.listAlertKinds(install)).toEqual(["closed", "reopened"]);
});
