import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { PBXFileReference, PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import {
  EXTENSION_TARGET_NAME,
  type IosTarget,
} from "@/plugins/support/iosTargets";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const COPIED_FILES = ["package.json", "app.config.ts", "tsconfig.json"];
const LINKED_DIRECTORIES = [
  "node_modules",
  "assets",
  "domain",
  "modules",
  "plugins",
];
const TARGET_NAMES: Record<IosTarget, string> = {
  app: "Bascule",
  extension: EXTENSION_TARGET_NAME,
};

/** A timeout for the `beforeAll` that calls `runPrebuild`. */
export const PREBUILD_TIMEOUT_MS = 300_000;

/** Overrides the developer's shell, so that a result depends only on the test. */
const BASE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  APP_BUNDLE_ID: "com.example.bascule",
  APPLE_TEAM_ID: "",
  GOOGLE_SERVICES_FILE: "",
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  ENABLE_CARPLAY: "",
};

export type IosTargetSummary = {
  /** Paths relative to the prebuild's directory. */
  sourcePaths: string[];
  resourcePaths: string[];
  buildSettings: Record<string, unknown>;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
};

export type Prebuild = {
  /** Contains the generated `ios` and `android` directories. */
  directory: string;
  readText: (relativePath: string) => string;
  getIosTarget: (target: IosTarget) => IosTargetSummary;
  readAndroidManifest: () => Promise<
    AndroidConfig.Manifest.AndroidManifest["manifest"]
  >;
  remove: () => void;
};

function readIosTarget(directory: string, name: string): IosTargetSummary {
  const iosDirectory = path.join(directory, "ios");
  const project = XcodeProject.open(
    path.join(iosDirectory, "Bascule.xcodeproj/project.pbxproj"),
  );
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  );
  if (!PBXNativeTarget.is(target))
    throw new Error(`No native target with name "${name}"`);
  const listPaths = (isa: string) =>
    target.props.buildPhases
      .filter((phase) => phase.isa === isa)
      .flatMap((phase) => phase.props.files)
      .map(({ props }) => props.fileRef)
      .filter((reference) => PBXFileReference.is(reference))
      .map((reference) => reference.getRealPath())
      .map((filePath) => path.relative(directory, filePath));
  const readPlist = (fileName: string) =>
    plist.parse(
      fs.readFileSync(path.join(iosDirectory, name, fileName), "utf8"),
    );
  return {
    sourcePaths: listPaths("PBXSourcesBuildPhase"),
    resourcePaths: listPaths("PBXResourcesBuildPhase"),
    buildSettings: { ...target.getDefaultConfiguration().props.buildSettings },
    infoPlist: readPlist("Info.plist"),
    entitlements: readPlist(`${name}.entitlements`),
  };
}

/** Runs a clean `expo prebuild` in a temporary directory. It takes several seconds. */
export async function runPrebuild(
  options: {
    platform?: "ios" | "android";
    environment?: Record<string, string>;
  } = {},
): Promise<Prebuild> {
  const directory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), "bascule-prebuild-")),
  );
  const remove = () => fs.rmSync(directory, { recursive: true, force: true });
  for (const name of COPIED_FILES) {
    fs.copyFileSync(
      path.join(REPOSITORY_ROOT, name),
      path.join(directory, name),
    );
  }
  for (const name of LINKED_DIRECTORIES) {
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, name),
      path.join(directory, name),
    );
  }
  const cliPath = require.resolve("expo/bin/cli");
  const cliArguments = [
    "prebuild",
    "--no-install",
    "--platform",
    options.platform ?? "all",
  ];
  try {
    await promisify(execFile)(process.execPath, [cliPath, ...cliArguments], {
      cwd: directory,
      env: { ...process.env, ...BASE_ENVIRONMENT, ...options.environment },
    });
  } catch (error) {
    remove();
    throw error;
  }
  const manifestPath = path.join(
    directory,
    "android/app/src/main/AndroidManifest.xml",
  );
  return {
    directory,
    readText: (relativePath) =>
      fs.readFileSync(path.join(directory, relativePath), "utf8"),
    getIosTarget: (target) => readIosTarget(directory, TARGET_NAMES[target]),
    readAndroidManifest: async () =>
      (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath))
        .manifest,
    remove,
  };
}
