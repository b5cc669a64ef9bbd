import { PALETTES } from "@bascule/domain/display/palette";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import {
  buildClosure,
  getTestInstant,
  getTestTimeMs,
} from "@/dev/builders/domainBuilders";
import type { InstallClient } from "@/dev/push/installClient";
import {
  BRIDGE_ID,
  startPushTestServer,
  type PushTestServer,
} from "@/dev/push/pushTestServer";
import { renderActivityTrees } from "@/dev/surfaces/activityLayout";
import { listModifiers, listNodes, listTexts } from "@/dev/surfaces/layoutNode";
import { saveClosures } from "@/server/status/closureRepository";

// The whole path: stand-in Seaway, real server, APNs stand-in, real layout runtime.

let server: PushTestServer;
let install: InstallClient;

/** Draws the newest push as the phone would at the server's current time. */
function renderLockScreen() {
  const delivery = server.apns.deliveries.findLast(
    ({ pushType }) => pushType === "liveactivity",
  );
  const aps = delivery?.payload.aps as {
    "content-state": { props: string };
    "stale-date": number;
  };
  const isStale = server.clock() > aps["stale-date"] * 1000;
  return renderActivityTrees(aps["content-state"].props, isStale).banner;
}

function getSymbolColor() {
  return listModifiers(renderLockScreen(), "foregroundStyle")[0].style;
}

beforeEach(async () => {
  server = await startPushTestServer();
  const closures = [-400, -300, -200].map((minuteOffset) =>
    buildClosure({ startedAt: getTestInstant(minuteOffset) }),
  );
  await saveClosures(server.database, closures);
  await server.changeStatus("closed");
  install = await server.createInstall();
  await install.startActivity(BRIDGE_ID);
  await server.waitForPushTasks();
});

afterEach(() => server.stop());

test("a closure shows the bridge as closed", () => {
  expect(listTexts(renderLockScreen())).toEqual(
    expect.arrayContaining(["Carlton St", "Closed", "reopens in"]),
  );
});

test("a closure counts down to its start plus the median duration", () => {
  const timer = listNodes(renderLockScreen()).find(
    ({ props }) => props.countsDown,
  );
  expect(timer?.props.timerInterval).toMatchObject({
    upper: getTestTimeMs(14),
  });
});

test("a closure that outlasts its range becomes overdue without a change in the feed", async () => {
  await server.advanceTime(15 * MINUTE_MS);
  expect(listTexts(renderLockScreen())).toContain("Closed · overdue");
});

test("a healthy feed keeps the activity from becoming stale", async () => {
  await server.advanceTime(10 * MINUTE_MS);
  expect(listTexts(renderLockScreen())).toContain("Closed");
});

test("a failed feed turns the activity grey", () => {
  server.seaway.setFault("all", "error");
  server.advanceClock(6 * MINUTE_MS);
  expect(getSymbolColor()).toMatchObject({
    color: PALETTES.dark.status.unknown.text,
  });
});

test("a reopening turns the activity green", async () => {
  await server.changeStatus("open");
  expect(getSymbolColor()).toMatchObject({
    color: PALETTES.dark.status.open.text,
  });
});

test("a reopening gives the length of the closure", async () => {
  await server.advanceTime(4 * MINUTE_MS);
  await server.changeStatus("open");
  expect(listTexts(renderLockScreen())).toEqual(
    expect.arrayContaining(["reopened", "closed for 4 min"]),
  );
});

test("a language change redraws the activity in that language", async () => {
  await install.register({ locale: "fr" });
  await server.waitForPushTasks();
  expect(listTexts(renderLockScreen())).toEqual(
    expect.arrayContaining(["Rue Carlton", "Fermé", "rouvre dans"]),
  );
});
