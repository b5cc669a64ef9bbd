import fs from "node:fs";
import path from "node:path";

import type { Localized } from "@bascule/domain/schemas/common";
import { LOCALES } from "@bascule/domain/schemas/common";
import plist from "@expo/plist";
import type { ExpoConfig } from "expo/config";
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from "expo/config-plugins";

import { applyAnchoredEdit, type AnchoredEdit } from "./anchoredEdit";

/** The widget extension that expo-widgets generates. */
export const EXTENSION_TARGET_NAME = "ExpoWidgetsTarget";

const STRING_CATALOG_NAME = "Localizable.xcstrings";
const WIDGET_BUNDLE_ANCHOR = "WidgetLiveActivity()";

export type IosTarget = "app" | "extension";

type TargetContext = {
  project: XcodeProject;
  targetUuid: string;
  groupName: string;
  directory: string;
  /** The path of a file in `directory`, as its Xcode group refers to it. */
  getGroupPath: (fileName: string) => string;
};

/** Runs `action` after expo-widgets has generated the extension and its target. */
function withTarget(
  config: ExpoConfig,
  target: IosTarget,
  action: (context: TargetContext) => void,
): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const project = modConfig.modResults;
    const isApp = target === "app";
    const name = isApp
      ? IOSConfig.XcodeUtils.getProjectName(projectRoot)
      : EXTENSION_TARGET_NAME;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, name);
    action({
      project,
      targetUuid,
      groupName: name,
      directory: path.join(platformProjectRoot, name),
      // The extension's group has a path of its own; the app's group has none.
      getGroupPath: (fileName) => (isApp ? `${name}/${fileName}` : fileName),
    });
    return modConfig;
  });
}

function addResource(
  context: TargetContext,
  fileName: string,
  fileType: string,
): void {
  const { project, targetUuid, groupName } = context;
  // Without a Resources phase, the xcode package adds the file to the app's.
  if (!project.buildPhase("Resources", targetUuid)) {
    project.addBuildPhase(
      [],
      "PBXResourcesBuildPhase",
      "Resources",
      targetUuid,
    );
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName,
    filepath: context.getGroupPath(fileName),
    isBuildFile: true,
  });
  const children: { value: string; comment: string }[] =
    project.pbxGroupByName(groupName).children;
  for (const { value, comment } of children) {
    if (comment === fileName)
      project.pbxFileReferenceSection()[value].lastKnownFileType = fileType;
  }
}

function addSwiftFile(
  { directory, getGroupPath, ...location }: TargetContext,
  fileName: string,
  contents: string,
): void {
  fs.writeFileSync(path.join(directory, fileName), contents);
  IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
    ...location,
    filepath: getGroupPath(fileName),
  });
}

/** Compiles the Swift files at the absolute `sourcePaths` into `target`. */
export const withSwiftFiles: ConfigPlugin<{
  target: IosTarget;
  sourcePaths: string[];
}> = (config, { target, sourcePaths }) =>
  withTarget(config, target, (context) => {
    for (const sourcePath of sourcePaths) {
      addSwiftFile(
        context,
        path.basename(sourcePath),
        fs.readFileSync(sourcePath, "utf8"),
      );
    }
  });

/** Compiles the generated Swift source `contents` into `target`. */
export const withGeneratedSwiftFile: ConfigPlugin<{
  target: IosTarget;
  fileName: string;
  contents: string;
}> = (config, { target, fileName, contents }) =>
  withTarget(config, target, (context) =>
    addSwiftFile(context, fileName, contents),
  );

/** Adds a generated file to the bundle of `target`. `fileType` is Xcode's name for its type. */
export const withIosResource: ConfigPlugin<{
  target: IosTarget;
  fileName: string;
  fileType: string;
  contents: string;
}> = (config, { target, fileName, fileType, contents }) =>
  withTarget(config, target, (context) => {
    fs.writeFileSync(path.join(context.directory, fileName), contents);
    addResource(context, fileName, fileType);
  });

function buildCatalogEntry(text: Localized<string>) {
  const localizations = LOCALES.map((locale) => [
    locale,
    { stringUnit: { state: "translated", value: text[locale] } },
  ]);
  return {
    extractionState: "manual",
    localizations: Object.fromEntries(localizations),
  };
}

/** Adds `strings` to the string catalog of `target`. The English text is the key. */
export const withCatalogStrings: ConfigPlugin<{
  target: IosTarget;
  strings: Localized<string>[];
}> = (config, { target, strings }) =>
  withTarget(config, target, (context) => {
    const catalogPath = path.join(context.directory, STRING_CATALOG_NAME);
    const catalog = fs.existsSync(catalogPath)
      ? JSON.parse(fs.readFileSync(catalogPath, "utf8"))
      : { sourceLanguage: "en", version: "1.0", strings: {} };
    for (const text of strings)
      catalog.strings[text.en] = buildCatalogEntry(text);
    fs.writeFileSync(catalogPath, JSON.stringify(catalog, null, 2));
    addResource(context, STRING_CATALOG_NAME, "text.json.xcstrings");
    for (const locale of LOCALES) context.project.addKnownRegion(locale);
  });

/** Edits the generated file `fileName` in the directory of `target`. */
const withIosFileEdit: ConfigPlugin<
  { target: IosTarget; fileName: string } & AnchoredEdit
> = (config, { target, fileName, ...edit }) =>
  withTarget(config, target, ({ directory }) => {
    const filePath = path.join(directory, fileName);
    fs.writeFileSync(
      filePath,
      applyAnchoredEdit(fs.readFileSync(filePath, "utf8"), edit, filePath),
    );
  });

/** Lists the widget or control types `typeNames` in the extension's `WidgetBundle`. */
export const withWidgetBundleEntries: ConfigPlugin<string[]> = (
  config,
  typeNames,
) =>
  withIosFileEdit(config, {
    target: "extension",
    fileName: "index.swift",
    anchor: WIDGET_BUNDLE_ANCHOR,
    replacement: [
      ...typeNames.map((name) => `${name}()`),
      WIDGET_BUNDLE_ANCHOR,
    ].join("\n    "),
  });

/** Gives the extension the app's display name. expo-widgets uses the target's name. */
export const withExtensionDisplayName: ConfigPlugin = (config) =>
  withTarget(config, "extension", ({ project, targetUuid }) => {
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      project.pbxNativeTargetSection()[targetUuid].buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations)
      buildSettings.INFOPLIST_KEY_CFBundleDisplayName = `"${config.name}"`;
  });

/** Merges `values` into the extension's Info.plist or entitlements. */
export const withExtensionPlist: ConfigPlugin<{
  file: "info" | "entitlements";
  values: Record<string, unknown>;
}> = (config, { file, values }) =>
  withTarget(config, "extension", ({ directory }) => {
    const fileName =
      file === "info" ? "Info.plist" : `${EXTENSION_TARGET_NAME}.entitlements`;
    const filePath = path.join(directory, fileName);
    const current = plist.parse(fs.readFileSync(filePath, "utf8"));
    fs.writeFileSync(filePath, plist.build({ ...current, ...values }));
  });
