import type { DeviceState } from "../standIns/simulatedDevice";
import type { StandInInstall } from "../standIns/standInInstallApi";
import { advanceTime, pressControl, type renderApp } from "./renderApp";

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const TRANSITION_DURATION_MS = 1000;

/** Opens the deep link `path`, such as "alerts" or "bridge/carlton-st". */
export async function openPath(app: RenderedApp, path: string): Promise<void> {
  await app.openUrl(`bascule://${path}`);
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function pressNotify(
  app: RenderedApp,
  bridgeId = "carlton-st",
): Promise<void> {
  await openPath(app, `bridge/${bridgeId}`);
  await pressControl("Notify", "switch");
}

export async function pressFollowLive(
  app: RenderedApp,
  bridgeId = "carlton-st",
): Promise<void> {
  await openPath(app, `bridge/${bridgeId}`);
  await pressControl("Follow live");
}

/** Leaves the app, applies `change` to the device and returns to the app. */
export async function changeInBackground(
  app: RenderedApp,
  change: Partial<DeviceState>,
): Promise<void> {
  await app.setForeground(false);
  await app.updateDevice(change);
  await app.setForeground(true);
  await advanceTime(TRANSITION_DURATION_MS);
}

/** The server's only install. */
export function getServerInstall(app: RenderedApp): StandInInstall {
  const [install, ...others] = app.installApi.installs.values();
  if (!install || others.length > 0) {
    throw new Error(
      `Expected 1 install, found ${app.installApi.installs.size}`,
    );
  }
  return install;
}
