import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { observeDeviceConnectivity } from "./deviceConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %s is online: %s", (isConnected, expected) => {
  const isOnline = observeDeviceConnectivity();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected } as NetInfoState);
  expect(isOnline.getValue()).toBe(expected);
});

test("turns off the probe of a third-party host", () => {
  observeDeviceConnectivity();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
