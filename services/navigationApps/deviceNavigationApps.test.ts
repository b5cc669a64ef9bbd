import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { createDeviceNavigationApps } from "./deviceNavigationApps";

jest.mock("expo-linking", () => ({
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
}));

const DESTINATION = { lat: 43.19, lng: -79.2, name: "Carlton St" };

beforeEach(() => {
  jest.mocked(canOpenURL).mockReset().mockResolvedValue(true);
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

test("only the apps of this platform are listed", async () => {
  expect(await createDeviceNavigationApps().listInstalledApps()).toEqual(
    Platform.select({
      ios: ["apple", "google", "waze"],
      android: ["google", "waze"],
    }),
  );
});

test("an app is listed only when its scheme has a handler", async () => {
  jest
    .mocked(canOpenURL)
    .mockImplementation(async (url) => url.startsWith("waze:"));
  expect(await createDeviceNavigationApps().listInstalledApps()).toEqual([
    "waze",
  ]);
});

test("a rejected query counts as not installed", async () => {
  jest.mocked(canOpenURL).mockRejectedValue(new Error("Undeclared scheme"));
  expect(await createDeviceNavigationApps().listInstalledApps()).toEqual([]);
});

test("Google Maps opens with the URL of this platform", async () => {
  await createDeviceNavigationApps().startNavigation("google", DESTINATION);
  expect(jest.mocked(openURL).mock.calls).toEqual([
    [
      expect.stringMatching(
        Platform.OS === "ios" ? /^comgooglemaps:/ : /^google\.navigation:/,
      ),
    ],
  ]);
});

test("an app that does not open falls back to the system's maps app", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No handler"));
  await createDeviceNavigationApps().startNavigation("waze", DESTINATION);
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(Platform.OS === "ios" ? /^maps:/ : /^geo:/),
  );
});

test("navigation rejects when the system's maps app does not open either", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("No handler"));
  await expect(
    createDeviceNavigationApps().startNavigation("waze", DESTINATION),
  ).rejects.toThrow("No handler");
});
