import { getCalendars, getLocales } from "expo-localization";
import { AppState, Dimensions, PixelRatio } from "react-native";
import { createStore } from "zustand/vanilla";

import { observeStore } from "../observable";
import type { DisplaySettings } from "./displaySettings";

function readSettings() {
  return {
    languageCodes: getLocales().flatMap(
      ({ languageCode }) => languageCode ?? [],
    ),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    fontScale: PixelRatio.getFontScale(),
  };
}

export function createDeviceDisplaySettings(): DisplaySettings {
  const store = createStore(readSettings);
  const refreshSettings = () => store.setState(readSettings());
  AppState.addEventListener("change", refreshSettings);
  Dimensions.addEventListener("change", refreshSettings);
  return {
    languageCodes: observeStore(store, (state) => state.languageCodes),
    uses24HourClock: observeStore(store, (state) => state.uses24HourClock),
    fontScale: observeStore(store, (state) => state.fontScale),
  };
}
