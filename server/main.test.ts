import { createInstallClient } from "@/dev/push/installClient";
import { startStandInFcm, type StandInFcm } from "@/dev/push/standInFcm";
import { connectToFeed } from "@/dev/testing/feedConnection";
import {
  spawnServer,
  startServerProcess,
  type ServerProcess,
} from "@/dev/testing/serverProcess";
import { startTestBackend, type TestBackend } from "@/dev/testing/testServer";
import { waitUntil } from "@/dev/testing/waitUntil";

const BRIDGE_ID = "carlton-st";

// Each test starts up to two real processes.
jest.setTimeout(120_000);

let backend: TestBackend;
let fcm: StandInFcm;
let processes: ServerProcess[];

beforeEach(async () => {
  backend = await startTestBackend({ baseClock: Date.now });
  fcm = await startStandInFcm();
  processes = [];
});

afterEach(async () => {
  await Promise.all(processes.map((server) => server.kill()));
  await Promise.all([backend.stop(), fcm.stop()]);
});

async function startProcess(): Promise<ServerProcess> {
  const server = await startServerProcess({
    ...backend.environment,
    ...fcm.environment,
    LOG_LEVEL: "debug",
  });
  processes.push(server);
  await waitUntil(async () => (await server.getHealth()).status === "ok");
  return server;
}

async function createSubscriber(server: ServerProcess) {
  const install = createInstallClient(server.url);
  await install.register({ platform: "android" });
  await install.subscribe(BRIDGE_ID);
  return install;
}

function closeBridge(server: ServerProcess) {
  backend.seaway.setBridge(BRIDGE_ID, { statusText: "Unavailable" });
  return server.waitForBridge(BRIDGE_ID, { status: "closed" });
}

function openBridge(server: ServerProcess) {
  backend.seaway.setBridge(BRIDGE_ID, { statusText: "Available" });
  return server.waitForBridge(BRIDGE_ID, { status: "open" });
}

function waitForAlert(kind: string) {
  return waitUntil(() =>
    fcm.deliveries.some(({ payload }) =>
      payload.data.body.includes(`"kind":"${kind}"`),
    ),
  );
}

test("invalid configuration stops start-up and names the variable", async () => {
  const server = spawnServer({ ...backend.environment, PORT: "http" });
  expect(await server.exited).toBe(1);
  expect(server.getOutput()).toContain("PORT");
});

test("SIGTERM closes the feed and exits with code 0", async () => {
  const server = await startProcess();
  const feed = await connectToFeed(server.url);
  server.sendSignal("SIGTERM");
  expect(await Promise.all([feed.closed, server.exited])).toEqual([1001, 0]);
});

test("the output is JSON lines without an install id or a push token", async () => {
  const server = await startProcess();
  const { installId, pushToken } = await createSubscriber(server);
  await closeBridge(server);
  await waitForAlert("closed");
  server.sendSignal("SIGTERM");
  await server.exited;

  const lines = server.getOutput().trim().split("\n");
  expect(() => lines.map((line) => JSON.parse(line))).not.toThrow();
  expect(server.getOutput()).not.toMatch(RegExp(`${installId}|${pushToken}`));
});

test("SIGKILL during a closure loses neither the closure nor its alerts", async () => {
  const killed = await startProcess();
  await createSubscriber(killed);
  const { closedAt } = await closeBridge(killed);
  await killed.kill();

  const restarted = await startProcess();
  await waitForAlert("closed");
  await openBridge(restarted);
  await waitForAlert("reopened");
  expect((await restarted.getSnapshot()).recentClosures).toMatchObject([
    { startedAt: closedAt, durationSec: expect.any(Number) },
  ]);
});

test("two processes that start together elect one ingesting instance", async () => {
  const servers = await Promise.all([startProcess(), startProcess()]);
  const healths = await Promise.all(servers.map((item) => item.getHealth()));
  expect(healths.filter(({ isIngesting }) => isIngesting)).toHaveLength(1);
});

test("the other process takes over after SIGKILL", async () => {
  const leader = await startProcess();
  const follower = await startProcess();
  await leader.kill();
  await closeBridge(follower);
  expect((await follower.getHealth()).isIngesting).toBe(true);
});

test("a frozen process loses the lock, and follows when it resumes", async () => {
  const frozen = await startProcess();
  const successor = await startProcess();
  frozen.sendSignal("SIGSTOP");
  await closeBridge(successor);
  frozen.sendSignal("SIGCONT");

  await frozen.waitForBridge(BRIDGE_ID, { status: "closed" });
  await waitUntil(async () => !(await frozen.getHealth()).isIngesting);
  expect((await successor.getSnapshot()).recentClosures).toEqual([]);
});
