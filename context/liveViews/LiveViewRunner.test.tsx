import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";
import { screen } from "@testing-library/react-native";

import {
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  buildVessel,
  getTestInstant,
  getTestTimeMs,
} from "@/dev/builders/domainBuilders";
import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressFollowLive,
  type RenderedApp,
} from "@/dev/testing/alertActions";
import { advanceTime, renderApp } from "@/dev/testing/renderApp";

const CLOCK_TICK_MS = 5 * SECOND_MS;

function renderClosure() {
  const vessel = buildVessel();
  const bridge = buildClosedBridge({ causeVesselMmsi: vessel.mmsi });
  return renderApp({ snapshot: { bridges: [bridge], vessels: [vessel] } });
}

async function followClosure({ isOnline = true } = {}) {
  const app = await renderClosure();
  await app.updateDevice({ isOnline });
  await pressFollowLive(app);
  await openPath(app, "settings");
  return app;
}

function listActivities(app: RenderedApp) {
  return app.device.getState().activities;
}

function getShownContent(app: RenderedApp): ActivityContent {
  return JSON.parse(listActivities(app)[0]!.props);
}

function listServerTokens(app: RenderedApp): string[] {
  return Object.values(getServerInstall(app).activities).map(
    ({ pushToken }) => pushToken,
  );
}

function buildReopenedBridge() {
  return buildBridge({ statusChangedAt: formatInstant(Date.now()) });
}

describe("content", () => {
  test("names the vessel", async () => {
    const app = await followClosure();
    expect(getShownContent(app).current.vessel?.name).toBe("Northern Lark");
  });

  test("follows a change of the estimate", async () => {
    const app = await followClosure();
    await app.updateBridge(
      buildClosedBridge({ predictedReopenAt: getTestInstant(9) }),
    );
    expect(getShownContent(app).current.headline).toMatchObject({
      timeMs: getTestTimeMs(9),
    });
  });

  test("follows a change of language, also offline", async () => {
    const app = await followClosure();
    await app.updateDevice({ isOnline: false });
    await app.updateDevice({ languageCodes: ["fr"] });
    expect(getShownContent(app).bridgeName).toBe("Rue Carlton");
  });

  test("from a push is not replaced by cached data after a relaunch", async () => {
    const app = await followClosure();
    const pushedActivity = { ...listActivities(app)[0]!, props: "pushed" };
    await app.updateDevice({ activities: [pushedActivity], isOnline: false });
    await app.restart();
    await advanceTime(CLOCK_TICK_MS);
    expect(listActivities(app)[0]?.props).toBe("pushed");
  });
});

describe("end", () => {
  test("the activity shows the reopening until 2 minutes after it", async () => {
    const app = await followClosure();
    await app.updateBridge(buildReopenedBridge());
    await advanceTime(2 * MINUTE_MS - 2 * SECOND_MS);
    expect(getShownContent(app).current.status).toBe("open");
  });

  test("the activity is gone 2 minutes after the reopening", async () => {
    const app = await followClosure();
    await app.updateBridge(buildReopenedBridge());
    await advanceTime(2 * MINUTE_MS - CLOCK_TICK_MS);
    await advanceTime(CLOCK_TICK_MS);
    expect(listActivities(app)).toEqual([]);
  });

  test("a new warning within those 2 minutes keeps the activity", async () => {
    const app = await followClosure();
    await app.updateBridge(buildReopenedBridge());
    await advanceTime(MINUTE_MS);
    await app.updateBridge(buildBridge({ status: "closing_soon" }));
    await advanceTime(2 * MINUTE_MS);
    expect(getShownContent(app).current.status).toBe("closing_soon");
  });

  test.each([
    [4 * HOUR_MS - MINUTE_MS, 1],
    [4 * HOUR_MS, 0],
  ])("after %d ms, %d activities run", async (elapsedMs, activityCount) => {
    const app = await followClosure();
    jest.setSystemTime(Date.now() + elapsedMs);
    await advanceTime(CLOCK_TICK_MS);
    await advanceTime(SECOND_MS);
    expect(listActivities(app)).toHaveLength(activityCount);
  });

  test("an offline start ends on reconnection if the bridge reopened long ago", async () => {
    const app = await followClosure({ isOnline: false });
    const statusChangedAt = formatInstant(Date.now());
    await advanceTime(3 * MINUTE_MS);
    const updatedAt = formatInstant(Date.now());
    app.feed.snapshot = buildSnapshot({
      bridges: [buildBridge({ statusChangedAt, updatedAt })],
    });
    await app.updateDevice({ isOnline: true });
    await advanceTime(SECOND_MS);
    expect(listActivities(app)).toEqual([]);
    expect(listServerTokens(app)).toEqual([]);
  });
});

describe("registration", () => {
  test("an offline start is registered when its token arrives", async () => {
    const app = await followClosure({ isOnline: false });
    await app.updateDevice({ isOnline: true });
    expect(listServerTokens(app)).toEqual([listActivities(app)[0]?.pushToken]);
  });

  test("a changed token replaces the previous one", async () => {
    const app = await followClosure();
    const activity = { ...listActivities(app)[0]!, pushToken: "new-token" };
    await app.updateDevice({ activities: [activity] });
    expect(listServerTokens(app)).toEqual(["new-token"]);
  });

  test("a token that changed while the app was closed is registered at launch", async () => {
    const app = await followClosure();
    jest
      .spyOn(app.services.pushGateway, "getActivityToken")
      .mockResolvedValue("new-token");
    await app.restart();
    await advanceTime(0);
    expect(listServerTokens(app)).toEqual(["new-token"]);
  });

  test("an activity that was swiped away is removed from the server", async () => {
    const app = await followClosure();
    await changeInBackground(app, { activities: [] });
    expect(listServerTokens(app)).toEqual([]);
  });
});

describe("after a relaunch", () => {
  test("a running activity is still listed", async () => {
    const app = await followClosure();
    await app.restart("bascule://alerts");
    expect(
      screen.getByRole("button", { name: "End the live view of Carlton St" }),
    ).toBeOnTheScreen();
  });

  test("a cache from before the closure does not end the activity", async () => {
    const app = await renderApp({
      snapshot: {
        bridges: [buildBridge({ statusChangedAt: getTestInstant(-30) })],
      },
    });
    await app.updateBridge(buildClosedBridge());
    await pressFollowLive(app);
    await app.updateDevice({ isOnline: false });
    await app.restart();
    await advanceTime(CLOCK_TICK_MS);
    expect(listActivities(app)).toHaveLength(1);
  });

  test("an activity that the app has no record of is ended", async () => {
    const app = await followClosure();
    await app.storage.removeItem("bascule.liveViews");
    await app.restart();
    expect(listActivities(app)).toEqual([]);
  });
});
