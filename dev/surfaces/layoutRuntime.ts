import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import vm from "node:vm";

import { transformFileSync } from "@babel/core";

import type { LayoutNode } from "./layoutNode";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const LIBRARY_DIRECTORY = path.dirname(
  require.resolve("expo-widgets/package.json"),
);
const CACHE_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  "node_modules/.cache/bascule",
);

/** The options with which Metro compiles an iOS release build. */
const METRO_CALLER = {
  name: "metro",
  bundler: "metro",
  platform: "ios",
  engine: "hermes",
  isDev: false,
};

function readPackageVersion(packageName: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return JSON.parse(fs.readFileSync(manifestPath, "utf8")).version;
}

/** The JavaScript that the widget extension runs, built once per library version. */
function readRuntimeBundle(): string {
  const versions = ["expo-widgets", "@expo/ui"].map(readPackageVersion);
  const bundlePath = path.join(
    CACHE_DIRECTORY,
    `widgetRuntime-${versions.join("-")}.js`,
  );
  if (!fs.existsSync(bundlePath)) {
    // Test workers can build at the same time, so each renames a file of its own.
    const outputPath = `${bundlePath}.${process.pid}`;
    const scriptPath = path.join(LIBRARY_DIRECTORY, "scripts/build-bundle.mjs");
    fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
    execFileSync(
      process.execPath,
      [scriptPath, REPOSITORY_ROOT, "--bundle-output", outputPath],
      {
        stdio: "pipe",
        env: {
          ...process.env,
          NODE_ENV: "production",
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
        },
      },
    );
    fs.renameSync(outputPath, bundlePath);
  }
  return fs.readFileSync(bundlePath, "utf8");
}

/** The source text into which Babel turns the "widget" function `exportName`. */
function compileLayout(layoutPath: string, exportName: string): string {
  const code = transformFileSync(path.join(REPOSITORY_ROOT, layoutPath), {
    cwd: REPOSITORY_ROOT,
    envName: "production",
    caller: METRO_CALLER,
  })?.code;
  const exports: Record<string, unknown> = {};
  // A serialised layout can use no import, so every import resolves to nothing.
  vm.runInNewContext(code ?? "", { exports, require: () => () => ({}) });
  const source = exports[exportName];
  if (typeof source !== "string") {
    throw new Error(
      `exportName "${exportName}" of ${layoutPath} is not a "widget" function`,
    );
  }
  return source;
}

/** Copies a value out of the runtime. JSON has no `Infinity`, which frames use. */
function copyAsJson(value: unknown) {
  return JSON.parse(
    JSON.stringify(value, (_key, item) =>
      item === Infinity ? Number.MAX_VALUE : item,
    ),
  );
}

/**
 * Loads the layout that `layoutPath` (relative to the repository) exports into
 * expo-widgets' own runtime, as the extension does. A widget's `environment`
 * takes its entry's date as `timestamp`, in epoch milliseconds.
 */
export function loadLayout<Result = LayoutNode>(
  layoutPath: string,
  exportName: string,
): (props: object, environment: object) => Result {
  const context = vm.createContext();
  vm.runInContext(readRuntimeBundle(), context);
  context.__expoWidgetLayout = vm.runInContext(
    `(${compileLayout(layoutPath, exportName)})`,
    context,
  );
  return (props, environment) =>
    copyAsJson(context.__expoWidgetRender(copyAsJson(props), environment));
}
