import { Platform, Settings } from "react-native";

import type { NearestRequests } from "./nearestRequests";
import {
  createStoredNearestRequests,
  type NearestRequestStore,
} from "./storedNearestRequests";

/** The `UserDefaults` key that OpenNearestBridgeIntent.swift writes. */
export const NEAREST_REQUEST_KEY = "nearestRequestedAtMs";

const userDefaultsStore: NearestRequestStore = {
  getRequestedAtMs() {
    const value: unknown = Settings.get(NEAREST_REQUEST_KEY);
    return typeof value === "number" ? value : null;
  },
  clear: () => Settings.set({ [NEAREST_REQUEST_KEY]: null }),
  watch(onChange) {
    const watchId = Settings.watchKeys(NEAREST_REQUEST_KEY, onChange);
    return () => Settings.clearWatch(watchId);
  },
};

export function createDeviceNearestRequests(): NearestRequests {
  return Platform.OS === "ios"
    ? createStoredNearestRequests(userDefaultsStore, Date.now)
    : { subscribe: () => () => {} };
}
