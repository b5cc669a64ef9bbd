import type { NavigationApp } from "@bascule/domain/navigation/navigationUrls";

import type { SimulatedDevice } from "@/dev/standIns/simulatedDevice";
import {
  createNavigationApps,
  type NavigationApps,
} from "@/services/navigationApps/navigationApps";

const APPS_BY_SCHEME: Record<string, NavigationApp> = {
  "maps:": "apple",
  "comgooglemaps:": "google",
  "google.navigation:": "google",
  "waze:": "waze",
};

/** The production logic over a simulated URL handler that records `openedUrls`. */
export function createStandInNavigationApps(
  device: SimulatedDevice,
): NavigationApps {
  function hasHandler(url: string): boolean {
    const { installedNavigationApps } = device.getState();
    const app = APPS_BY_SCHEME[url.slice(0, url.indexOf(":") + 1)];
    // Every Android navigation app handles the generic "geo:" scheme.
    return app
      ? installedNavigationApps.includes(app)
      : installedNavigationApps.length > 0;
  }

  return createNavigationApps(device.getState().platform, {
    canOpenUrl: async (url) => hasHandler(url),
    async openUrl(url) {
      if (!hasHandler(url)) throw new Error(`No app handles url "${url}"`);
      device.setState(({ openedUrls }) => ({
        openedUrls: [...openedUrls, url],
      }));
    },
  });
}
