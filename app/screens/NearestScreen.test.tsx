import { NEAREST_DEEP_LINK } from "@bascule/domain/navigation/deepLinks";
import { screen } from "@testing-library/react-native";

import { getTestTimeMs, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const NEAR_LAROCQUE = { lat: 45.24, lng: -74.12 };
const LOCATED_DEVICE = {
  locationPermission: "granted",
  position: NEAR_LAROCQUE,
} as const;

function getScreenTitle(): string {
  return screen.getAllByRole("heading")[0]!.props.children;
}

describe("a Nearest request", () => {
  test("opens the nearest bridge from a cold start by link", async () => {
    await renderApp({ device: LOCATED_DEVICE, url: NEAREST_DEEP_LINK });
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("opens the nearest bridge when the system is slow to report the link", async () => {
    await renderApp({
      device: LOCATED_DEVICE,
      url: NEAREST_DEEP_LINK,
      urlDelayMs: 2000,
    });
    await advanceTime(2000);
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("opens the nearest bridge from a cold start by the control", async () => {
    await renderApp({
      device: { ...LOCATED_DEVICE, nearestRequestedAtMs: TEST_NOW_MS },
    });
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("uses the position at the time of a warm start", async () => {
    const app = await renderApp({ device: { locationPermission: "granted" } });
    await app.updateDevice({ position: NEAR_LAROCQUE });
    await app.openUrl(NEAREST_DEEP_LINK);
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("replaces the open bridge, so that Back leads to the list", async () => {
    const app = await renderApp({
      device: LOCATED_DEVICE,
      url: "bascule://bridge/main-st",
    });
    await app.openUrl(NEAREST_DEEP_LINK);
    await pressControl("Back");
    expect(getScreenTitle()).toBe("Bridges");
  });

  test("opens the first followed bridge without a position", async () => {
    const app = await renderApp({ url: "bascule://bridge/main-st" });
    await pressControl("Follow this bridge");
    await app.restart(NEAREST_DEEP_LINK);
    expect(getScreenTitle()).toBe("Main St");
  });

  test("opens Bridges without a position or a followed bridge", async () => {
    const app = await renderApp({ url: "bascule://settings" });
    await app.updateDevice({ nearestRequestedAtMs: TEST_NOW_MS });
    expect(getScreenTitle()).toBe("Bridges");
  });

  test("does not use a position from before the permission was withdrawn", async () => {
    const app = await renderApp({ device: LOCATED_DEVICE });
    await app.updateDevice({ locationPermission: "denied" });
    await app.openUrl(NEAREST_DEEP_LINK);
    expect(getScreenTitle()).toBe("Bridges");
  });

  test("works offline with no cache", async () => {
    await renderApp({
      device: { ...LOCATED_DEVICE, isOnline: false },
      url: NEAREST_DEEP_LINK,
    });
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("closes an open sheet", async () => {
    const app = await renderApp({ device: { locationPermission: "denied" } });
    await pressControl("Nearest");
    await app.openUrl(NEAREST_DEEP_LINK);
    await advanceTime(1000);
    expect(screen.queryByText("Nearest is unavailable")).toBeNull();
  });

  test("leaves no blank screen beneath a link that interrupts it", async () => {
    const app = await renderApp({ device: LOCATED_DEVICE });
    jest
      .spyOn(app.services.location, "getPermission")
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 1000, "granted")),
      );
    await app.openUrl(NEAREST_DEEP_LINK);
    await app.openUrl("bascule://bridge/main-st");
    await advanceTime(1000);
    expect(getScreenTitle()).toBe("Main St");
    await pressControl("Back");
    expect(getScreenTitle()).toBe("Bridges");
  });

  test("never prompts for permission", async () => {
    const { device } = await renderApp({ url: NEAREST_DEEP_LINK });
    expect(device.getState().permissionPrompts).toEqual([]);
  });

  test("never asks for a position fix", async () => {
    const app = await renderApp({ device: LOCATED_DEVICE });
    const getFix = jest.spyOn(app.services.location, "getCurrentPosition");
    await app.openUrl(NEAREST_DEEP_LINK);
    expect(getFix).not.toHaveBeenCalled();
  });

  test("is not replayed at the next launch", async () => {
    const app = await renderApp({
      device: { ...LOCATED_DEVICE, nearestRequestedAtMs: TEST_NOW_MS },
    });
    await app.restart();
    expect(getScreenTitle()).toBe("Bridges");
  });

  test("is ignored when it is old", async () => {
    await renderApp({
      device: { ...LOCATED_DEVICE, nearestRequestedAtMs: getTestTimeMs(-10) },
    });
    expect(getScreenTitle()).toBe("Bridges");
  });
});

describe("the Nearest button", () => {
  test("asks for location on first use, then opens the bridge", async () => {
    const { device } = await renderApp({ device: { position: NEAR_LAROCQUE } });
    await pressControl("Nearest");
    expect(device.getState().permissionPrompts).toEqual(["location"]);
    expect(getScreenTitle()).toBe("Larocque");
  });

  test("links to the system settings when location is refused", async () => {
    const { device } = await renderApp({
      device: { locationPromptAnswer: "denied" },
    });
    await pressControl("Nearest");
    await pressControl("Open system settings");
    expect(device.getState().openedUrls).toEqual(["app-settings:"]);
  });

  test("hides the list from a screen reader behind its sheet", async () => {
    await renderApp({ device: { position: null } });
    await pressControl("Nearest");
    expect(screen.queryByRole("button", { name: /^Carlton St/ })).toBeNull();
  });

  test("explains when the phone has no position", async () => {
    await renderApp({ device: { position: null } });
    await pressControl("Nearest");
    expect(screen.getByText(/can’t tell where you are/)).toBeOnTheScreen();
  });
});
