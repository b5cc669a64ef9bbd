import type { Appearance } from "@bascule/domain/display/palette";
import { SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";
import type { Browser, Page } from "playwright-core";

import { DEVICE_STORAGE_KEY } from "@/dev/standIns/browserGlobals";
import type { DeviceState } from "@/dev/standIns/simulatedDevice";

const ACTION_TIMEOUT_MS = 30_000;

export type PhoneScreen = {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
};

export const SCREENS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
} satisfies Record<string, PhoneScreen>;

export type PhoneOptions = {
  appUrl: string;
  controlUrl: string;
  nowMs: number;
  device?: Partial<DeviceState>;
  /** Values that the app finds in its storage at the first launch. */
  storage?: Record<string, unknown>;
  screen?: PhoneScreen;
  appearance?: Appearance;
};

/** A browser page that stands in for one phone with the app installed. */
export type Phone = {
  page: Page;
  /** Starts or restarts the app at the deep link `path`. */
  launchApp: (path?: string) => Promise<void>;
  getDevice: () => Promise<DeviceState>;
  updateDevice: (changes: Partial<DeviceState>) => Promise<void>;
  close: () => Promise<void>;
};

export async function createPhone(
  browser: Browser,
  {
    appUrl,
    controlUrl,
    nowMs,
    device = {},
    storage = {},
    screen = SCREENS.regular,
    appearance = "light",
  }: PhoneOptions,
): Promise<Phone> {
  const localStorage = Object.entries({
    ...storage,
    [DEVICE_STORAGE_KEY]: device,
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: screen.width, height: screen.height },
    deviceScaleFactor: 2,
    colorScheme: appearance,
    timezoneId: SEAWAY_TIME_ZONE,
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(appUrl).origin, localStorage }],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.clock.install({ time: nowMs });
  await context.addInitScript((url) => {
    globalThis.controlUrl = url;
  }, controlUrl);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: screen.insets,
  });

  return {
    page,
    async launchApp(path = "/") {
      await page.goto(path);
      await page.waitForFunction(() =>
        Boolean(document.getElementById("root")?.innerText),
      );
    },
    getDevice: () => page.evaluate(() => simulatedDevice.getState()),
    updateDevice: (changes) =>
      page.evaluate((state) => simulatedDevice.setState(state), changes),
    close: () => context.close(),
  };
}
