import {
  DEFAULT_PREFERENCES,
  type NavAppPreference,
} from "@bascule/domain/schemas/preferences";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";
import { pressControl, renderApp } from "@/dev/testing/renderApp";

const WEST_APPROACH = "43.19096,-79.20185";
const EAST_APPROACH = "43.19187,-79.19932";
const SYSTEM_MAPS_URL = Platform.select({
  ios: `maps://?daddr=${WEST_APPROACH}&dirflg=d`,
  android: `geo:0,0?q=${WEST_APPROACH}(Carlton%20St)`,
});
const WITHOUT_WAZE: Partial<DeviceState> = {
  installedNavigationApps: ["apple", "google"],
};

async function openNavigationSheet(
  navApp: NavAppPreference,
  device: Partial<DeviceState> = {},
) {
  const storage = createMemoryStorage();
  await storage.setItem(
    "bascule.preferences",
    JSON.stringify({ version: 1, state: { ...DEFAULT_PREFERENCES, navApp } }),
  );
  const app = await renderApp({
    url: "bascule://bridge/carlton-st",
    storage,
    device,
  });
  await pressControl("Navigate");
  return app;
}

test("an app that is not installed is not listed", async () => {
  await openNavigationSheet("ask", WITHOUT_WAZE);
  expect(screen.queryByText("Waze")).toBeNull();
});

test("the default app is listed first", async () => {
  await openNavigationSheet("waze");
  expect(
    screen.getAllByText(/^(Waze|Google Maps|Apple Maps)$/)[0],
  ).toHaveTextContent("Waze");
});

test("choosing a default that is not installed opens the system's maps app", async () => {
  const { device } = await openNavigationSheet("waze", WITHOUT_WAZE);
  await pressControl(/Default/);
  expect(device.getState().openedUrls).toEqual([SYSTEM_MAPS_URL]);
});

test("an app removed while the sheet is open falls back to the system's maps app", async () => {
  const app = await openNavigationSheet("ask");
  await app.updateDevice(WITHOUT_WAZE);
  await pressControl("Waze");
  expect(app.device.getState().openedUrls).toEqual([SYSTEM_MAPS_URL]);
});

test("the destination is the approach on the driver's bank", async () => {
  const { device } = await openNavigationSheet("ask", {
    locationPermission: "granted",
    position: { lat: 43.19, lng: -79.15 },
  });
  await pressControl("Waze");
  expect(device.getState().openedUrls).toEqual([
    `waze://?ll=${EAST_APPROACH}&navigate=yes`,
  ]);
});

test("navigating does not ask for the location", async () => {
  const { device } = await openNavigationSheet("ask");
  await pressControl("Waze");
  expect(device.getState().permissionPrompts).toEqual([]);
});

test("a phone without any maps app shows an error", async () => {
  await openNavigationSheet("ask", { installedNavigationApps: [] });
  await pressControl("Maps app");
  expect(
    screen.getByText(/^No maps app could open/, {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
