import { MINUTE_MS } from "@bascule/domain/time/durations";
import { screen } from "@testing-library/react-native";

import {
  changeInBackground,
  getServerInstall,
  openPath,
  pressNotify,
  type RenderedApp,
} from "@/dev/testing/alertActions";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const PENDING_TEXT = /Waiting to connect/;

function listServerBridgeIds(app: RenderedApp): string[] {
  return Object.keys(getServerInstall(app).subscriptions);
}

async function renderSubscription({ isOnline = true } = {}) {
  const app = await renderApp();
  await app.updateDevice({ isOnline });
  await pressNotify(app);
  await openPath(app, "alerts");
  return app;
}

describe("offline", () => {
  test("a change shows as pending", async () => {
    await renderSubscription({ isOnline: false });
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  test("a confirmed subscription does not show as pending", async () => {
    const app = await renderSubscription();
    await app.updateDevice({ isOnline: false });
    await app.restart("bascule://alerts");
    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  test("a change survives a restart and is sent on reconnection", async () => {
    const app = await renderSubscription({ isOnline: false });
    await app.restart("bascule://alerts");
    await app.updateDevice({ isOnline: true });
    expect(listServerBridgeIds(app)).toEqual(["carlton-st"]);
    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  test("a removal survives a restart and is sent on reconnection", async () => {
    const app = await renderSubscription();
    await app.updateDevice({ isOnline: false });
    await pressNotify(app);
    await app.restart();
    await app.updateDevice({ isOnline: true });
    expect(listServerBridgeIds(app)).toEqual([]);
  });

  test("only the last of several changes is sent", async () => {
    const app = await renderSubscription({ isOnline: false });
    await pressControl("Alerts for Carlton St", "switch");
    await pressControl("Alerts for Carlton St", "switch");
    await app.updateDevice({ isOnline: true });
    const changes = app.installApi.calls.filter(({ method }) =>
      method.endsWith("subscribe"),
    );
    expect(changes.map(({ method }) => method)).toEqual(["subscribe"]);
  });
});

describe("when the server fails", () => {
  test("the change shows as pending until a retry succeeds", async () => {
    const app = await renderApp();
    app.installApi.setFault("unreachable");
    await pressNotify(app);
    await openPath(app, "alerts");
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    app.installApi.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  test("a subscription whose response was lost can still be removed", async () => {
    const app = await renderApp();
    app.installApi.setFault("response_lost");
    await pressNotify(app);
    app.installApi.setFault(null);
    await pressControl("Notify", "switch");
    expect(listServerBridgeIds(app)).toEqual([]);
  });

  test("a subscription that it rejects does not block another", async () => {
    const app = await renderApp();
    const { subscribe: sendSubscription } = app.installApi;
    jest
      .spyOn(app.services.pushGateway, "subscribe")
      .mockImplementation(async (bridgeId, options) => {
        if (bridgeId === "carlton-st") throw new Error("bridge_not_found");
        await sendSubscription(bridgeId, options);
      });
    await pressNotify(app, "carlton-st");
    await pressNotify(app, "main-st");
    expect(listServerBridgeIds(app)).toEqual(["main-st"]);
  });
});

describe("the install", () => {
  test("is restored with its subscriptions after the server lost it", async () => {
    const app = await renderSubscription();
    app.installApi.installs.clear();
    await changeInBackground(app, {});
    expect(listServerBridgeIds(app)).toEqual(["carlton-st"]);
  });

  test("is registered again when the token changes", async () => {
    const app = await renderSubscription();
    await app.updateDevice({ pushToken: "new-token" });
    expect(getServerInstall(app).pushToken).toBe("new-token");
  });

  test("keeps its token while the system gives none", async () => {
    const app = await renderSubscription();
    jest.spyOn(app.services.pushGateway, "getToken").mockResolvedValue(null);
    await app.restart();
    expect(getServerInstall(app).pushToken).toBe(
      app.device.getState().pushToken,
    );
  });

  test("leaves a subscription pending while it has never had a token", async () => {
    const app = await renderApp();
    jest.spyOn(app.services.pushGateway, "getToken").mockResolvedValue(null);
    await pressNotify(app);
    await openPath(app, "alerts");
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  test("is registered for a widget, without a prompt", async () => {
    const app = await renderApp({ device: { widgetSelections: ["main-st"] } });
    await advanceTime(0);
    expect(getServerInstall(app).pushToken).not.toBeNull();
    expect(app.device.getState().permissionPrompts).toEqual([]);
  });
});
