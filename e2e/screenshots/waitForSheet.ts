import type { Page } from "playwright-core";

import { waitUntil } from "@/dev/testing/waitUntil";

const SAMPLE_INTERVAL_MS = 300;

/**
 * Resolves when a sheet has finished opening. A click on a sheet that is still
 * below the screen would scroll the whole app to reach it.
 */
export async function waitForSheet(page: Page): Promise<void> {
  const screenHeight = page.viewportSize()?.height ?? 0;
  const getTop = async () =>
    (await page.getByRole("dialog").boundingBox())?.y ?? screenHeight;
  await waitUntil(async () => {
    const previousTop = await getTop();
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    return previousTop < screenHeight && (await getTop()) === previousTop;
  });
}
