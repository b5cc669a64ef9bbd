// Renders each SVG file in assets/images to a PNG file of the same name.
// Usage: npx tsx e2e/screenshots/renderIcons.ts
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { launchBrowser } from "@/e2e/support/browser";

const IMAGE_DIRECTORY = path.join(__dirname, "../../assets/images");

async function main(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({
    viewport: { width: 1100, height: 1100 },
  });
  const fileNames = await readdir(IMAGE_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith(".svg"))) {
    const sourcePath = path.join(IMAGE_DIRECTORY, fileName);
    await page.setContent(await readFile(sourcePath, "utf8"));
    await page.locator("svg").screenshot({
      path: sourcePath.replace(/svg$/, "png"),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
