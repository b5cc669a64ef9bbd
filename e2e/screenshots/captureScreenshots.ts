// Usage: npm run screenshots -- [name pattern] [--variant light --variant dark]
import { mkdir, readdir, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import pMap from "p-map";
import type { Browser } from "playwright-core";

import { startAppServer } from "@/e2e/support/appServer";
import { launchBrowser } from "@/e2e/support/browser";

import { captureGalleries } from "./captureGalleries";
import { captureScene } from "./captureScene";
import { renderContactSheet, type Screenshot } from "./contactSheet";
import type { Scene } from "./scene";
import { VARIANTS, type Variant } from "./variants";

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const OUTPUT_DIRECTORY = path.join(__dirname, "output");
const SCREENSHOTS_PER_SHEET = 5;

/** Every `*Scenes.ts` file exports its list as `SCENES`. */
async function loadScenes(): Promise<Scene[]> {
  const fileNames = (await readdir(SCENE_DIRECTORY)).filter((name) =>
    name.endsWith("Scenes.ts"),
  );
  const sceneFiles: { SCENES: Scene[] }[] = await Promise.all(
    fileNames.map((name) => import(path.join(SCENE_DIRECTORY, name))),
  );
  return sceneFiles.flatMap((sceneFile) => sceneFile.SCENES);
}

async function writeImage(name: string, png: Buffer): Promise<string> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, png);
  return filePath;
}

type Capture = { scene: Scene; variant: Variant };

/** Writes each screenshot and one sheet of them all. A failure sets the exit code. */
async function captureSheet(
  browser: Browser,
  appUrl: string,
  captures: Capture[],
): Promise<void> {
  const screenshots: Screenshot[] = [];
  for (const { scene, variant } of captures) {
    const label = `${scene.name}.${variant.name}`;
    try {
      const png = await captureScene(browser, appUrl, scene, variant);
      await writeImage(label, png);
      screenshots.push({ label, png });
    } catch (error) {
      console.error(`${label} failed:`, error);
      process.exitCode = 1;
    }
  }
  const [first] = screenshots;
  if (!first) return;
  const sheet = await renderContactSheet(browser, screenshots);
  console.log(await writeImage(`sheets/${first.label}`, sheet));
}

function groupBySheet(captures: Capture[]): Capture[][] {
  const sheetCount = Math.ceil(captures.length / SCREENSHOTS_PER_SHEET);
  return Array.from({ length: sheetCount }, (_, index) =>
    captures.slice(
      index * SCREENSHOTS_PER_SHEET,
      (index + 1) * SCREENSHOTS_PER_SHEET,
    ),
  );
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: "string", multiple: true } },
  });
  const namePattern = new RegExp(positionals[0] ?? "");
  const variants = VARIANTS.filter(
    ({ name }) => values.variant?.includes(name) ?? true,
  );
  const captures = (await loadScenes())
    .filter((scene) => namePattern.test(scene.name))
    .flatMap((scene) => variants.map((variant) => ({ scene, variant })));

  const appServer = await startAppServer();
  const browser = await launchBrowser();
  await pMap(
    groupBySheet(captures),
    (group) => captureSheet(browser, appServer.url, group),
    {
      concurrency: os.availableParallelism(),
    },
  );
  for (const { label, png } of await captureGalleries(browser, namePattern)) {
    console.log(await writeImage(label, png));
  }
  await browser.close();
  await appServer.stop();
}

void main();
