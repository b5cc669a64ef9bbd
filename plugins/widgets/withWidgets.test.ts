import fs from "node:fs";
import path from "node:path";

import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";

import {
  PREBUILD_TIMEOUT_MS,
  runPrebuild,
  type Prebuild,
} from "@/dev/native/prebuild";
import { findSyntaxErrors } from "@/dev/native/syntaxCheck";

import { listDisplayCoreSources, listSwiftSources } from "./displayCoreSources";

const EXTENSION_DIRECTORY = "ios/ExpoWidgetsTarget";
const RESOURCE_DIRECTORY = "android/app/src/main/res";

let prebuild: Prebuild;

beforeAll(async () => {
  prebuild = await runPrebuild({
    environment: { EXPO_PUBLIC_API_URL: "http://192.168.1.20:3000" },
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => prebuild?.remove());

function readWidgetSwift(): string {
  return listSwiftSources("widgetExtension")
    .map((sourcePath) => fs.readFileSync(sourcePath, "utf8"))
    .join("\n");
}

describe("iOS", () => {
  const readChoiceSource = () =>
    prebuild.readText(`${EXTENSION_DIRECTORY}/BridgeChoice.swift`);
  const readCatalog = () =>
    JSON.parse(
      prebuild.readText(`${EXTENSION_DIRECTORY}/Localizable.xcstrings`),
    ).strings;

  test("the extension compiles the widgets, the picker and the display core", () => {
    const expected = [
      ...listDisplayCoreSources(),
      ...listSwiftSources("widgetExtension"),
      "BridgeChoice.swift",
    ].map(
      (sourcePath) => `${EXTENSION_DIRECTORY}/${path.basename(sourcePath)}`,
    );
    expect(prebuild.getIosTarget("extension").sourcePaths).toEqual(
      expect.arrayContaining(expected),
    );
  });

  test("the widget bundle lists both widgets", () => {
    expect(prebuild.readText(`${EXTENSION_DIRECTORY}/index.swift`)).toMatch(
      /BridgeWidget\(\)\s+FollowsWidget\(\)/,
    );
  });

  test("the picker offers Nearest and every bridge", () => {
    const rawValues = [
      ...readChoiceSource().matchAll(/case \w+ = "(.+)"/g),
    ].map((match) => match[1]);
    expect(rawValues).toEqual([
      "nearest",
      ...CATALOG_BRIDGES.map(({ id }) => id),
    ]);
  });

  test("the generated picker has no syntax error", () => {
    expect(findSyntaxErrors("BridgeChoice.swift", readChoiceSource())).toEqual(
      [],
    );
  });

  test("the picker's bridge names are translated", () => {
    expect(readCatalog()["Clarence St"].localizations.fr.stringUnit.value).toBe(
      "Rue Clarence",
    );
  });

  test("every visible literal in the widgets' Swift is in the string catalog", () => {
    const literalPattern =
      /(?:Text\(|Label\(|DisplayName\(|description\(|title: |Resource = )"(.+?)"/g;
    const literals = [...readWidgetSwift().matchAll(literalPattern)].map(
      (match) => match[1],
    );
    expect(Object.keys(readCatalog())).toEqual(
      expect.arrayContaining(literals),
    );
  });

  test("the extension can receive WidgetKit pushes and open the App Group", () => {
    expect(prebuild.getIosTarget("extension").entitlements).toEqual({
      "aps-environment": "development",
      "com.apple.security.application-groups": ["group.com.example.bascule"],
    });
  });

  test("the app can receive the background push", () => {
    expect(prebuild.getIosTarget("app").infoPlist.UIBackgroundModes).toContain(
      "remote-notification",
    );
  });

  test("the extension can reach a development server over HTTP", () => {
    expect(
      prebuild.getIosTarget("extension").infoPlist.NSAppTransportSecurity,
    ).toEqual({ NSAllowsLocalNetworking: true });
  });

  test("expo-widgets stores a layout under the key that LayoutView reads", () => {
    const sourcePath = "node_modules/expo-widgets/ios/WidgetObject.swift";
    expect(prebuild.readText(sourcePath)).toContain(
      '"__expo_widgets_\\(name)_layout"',
    );
  });
});

describe("Android", () => {
  test("the manifest declares the widget with a translatable label", async () => {
    const { application } = await prebuild.readAndroidManifest();
    expect(application![0].receiver!.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        "android:name": ".widget.BridgeWidget",
        "android:label": "@string/bridge_widget_label",
      }),
    );
  });

  test.each([
    'android:resizeMode="horizontal|vertical"',
    'android:configure="com.example.bascule.WidgetConfigurationActivity"',
    'android:description="@string/widget_bridgewidget_description"',
    'android:previewImage="@drawable/bridgewidget_preview"',
  ])("the provider has %s", (attribute) => {
    expect(
      prebuild.readText(
        `${RESOURCE_DIRECTORY}/xml/widgetprovider_bridgewidget.xml`,
      ),
    ).toContain(attribute);
  });

  test("the description is translated", () => {
    expect(
      prebuild.readText(`${RESOURCE_DIRECTORY}/values-fr/bridge_widget.xml`),
    ).toContain('name="widget_bridgewidget_description">Voyez');
  });

  test("the description is not defined twice", () => {
    expect(
      prebuild.readText(`${RESOURCE_DIRECTORY}/values/strings.xml`),
    ).not.toContain("widget_bridgewidget_description");
  });

  test.each(["drawable", "drawable-fr", "drawable-es"])(
    "%s has the gallery preview",
    (directoryName) => {
      const previewPath = path.join(
        prebuild.directory,
        RESOURCE_DIRECTORY,
        directoryName,
        "bridgewidget_preview.png",
      );
      expect(fs.existsSync(previewPath)).toBe(true);
    },
  );
});
