import { CANAL_MIN_ZOOM } from "@bascule/domain/map/cameraPresets";
import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/dev/testing/renderApp";
import { getMapCamera, renderMap } from "@/dev/testing/renderMap";

const DRIVER_LNG = -79.2155;
const OTTAWA = { lat: 45.42, lng: -75.7 };
const VANCOUVER = { lat: 49.28, lng: -123.12 };
const REFUSING_DRIVER = { locationPromptAnswer: "denied" } as const;

test("location is requested when the map first opens, and not before", async () => {
  const { device } = await renderApp();
  expect(device.getState().permissionPrompts).toEqual([]);
  await pressControl("Map", "tab");
  expect(device.getState().permissionPrompts).toEqual(["location"]);
});

test("the map opens on a driver who is near a canal", async () => {
  await renderMap();
  expect(getMapCamera().center.lng).toBeCloseTo(DRIVER_LNG);
});

test("the driver's position is marked", async () => {
  await renderMap();
  expect(screen.getByLabelText("Your location")).toBeOnTheScreen();
});

test("without permission, the map shows the whole system", async () => {
  await renderMap({ device: REFUSING_DRIVER });
  expect(getMapCamera().zoom).toBeLessThan(CANAL_MIN_ZOOM);
});

test("without permission, the banner leads to the system settings", async () => {
  const { device } = await renderMap({ device: REFUSING_DRIVER });
  await pressControl("Turn on");
  expect(device.getState().openedUrls).toEqual(["app-settings:"]);
});

test("permission granted in the system settings centres the map on return", async () => {
  const app = await renderMap({ device: REFUSING_DRIVER });
  await app.setForeground(false);
  await app.updateDevice({ locationPermission: "granted" });
  await app.setForeground(true);
  expect(getMapCamera().center.lng).toBeCloseTo(DRIVER_LNG);
});

test("choosing a canal dismisses the location banner", async () => {
  await renderMap({ device: REFUSING_DRIVER });
  await pressControl("Welland Canal");
  expect(screen.queryByText(/^Location is off/)).toBeNull();
});

test("Centre on me without permission shows the banner again", async () => {
  await renderMap({ device: REFUSING_DRIVER });
  await pressControl("Welland Canal");
  await pressControl("Centre on me");
  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
});

test("a position that cannot be read can be tried again", async () => {
  const app = await renderMap({ device: { position: null } });
  await app.updateDevice({ position: { lat: 43.18, lng: DRIVER_LNG } });
  await pressControl("Try again");
  expect(getMapCamera().center.lng).toBeCloseTo(DRIVER_LNG);
});

test("Centre on me returns to the driver", async () => {
  await renderMap();
  await pressControl("Montréal area");
  await pressControl("Centre on me");
  expect(getMapCamera().center.lng).toBeCloseTo(DRIVER_LNG);
});

test("returning to the app leaves the map where the driver put it", async () => {
  const app = await renderMap();
  await pressControl("Montréal area");
  const camera = getMapCamera();
  await app.setForeground(false);
  await app.setForeground(true);
  expect(getMapCamera()).toBe(camera);
});

test("a driver far from both canals is told the distance", async () => {
  await renderMap({ device: { position: OTTAWA } });
  expect(
    screen.getByText("The nearest bridge is 126 km away."),
  ).toBeOnTheScreen();
});

test("Centre on me centres on a distant driver who is on the basemap", async () => {
  await renderMap({ device: { position: OTTAWA } });
  await pressControl("Centre on me");
  expect(getMapCamera().center.lng).toBeCloseTo(OTTAWA.lng);
});

test("Centre on me shows the whole system to a driver who is off the basemap", async () => {
  await renderMap({ device: { position: VANCOUVER } });
  await pressControl("Welland Canal");
  await pressControl("Centre on me");
  expect(getMapCamera().center.lng).toBeCloseTo(-76.4, 1);
});
