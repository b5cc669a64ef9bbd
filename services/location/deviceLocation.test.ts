import * as Location from "expo-location";

import { createDeviceLocation } from "./deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const location = createDeviceLocation();

function buildPermission(status: string) {
  return { status } as Location.LocationPermissionResponse;
}

beforeEach(() => jest.resetAllMocks());

test("converts the last known position", async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 43.1, longitude: -79.2 },
  } as Location.LocationObject);
  expect(await location.getLastKnownPosition()).toEqual({
    lat: 43.1,
    lng: -79.2,
  });
});

test("has no position when location services are off", async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(
    new Error("Disabled"),
  );
  expect(await location.getCurrentPosition()).toBeNull();
});

test("stops waiting for a fix that never arrives", async () => {
  jest.useFakeTimers();
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getCurrentPosition();
  await jest.runOnlyPendingTimersAsync();
  expect(await position).toBeNull();
});

test("counts an unreadable permission as denied", async () => {
  nativeLocation.getForegroundPermissionsAsync.mockRejectedValue(
    new Error("Failed"),
  );
  expect(await location.getPermission()).toBe("denied");
});

test("does not request a permission that is granted", async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(
    buildPermission("granted"),
  );
  await location.requestPermission();
  expect(
    nativeLocation.requestForegroundPermissionsAsync,
  ).not.toHaveBeenCalled();
});

test("requests a permission that is undetermined", async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(
    buildPermission("undetermined"),
  );
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(
    buildPermission("granted"),
  );
  expect(await location.requestPermission()).toBe("granted");
});

test("asks for a fix without Android's location settings dialog", async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(
    new Error("Disabled"),
  );
  await location.getCurrentPosition();
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
