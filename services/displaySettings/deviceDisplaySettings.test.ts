import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";

import { createDeviceDisplaySettings } from "./deviceDisplaySettings";

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function setSystemSettings(
  languageCodes: (string | null)[],
  uses24hourClock: boolean,
) {
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
}

test("lists the known language codes in order", () => {
  setSystemSettings(["fr", null, "en"], true);
  expect(createDeviceDisplaySettings().languageCodes.getValue()).toEqual([
    "fr",
    "en",
  ]);
});

test("reads the clock format again when the app returns", () => {
  setSystemSettings(["en"], true);
  const { uses24HourClock } = createDeviceDisplaySettings();
  setSystemSettings(["en"], false);
  jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");
  expect(uses24HourClock.getValue()).toBe(false);
});
