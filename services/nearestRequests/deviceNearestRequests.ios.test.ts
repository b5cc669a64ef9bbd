import fs from "node:fs";

import { DeviceEventEmitter, Settings } from "react-native";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import {
  createDeviceNearestRequests,
  NEAREST_REQUEST_KEY,
} from "./deviceNearestRequests";
import { NEAREST_REQUEST_MAX_AGE_MS } from "./storedNearestRequests";

jest.mock("react-native/Libraries/Settings/NativeSettingsManager", () => ({
  __esModule: true,
  default: { getConstants: () => ({ settings: {} }), setValues: jest.fn() },
}));

const listener = jest.fn();
let unsubscribe = () => {};

/** The event that React Native sends when the intent writes to `UserDefaults`. */
function pressButton(ageMs = 0) {
  DeviceEventEmitter.emit("settingsUpdated", {
    [NEAREST_REQUEST_KEY]: TEST_NOW_MS - ageMs,
  });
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
