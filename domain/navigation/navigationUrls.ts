import type { Coordinates } from "../schemas/common";
import type { DevicePlatform } from "../schemas/install";

export const NAVIGATION_APPS = ["apple", "google", "waze"] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export type Destination = Coordinates & { name: string };

/** The apps that exist on each platform, whether installed or not. */
export const PLATFORM_NAVIGATION_APPS: Record<DevicePlatform, NavigationApp[]> =
  {
    ios: ["apple", "google", "waze"],
    android: ["google", "waze"],
  };

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

/** The URL that starts driving directions to `destination` in `app`. */
export function buildNavigationUrl(
  app: NavigationApp,
  platform: DevicePlatform,
  destination: Coordinates,
): string {
  const point = formatCoordinates(destination);
  switch (app) {
    case "apple":
      return `maps://?daddr=${point}&dirflg=d`;
    case "google":
      return platform === "ios"
        ? `comgooglemaps://?daddr=${point}&directionsmode=driving`
        : `google.navigation:q=${point}&mode=d`;
    case "waze":
      return `waze://?ll=${point}&navigate=yes`;
  }
}

/** The URL that opens `destination` in the system's maps app. */
export function buildSystemMapsUrl(
  platform: DevicePlatform,
  destination: Destination,
): string {
  if (platform === "ios") {
    return buildNavigationUrl("apple", platform, destination);
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as is.
  const label = encodeURIComponent(destination.name)
    .replaceAll("(", "%28")
    .replaceAll(")", "%29");
  return `geo:0,0?q=${formatCoordinates(destination)}(${label})`;
}
