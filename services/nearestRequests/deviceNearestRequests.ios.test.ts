import fs from "node:fs";

import { DeviceEventEmitter, Settings } from "react-native";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import {
  createDeviceNearestRequests,
  NEAREST_REQUEST_KEY,
} from "./deviceNearestRequests";
import { NEAREST_REQUEST_MAX_AGE_MS } from "./storedNearestRequests";

const mockUserDefaults: Record<string, unknown> = {};

jest.mock("react-native/Libraries/Settings/NativeSettingsManager", () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ settings: {} }),
    // RCTTurboModule.mm omits null values from a dictionary argument.
    setValues(values: Record<string, unknown>) {
      for (const [key, value] of Object.entries(values))
        if (value !== null) mockUserDefaults[key] = value;
    },
  },
}));

const listener = jest.fn();
let unsubscribe = () => {};

/** React Native sends all of `UserDefaults` after native code changes any key. */
function writeUserDefault(key: string, value: unknown) {
  mockUserDefaults[key] = value;
  DeviceEventEmitter.emit("settingsUpdated", { ...mockUserDefaults });
}

function pressButton(ageMs = 0) {
  writeUserDefault(NEAREST_REQUEST_KEY, TEST_NOW_MS - ageMs);
}

function subscribeListener() {
  unsubscribe = createDeviceNearestRequests().subscribe(listener);
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  Settings.set({ [NEAREST_REQUEST_KEY]: null });
  listener.mockClear();
});

afterEach(() => unsubscribe());

test("a launch without a press reports nothing", () => {
  subscribeListener();
  expect(listener).not.toHaveBeenCalled();
});

test("a press during a cold start is reported on subscription", () => {
  pressButton(NEAREST_REQUEST_MAX_AGE_MS);
  subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("an expired press is not replayed", () => {
  pressButton(NEAREST_REQUEST_MAX_AGE_MS + 1);
  subscribeListener();
  expect(listener).not.toHaveBeenCalled();
});

test("each press in a running app is reported", () => {
  subscribeListener();
  pressButton(2);
  pressButton(1);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("a handled press is not reported to a later subscriber", () => {
  pressButton();
  subscribeListener();
  unsubscribe();
  subscribeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a handled press is not replayed when another key changes", () => {
  subscribeListener();
  pressButton();
  writeUserDefault("otherKey", true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a press after unsubscribing is not reported", () => {
  subscribeListener();
  unsubscribe();
  pressButton();
  expect(listener).not.toHaveBeenCalled();
});

test("the Swift intent writes the key that the app reads", () => {
  const source = fs.readFileSync(
    "plugins/nearestButton/ios/OpenNearestBridgeIntent.swift",
    "utf8",
  );
  expect(source).toContain(`"${NEAREST_REQUEST_KEY}"`);
});
