import { screen } from "@testing-library/react-native";

import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
} from "@/dev/builders/domainBuilders";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";
import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressFollowLive,
  type RenderedApp,
} from "@/dev/testing/alertActions";
import { pressControl, renderApp } from "@/dev/testing/renderApp";

const BRIDGE_IDS = ["carlton-st", "main-st", "larocque", "highway-20"];

function renderWithClosures(device: Partial<DeviceState> = {}) {
  const bridges = BRIDGE_IDS.map((id) => buildClosedBridge({ id }));
  return renderApp({ snapshot: { bridges }, device });
}

function listShownBridgeIds(app: RenderedApp): string[] {
  return app.device
    .getState()
    .activities.map(({ props }) => JSON.parse(props).bridgeId);
}

async function followFourBridges() {
  const app = await renderWithClosures();
  for (const bridgeId of BRIDGE_IDS) await pressFollowLive(app, bridgeId);
  return app;
}

test.each([
  ["closed", true],
  ["closing_soon", true],
  ["open", false],
  ["unknown", false],
] as const)("status %s offers Follow live: %s", async (status, isOffered) => {
  await renderApp({
    snapshot: { bridges: [buildBridge({ status })] },
    url: "bascule://bridge/carlton-st",
  });
  const button = screen.queryByRole("button", { name: "Follow live" });
  expect(button !== null).toBe(isOffered);
});

test("a stale closure does not offer Follow live", async () => {
  await renderApp({
    snapshot: {
      bridges: [buildClosedBridge({ updatedAt: getTestInstant(-6) })],
    },
    url: "bascule://bridge/carlton-st",
  });
  expect(screen.queryByRole("button", { name: "Follow live" })).toBeNull();
});

test("Follow live starts an activity and registers its token", async () => {
  const app = await renderWithClosures();
  await pressFollowLive(app);
  const { activityId, pushToken } = app.device.getState().activities[0]!;
  expect(getServerInstall(app).activities).toEqual({
    [activityId]: { bridgeId: "carlton-st", pushToken },
  });
});

test("Stop live ends the activity on the device and on the server", async () => {
  const app = await renderWithClosures();
  await pressFollowLive(app);
  await pressControl("Stop live");
  expect(listShownBridgeIds(app)).toEqual([]);
  expect(getServerInstall(app).activities).toEqual({});
});

test("End on the Alerts tab ends the activity", async () => {
  const app = await renderWithClosures();
  await pressFollowLive(app);
  await openPath(app, "alerts");
  await pressControl("End the live view of Carlton St");
  expect(listShownBridgeIds(app)).toEqual([]);
});

test("a fourth activity is refused with an explanation", async () => {
  const app = await followFourBridges();
  expect(screen.getByText("End another live view first")).toBeOnTheScreen();
  expect(listShownBridgeIds(app)).toEqual(BRIDGE_IDS.slice(0, 3));
});

test("ending one in the picker starts the fourth", async () => {
  const app = await followFourBridges();
  await pressControl("End the live view of Main St");
  expect(listShownBridgeIds(app)).toEqual([
    "carlton-st",
    "larocque",
    "highway-20",
  ]);
});

test("a failed start shows an error", async () => {
  const app = await renderWithClosures();
  jest
    .spyOn(app.services.pushGateway, "startActivity")
    .mockRejectedValue(new Error("ActivityKit failure"));
  await pressFollowLive(app);
  expect(
    screen.getByText(/Couldn’t start the live view/, {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

describe("on iOS", () => {
  const DISABLED = {
    platform: "ios",
    areLiveActivitiesEnabled: false,
  } as const;

  test("an activity starts without notification permission or a prompt", async () => {
    const app = await renderWithClosures({ platform: "ios" });
    await pressFollowLive(app);
    expect(listShownBridgeIds(app)).toEqual(["carlton-st"]);
    expect(app.device.getState().permissionPrompts).toEqual([]);
  });

  test("disabled activities are explained, with a link to system settings", async () => {
    const app = await renderWithClosures(DISABLED);
    await pressFollowLive(app);
    expect(screen.getByText("Live Activities are off")).toBeOnTheScreen();
    await pressControl("Open system settings");
    expect(app.device.getState().openedUrls).toEqual(["app-settings:"]);
  });

  test("returning with activities enabled completes the tap", async () => {
    const app = await renderWithClosures(DISABLED);
    await pressFollowLive(app);
    await changeInBackground(app, { areLiveActivitiesEnabled: true });
    expect(listShownBridgeIds(app)).toEqual(["carlton-st"]);
  });
});

describe("on Android", () => {
  test("Follow live asks for notification permission", async () => {
    const app = await renderWithClosures({ platform: "android" });
    await pressFollowLive(app);
    expect(app.device.getState().permissionPrompts).toEqual(["notifications"]);
  });

  test("a refused permission is explained and starts nothing", async () => {
    const app = await renderWithClosures({
      platform: "android",
      notificationPromptAnswer: "denied",
    });
    await pressFollowLive(app);
    expect(screen.getByText(/live view is a notification/)).toBeOnTheScreen();
    expect(listShownBridgeIds(app)).toEqual([]);
  });
});
