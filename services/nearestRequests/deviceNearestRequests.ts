import { Platform, Settings } from "react-native";

import type { NearestRequests } from "./nearestRequests";
import {
  createStoredNearestRequests,
  type NearestRequestStore,
} from "./storedNearestRequests";

/** The `UserDefaults` key that OpenNearestBridgeIntent.swift writes. */
export const NEAREST_REQUEST_KEY = "nearestRequestedAtMs";

/** React Native drops a null from a native call, so null cannot delete the key. */
const NO_REQUEST = 0;

const userDefaultsStore: NearestRequestStore = {
  getRequestedAtMs() {
    const value: unknown = Settings.get(NEAREST_REQUEST_KEY);
    return typeof value === "number" && value !== NO_REQUEST ? value : null;
  },
  clear: () => Settings.set({ [NEAREST_REQUEST_KEY]: NO_REQUEST }),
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
