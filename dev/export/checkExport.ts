// Exports the production bundles, fails if one holds a module from dev/, and prints their sizes.
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { PROJECT_DIRECTORY, runExpo } from "../expoCommand";

const PLATFORMS = ["ios", "android"] as const;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server)\//;
const APP_SOURCE_PATTERN = /^\/?app\/BasculeApp\.tsx$/;

type PlatformFiles = {
  bundle: string;
  assets: { path: string; ext: string }[];
};
type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles>;
};

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function formatTotalSize(
  outputDirectory: string,
  filePaths: string[],
): Promise<string> {
  const fileStats = await Promise.all(
    [...new Set(filePaths)].map((filePath) =>
      stat(path.join(outputDirectory, filePath)),
    ),
  );
  const byteCount = fileStats.reduce((total, { size }) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkSources(sourceMapPath: string): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(sourceMapPath);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(
      `${sourceMapPath} does not list ${APP_SOURCE_PATTERN}, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The production bundle contains ${forbiddenSources.join(", ")}`,
    );
  }
}

async function main(): Promise<void> {
  const outputDirectory = await mkdtemp(
    path.join(os.tmpdir(), "bascule-export-"),
  );
  // The Hermes compiler for Linux is published for x64 only.
  const bytecodeArguments =
    process.platform === "linux" && process.arch !== "x64"
      ? ["--no-bytecode"]
      : [];
  await runExpo(
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...bytecodeArguments,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: "https://api.bascule.invalid" },
    },
  );

  const { fileMetadata } = await readJson<ExportMetadata>(
    path.join(outputDirectory, "metadata.json"),
  );
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    await checkSources(path.join(outputDirectory, `${bundle}.map`));
    const bundleSize = await formatTotalSize(outputDirectory, [bundle]);
    const assetSize = await formatTotalSize(
      outputDirectory,
      assets.map((asset) => asset.path),
    );
    const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
    console.log(
      `${platform}: nothing from dev/; bundle ${bundleSize}; assets ${assetSize}, with ${fontCount} fonts`,
    );
  }
  await rm(outputDirectory, { recursive: true });
}

void main();
