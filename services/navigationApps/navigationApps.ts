import {
  buildNavigationUrl,
  buildSystemMapsUrl,
  PLATFORM_NAVIGATION_APPS,
  type Destination,
  type NavigationApp,
} from "@bascule/domain/navigation/navigationUrls";
import type { DevicePlatform } from "@bascule/domain/schemas/install";

export type NavigationApps = {
  platform: DevicePlatform;
  listInstalledApps(): Promise<NavigationApp[]>;
  /**
   * Opens `destination` in `app`, or in the system's maps app when `app` is
   * "system" or does not open. Rejects when that does not open either.
   */
  startNavigation(
    app: NavigationApp | "system",
    destination: Destination,
  ): Promise<void>;
};

/** The operating system's handling of URLs. */
export type UrlOpener = {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
};

/** Only the scheme of a URL decides whether an app handles it. */
const PROBE_DESTINATION = { lat: 0, lng: 0 };

export function createNavigationApps(
  platform: DevicePlatform,
  { canOpenUrl, openUrl }: UrlOpener,
): NavigationApps {
  function checkIsInstalled(app: NavigationApp): Promise<boolean> {
    const url = buildNavigationUrl(app, platform, PROBE_DESTINATION);
    // iOS rejects a scheme that LSApplicationQueriesSchemes does not list.
    return canOpenUrl(url).catch(() => false);
  }

  return {
    platform,

    async listInstalledApps() {
      const apps = PLATFORM_NAVIGATION_APPS[platform];
      const results = await Promise.all(apps.map(checkIsInstalled));
      return apps.filter((_app, index) => results[index]);
    },

    async startNavigation(app, destination) {
      const openSystemMaps = () =>
        openUrl(buildSystemMapsUrl(platform, destination));
      if (app === "system") {
        await openSystemMaps();
        return;
      }
      const url = buildNavigationUrl(app, platform, destination);
      await openUrl(url).catch(openSystemMaps);
    },
  };
}
