import type { Browser } from "playwright-core";

import { buildSnapshot, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { startScriptedServer } from "@/dev/feed/scriptedServer";
import { createPhone } from "@/e2e/support/phone";

import type { Scene } from "./scene";
import type { Variant } from "./variants";

const ANIMATION_DURATION_MS = 1200;

/** Returns the PNG of `scene`. An uncaught error in the app fails the capture. */
export async function captureScene(
  browser: Browser,
  appUrl: string,
  scene: Scene,
  variant: Variant,
): Promise<Buffer> {
  const { appearance, locale, screen, fontScale, uses24HourClock } = variant;
  const clockOffsetMs = TEST_NOW_MS - Date.now();
  const server = await startScriptedServer(
    {
      snapshot: buildSnapshot(),
      availability: "available",
      hasVesselPositions: true,
      alerts: [],
      ...scene,
    },
    () => Date.now() + clockOffsetMs,
  );
  const phone = await createPhone(browser, {
    appUrl,
    controlUrl: server.url,
    nowMs: TEST_NOW_MS,
    appearance,
    screen: { ...screen, height: scene.screenHeight ?? screen.height },
    device: {
      languageCodes: [locale],
      fontScale,
      uses24HourClock,
      ...scene.device,
    },
    storage: scene.storage,
  });
  const { page } = phone;
  try {
    await phone.launchApp(scene.path);
    await scene.prepare?.({ ...phone, locale, server });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page
      .locator('[data-testid="browser-map"][aria-busy="true"]:visible')
      .waitFor({ state: "hidden" });
    return await page.screenshot();
  } finally {
    for (const error of await page.pageErrors()) {
      console.error(`${scene.name} (${variant.name}): ${error.stack}`);
      process.exitCode = 1;
    }
    await phone.close();
    await server.stop();
  }
}
