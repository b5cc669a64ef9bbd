export const APP_SCHEME = "bascule";

/** Opens the nearest bridge, else the first followed bridge, else Bridges. */
export const NEAREST_DEEP_LINK = `${APP_SCHEME}://nearest`;

/** Opens Bridge detail. */
export function getBridgeDeepLink(bridgeId: string): string {
  return `${APP_SCHEME}://bridge/${bridgeId}`;
}
