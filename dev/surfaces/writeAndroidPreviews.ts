// Renders the pictures of Android's widget gallery from the real layout.
// Usage: npx tsx dev/surfaces/writeAndroidPreviews.ts
import path from "node:path";

import { buildAndroidWidgetContent } from "@bascule/domain/displayStatus/androidWidgetContent";
import { LOCALES } from "@bascule/domain/schemas/common";

import { launchBrowser } from "@/e2e/support/browser";

import { TEST_NOW_MS } from "../builders/domainBuilders";
import { renderSurfacePage } from "./surfacePage";
import { ANDROID_SIZES, createAndroidRenderer } from "./widgetGallery";
import { buildStateSource } from "./widgetStates";

const RESOURCE_DIRECTORY = path.join(
  __dirname,
  "../../plugins/widgets/android/res",
);

async function writeAndroidPreviews(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  const renderWidget = createAndroidRenderer(ANDROID_SIZES["2 × 2"], "light");
  for (const locale of LOCALES) {
    const content = buildAndroidWidgetContent(
      buildStateSource({}, locale),
      "clarence-st",
      TEST_NOW_MS,
    );
    await page.setContent(renderSurfacePage("Preview", renderWidget(content)));
    await page.waitForSelector("body[data-fitted]");
    const directoryName = locale === "en" ? "drawable" : `drawable-${locale}`;
    await page.locator(".surface").screenshot({
      path: path.join(
        RESOURCE_DIRECTORY,
        directoryName,
        "bridgewidget_preview.png",
      ),
      style: "body { background: none !important }",
      omitBackground: true,
    });
  }
  await browser.close();
}

void writeAndroidPreviews();
