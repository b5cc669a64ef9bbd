import fs from "node:fs";
import path from "node:path";

import { LOCALES, type Localized } from "@bascule/domain/schemas/common";
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

import { applyAnchoredEdit } from "./anchoredEdit";

type ManifestService = NonNullable<
  AndroidConfig.Manifest.ManifestApplication["service"]
>[number];

function withMainDirectory(
  config: ExpoConfig,
  action: (mainDirectory: string) => void | Promise<void>,
): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await action(
        path.join(modConfig.modRequest.platformProjectRoot, "app/src/main"),
      );
      return modConfig;
    },
  ]);
}

function getPackageName(source: string, sourcePath: string): string {
  const packageName = /^package ([\w.]+)$/m.exec(source)?.[1];
  if (!packageName)
    throw new Error(`No package declaration in sourcePath ${sourcePath}`);
  return packageName;
}

/**
 * Compiles the Kotlin files at the absolute `sourcePaths` into the app. Their
 * `import app.bascule.R` is rewritten, because `R` is in the configured package.
 */
export const withKotlinFiles: ConfigPlugin<string[]> = (config, sourcePaths) =>
  withMainDirectory(config, (mainDirectory) => {
    for (const sourcePath of sourcePaths) {
      const source = fs.readFileSync(sourcePath, "utf8");
      const packagePath = getPackageName(source, sourcePath).split(".");
      const outputDirectory = path.join(mainDirectory, "java", ...packagePath);
      fs.mkdirSync(outputDirectory, { recursive: true });
      fs.writeFileSync(
        path.join(outputDirectory, path.basename(sourcePath)),
        source.replace(
          /^import app\.bascule\.R$/m,
          `import ${config.android?.package}.R`,
        ),
      );
    }
  });

/** Merges the absolute `resourceDirectory` into the app's `res` directory. */
export const withAndroidResources: ConfigPlugin<string> = (
  config,
  resourceDirectory,
) =>
  withMainDirectory(config, (mainDirectory) =>
    fs.cpSync(resourceDirectory, path.join(mainDirectory, "res"), {
      recursive: true,
    }),
  );

/** Writes `strings`, keyed by resource name, to `fileName` in each locale's directory. */
export const withAndroidStrings: ConfigPlugin<{
  fileName: string;
  strings: Record<string, Localized<string>>;
}> = (config, { fileName, strings }) =>
  withMainDirectory(config, async (mainDirectory) => {
    for (const locale of LOCALES) {
      const directoryName = locale === "en" ? "values" : `values-${locale}`;
      const items = Object.entries(strings).map(([name, text]) => ({
        $: { name },
        _: text[locale],
      }));
      await XML.writeXMLAsync({
        path: path.join(mainDirectory, "res", directoryName, fileName),
        xml: { resources: { string: items } },
      });
    }
  });

/** Declares an exported service. `attributes` are further `android:` attributes. */
export const withAndroidService: ConfigPlugin<{
  className: string;
  action: string;
  category?: string;
  attributes?: Record<`android:${string}`, string>;
}> = (config, { className, action, category, attributes }) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const service: ManifestService = {
      $: {
        "android:name": className,
        "android:exported": "true",
        ...attributes,
      },
      "intent-filter": [
        {
          action: [{ $: { "android:name": action } }],
          category: category ? [{ $: { "android:name": category } }] : [],
        },
      ],
    };
    const others = application.service?.filter(
      ({ $ }) => $["android:name"] !== className,
    );
    application.service = [...(others ?? []), service];
    return modConfig;
  });

/** Adds the Maven `coordinates` to the app module's dependencies. */
export const withGradleDependencies: ConfigPlugin<string[]> = (
  config,
  coordinates,
) =>
  withAppBuildGradle(config, (modConfig) => {
    const anchor = "dependencies {\n";
    const lines = coordinates.map((name) => `    implementation("${name}")\n`);
    modConfig.modResults.contents = applyAnchoredEdit(
      modConfig.modResults.contents,
      { anchor, replacement: anchor + lines.join("") },
      modConfig.modResults.path,
    );
    return modConfig;
  });
