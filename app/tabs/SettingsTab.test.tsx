import { act, screen } from "@testing-library/react-native";

import { buildAlert, buildClosedBridge } from "@/dev/builders/domainBuilders";
import { emitAlert } from "@/dev/standIns/deliverPush";
import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressFollowLive,
  pressNotify,
  type RenderedApp,
} from "@/dev/testing/alertActions";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const SETTINGS_URL = "bascule://settings";

async function readStoredState(app: RenderedApp, key: string) {
  return JSON.parse((await app.storage.getItem(`bascule.${key}`))!).state;
}

async function chooseOption(rowName: RegExp, optionName: RegExp) {
  await pressControl(rowName);
  await pressControl(optionName, "radio");
}

describe("preferences", () => {
  test("a language applies at once, also to bridge names", async () => {
    const app = await renderApp({ url: SETTINGS_URL });
    await chooseOption(/^Language/, /Français/);
    expect(screen.getByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
    await openPath(app, "");
    expect(screen.getByText("Rue Carlton")).toBeOnTheScreen();
  });

  test("a language is registered for the next alert", async () => {
    const app = await renderApp();
    await pressNotify(app);
    await openPath(app, "settings");
    await chooseOption(/^Language/, /Español/);
    expect(getServerInstall(app).locale).toBe("es");
  });

  test("the units are stored", async () => {
    const app = await renderApp({ url: SETTINGS_URL });
    await chooseOption(/^Units/, /Miles/);
    expect((await readStoredState(app, "preferences")).units).toBe("mi");
  });

  test("the navigation app is stored", async () => {
    const app = await renderApp({ url: SETTINGS_URL });
    await chooseOption(/^Navigation app/, /Waze/);
    expect((await readStoredState(app, "preferences")).navApp).toBe("waze");
  });

  test("a navigation app that is not installed says so", async () => {
    await renderApp({
      url: SETTINGS_URL,
      device: { installedNavigationApps: ["apple", "google"] },
    });
    await pressControl(/^Navigation app/);
    expect(screen.getByRole("radio", { name: /Waze/ })).toHaveTextContent(
      /Not installed/,
    );
  });

  test("Android does not offer Apple Maps", async () => {
    await renderApp({ url: SETTINGS_URL, device: { platform: "android" } });
    await pressControl(/^Navigation app/);
    expect(screen.queryByRole("radio", { name: /Apple/ })).toBeNull();
  });
});

describe("Clear my data", () => {
  async function renderWithData() {
    const storage = createMemoryStorage();
    await storage.setItem(
      "bascule.follows",
      JSON.stringify({ version: 1, state: { bridgeIds: ["carlton-st"] } }),
    );
    const snapshot = { bridges: [buildClosedBridge()] };
    const app = await renderApp({ storage, snapshot });
    await pressNotify(app);
    await pressFollowLive(app);
    await act(async () => emitAlert(app.device, buildAlert()));
    await openPath(app, "settings");
    return app;
  }

  async function clearData() {
    await pressControl(/^Clear my data/);
    await pressControl("Clear");
  }

  test("does nothing when it is cancelled", async () => {
    const app = await renderWithData();
    await pressControl(/^Clear my data/);
    await pressControl("Cancel");
    expect(getServerInstall(app).subscriptions).toHaveProperty("carlton-st");
  });

  test("leaves no install on the server", async () => {
    const app = await renderWithData();
    await clearData();
    expect(app.installApi.installs.size).toBe(0);
  });

  test("replaces the install id", async () => {
    const app = await renderWithData();
    const previousState = await readStoredState(app, "install");
    await clearData();
    expect(await readStoredState(app, "install")).not.toEqual(previousState);
  });

  test("removes activities and delivered notifications", async () => {
    const app = await renderWithData();
    await clearData();
    expect(app.device.getState()).toMatchObject({
      activities: [],
      notifications: [],
    });
  });

  test.each([
    "follows",
    "subscriptions",
    "alertLog",
    "liveViews",
    "installRecord",
  ])("offline, leaves no bridge in the %s store", async (key) => {
    const app = await renderWithData();
    await app.updateDevice({ isOnline: false });
    await clearData();
    expect(JSON.stringify(await readStoredState(app, key))).not.toContain(
      "carlton-st",
    );
  });

  test("offline, says that the server's deletion is pending", async () => {
    const app = await renderWithData();
    await app.updateDevice({ isOnline: false });
    await clearData();
    expect(screen.getByText(/when the connection returns/)).toBeOnTheScreen();
  });

  test("offline, deletes the install on reconnection, even after a restart", async () => {
    const app = await renderWithData();
    await app.updateDevice({ isOnline: false });
    await clearData();
    await app.restart();
    await app.updateDevice({ isOnline: true });
    expect(app.installApi.installs.size).toBe(0);
  });

  test("offline, lets a later subscription use the new install only", async () => {
    const app = await renderWithData();
    await app.updateDevice({ isOnline: false });
    await clearData();
    await pressNotify(app, "main-st");
    await app.updateDevice({ isOnline: true });
    expect(Object.keys(getServerInstall(app).subscriptions)).toEqual([
      "main-st",
    ]);
  });

  test("ignores a history response that arrives after it", async () => {
    const app = await renderWithData();
    const { alerts } = await readStoredState(app, "alertLog");
    let respond = () => {};
    jest
      .spyOn(app.services.pushGateway, "fetchAlerts")
      .mockReturnValueOnce(
        new Promise((resolve) => (respond = () => resolve(alerts))),
      );
    await changeInBackground(app, {});
    await clearData();
    respond();
    await advanceTime(0);
    expect(await readStoredState(app, "alertLog")).toEqual({ alerts: [] });
  });

  test("reports a system call that failed, and still deletes the install", async () => {
    const app = await renderWithData();
    jest.spyOn(app.services.widgets, "clear").mockRejectedValue(new Error());
    await clearData();
    expect(
      screen.getByText(/Couldn’t clear everything/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    expect(app.installApi.installs.size).toBe(0);
  });
});

test("About shows the version and that signs take precedence", async () => {
  await renderApp({ url: SETTINGS_URL, services: { appVersion: "2.3.4" } });
  await pressControl("About");
  expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
  expect(screen.getByText("Signs at the bridge come first")).toBeOnTheScreen();
});

test.each([
  ["ios", /^Control Center button/, /Add a Control/],
  ["android", /^Quick Settings tile/, /Tap the pencil/],
] as const)("the %s guide has its own steps", async (platform, row, step) => {
  await renderApp({ url: SETTINGS_URL, device: { platform } });
  await pressControl(row);
  expect(screen.getByText(step)).toBeOnTheScreen();
});
