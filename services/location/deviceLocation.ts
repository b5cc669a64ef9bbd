import type { Coordinates } from "@bascule/domain/schemas/common";
import * as Location from "expo-location";

import type { LocationPermission, LocationService } from "./locationService";

const POSITION_TIMEOUT_MS = 6000;

async function readPermission(
  request: Promise<Location.LocationPermissionResponse>,
): Promise<LocationPermission> {
  const response = await request.catch(() => null);
  return response?.status ?? "denied";
}

/** Null when `request` fails, as with location services off, or times out. */
async function readPosition(
  request: Promise<Location.LocationObject | null>,
): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const location = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  if (location === null) return null;
  return { lat: location.coords.latitude, lng: location.coords.longitude };
}

function getPermission(): Promise<LocationPermission> {
  return readPermission(Location.getForegroundPermissionsAsync());
}

/**
 * Android sends the app to the background for each request, even a granted one.
 * The map requests a position on each return, so that would never end.
 */
async function requestPermission(): Promise<LocationPermission> {
  if ((await getPermission()) === "granted") return "granted";
  return readPermission(Location.requestForegroundPermissionsAsync());
}

export function createDeviceLocation(): LocationService {
  return {
    getPermission,
    requestPermission,
    getLastKnownPosition: () =>
      readPosition(Location.getLastKnownPositionAsync()),
    getCurrentPosition: () =>
      readPosition(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          // This Android dialog also sends the app to the background.
          mayShowUserSettingsDialog: false,
        }),
      ),
  };
}
