import { LOCALES } from "@bascule/domain/schemas/common";
import type { Browser } from "playwright-core";

import { SURFACES } from "@/dev/control/surfaceRoutes";

import type { Screenshot } from "./contactSheet";

const VIEWPORT = { width: 1290, height: 800 };

/** Every state of each system surface, for the labels that match `namePattern`. */
export async function captureGalleries(
  browser: Browser,
  namePattern: RegExp,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const [surfaceName, { renderGallery }] of Object.entries(SURFACES)) {
    for (const locale of LOCALES) {
      const label = `gallery-${surfaceName}.${locale}`;
      if (!namePattern.test(label)) continue;
      const page = await browser.newPage({ viewport: VIEWPORT });
      await page.setContent(renderGallery(locale));
      await page.locator("body[data-fitted]").waitFor();
      screenshots.push({
        label,
        png: await page.screenshot({ fullPage: true }),
      });
      await page.close();
    }
  }
  return screenshots;
}
