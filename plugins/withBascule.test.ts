import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { NEAREST_DEEP_LINK } from "@bascule/domain/navigation/deepLinks";
import { LOCALES } from "@bascule/domain/schemas/common";
import plist from "@expo/plist";

import {
  PREBUILD_TIMEOUT_MS,
  runPrebuild,
  type Prebuild,
} from "@/dev/native/prebuild";
import { findSyntaxErrors, listNativeSources } from "@/dev/native/syntaxCheck";

import { NATIVE_MESSAGES } from "./nativeMessages";

const TARGETS = ["app", "extension"] as const;
const TARGET_DIRECTORIES = {
  app: "ios/Bascule",
  extension: "ios/ExpoWidgetsTarget",
};
const ANDROID_MAIN = "android/app/src/main";
const GOOGLE_SERVICES_PATH = path.join(
  os.tmpdir(),
  `bascule-google-services-${process.pid}.json`,
);

let prebuild: Prebuild;
let manifest: Awaited<ReturnType<Prebuild["readAndroidManifest"]>>;

function hasFile(relativePath: string): boolean {
  return fs.existsSync(path.join(prebuild.directory, relativePath));
}

/** The string literals of a Swift file that contain a space: its visible text. */
function listPhrases(swiftPath: string): string[] {
  const literals = prebuild.readText(swiftPath).match(/"[^"\n]*"/g) ?? [];
  return literals
    .map((literal) => literal.slice(1, -1))
    .filter((text) => text.includes(" "));
}

beforeAll(async () => {
  fs.writeFileSync(GOOGLE_SERVICES_PATH, "{}");
  prebuild = await runPrebuild({
    environment: {
      APPLE_TEAM_ID: "TEAMID1234",
      GOOGLE_SERVICES_FILE: GOOGLE_SERVICES_PATH,
    },
  });
  manifest = await prebuild.readAndroidManifest();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(GOOGLE_SERVICES_PATH);
  prebuild?.remove();
});

describe.each(TARGETS)("the iOS %s target", (target) => {
  const directory = TARGET_DIRECTORIES[target];

  test("is built for iOS 18 by the configured team", () => {
    const { IPHONEOS_DEPLOYMENT_TARGET, DEVELOPMENT_TEAM } =
      prebuild.getIosTarget(target).buildSettings;
    expect([Number(IPHONEOS_DEPLOYMENT_TARGET), DEVELOPMENT_TEAM]).toEqual([
      18,
      "TEAMID1234",
    ]);
  });

  test("refers only to files that exist", () => {
    const { sourcePaths, resourcePaths } = prebuild.getIosTarget(target);
    expect(
      [...sourcePaths, ...resourcePaths].filter(
        (filePath) => !hasFile(filePath),
      ),
    ).toEqual([]);
  });

  test("is in the App Group", () => {
    const { entitlements } = prebuild.getIosTarget(target);
    expect(entitlements["com.apple.security.application-groups"]).toEqual([
      "group.com.example.bascule",
    ]);
  });

  test("compiles the button's intent", () => {
    expect(prebuild.getIosTarget(target).sourcePaths).toContain(
      `${directory}/OpenNearestBridgeIntent.swift`,
    );
  });

  test("bundles its own string catalog, once", () => {
    const catalogPaths = prebuild
      .getIosTarget(target)
      .resourcePaths.filter((name) => name.endsWith(".xcstrings"));
    expect(catalogPaths).toEqual([`${directory}/Localizable.xcstrings`]);
  });

  test("translates each phrase of the button into every locale", () => {
    const { strings } = JSON.parse(
      prebuild.readText(`${directory}/Localizable.xcstrings`),
    );
    const phrases = prebuild
      .getIosTarget(target)
      .sourcePaths.filter((sourcePath) => sourcePath.includes("NearestBridge"))
      .flatMap(listPhrases);
    const localeLists = new Set(
      phrases.map((phrase) =>
        Object.keys(strings[phrase]?.localizations ?? {}).join(),
      ),
    );
    expect([...localeLists]).toEqual([LOCALES.join()]);
  });

  test("declares an unlinked device id and no other collected data", () => {
    const manifestPath = `${directory}/PrivacyInfo.xcprivacy`;
    expect(prebuild.getIosTarget(target).resourcePaths).toContain(manifestPath);
    expect(plist.parse(prebuild.readText(manifestPath))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeDeviceID",
          NSPrivacyCollectedDataTypeLinked: false,
        },
      ],
    });
  });
});

describe("the iOS extension", () => {
  test("has a bundle id under the app's", () => {
    const { buildSettings } = prebuild.getIosTarget("extension");
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      "com.example.bascule.widgets",
    );
  });

  test("has the app's display name", () => {
    const { buildSettings } = prebuild.getIosTarget("extension");
    expect(buildSettings.INFOPLIST_KEY_CFBundleDisplayName).toBe("Bascule");
  });

  test("is the only target that compiles the control", () => {
    const hasControl = TARGETS.filter((target) =>
      prebuild
        .getIosTarget(target)
        .sourcePaths.some((name) =>
          name.endsWith("NearestBridgeControl.swift"),
        ),
    );
    expect(hasControl).toEqual(["extension"]);
  });

  test.each(["NearestBridgeControl()", "WidgetLiveActivity()"])(
    "lists %s in its bundle",
    (entry) => {
      expect(prebuild.readText("ios/ExpoWidgetsTarget/index.swift")).toContain(
        entry,
      );
    },
  );
});

describe("the iOS app", () => {
  const getInfoPlist = () => prebuild.getIosTarget("app").infoPlist;

  test("has no CarPlay scene, entitlement or source by default", () => {
    expect(JSON.stringify(prebuild.getIosTarget("app"))).not.toMatch(
      /carplay|CPTemplate/i,
    );
  });

  test("supports Live Activities with frequent pushes", () => {
    expect(getInfoPlist()).toMatchObject({
      NSSupportsLiveActivities: true,
      NSSupportsLiveActivitiesFrequentUpdates: true,
      ExpoWidgets_EnablePushNotifications: true,
    });
  });

  test("can receive time-sensitive pushes", () => {
    expect(prebuild.getIosTarget("app").entitlements).toMatchObject({
      "aps-environment": "development",
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  test("runs in the background only for a push", () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(["remote-notification"]);
  });

  test("has purpose strings only for location in use and for the APIs that libraries link", () => {
    const usageKeys = Object.keys(getInfoPlist()).filter((key) =>
      key.endsWith("UsageDescription"),
    );
    expect(usageKeys.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test.each(LOCALES)("has its purpose strings in locale %s", (locale) => {
    expect(
      prebuild
        .readText(`ios/Bascule/Supporting/${locale}.lproj/InfoPlist.strings`)
        .split("\n"),
    ).toEqual([
      `NSLocationWhenInUseUsageDescription = "${NATIVE_MESSAGES.locationUsage[locale]}";`,
      `NSMotionUsageDescription = "${NATIVE_MESSAGES.motionUsage[locale]}";`,
    ]);
  });

  test("handles its own scheme", () => {
    expect(JSON.stringify(getInfoPlist().CFBundleURLTypes)).toContain(
      '"bascule"',
    );
  });

  test("can detect the three navigation apps", () => {
    expect(getInfoPlist().LSApplicationQueriesSchemes).toEqual([
      "maps",
      "comgooglemaps",
      "waze",
    ]);
  });
});

describe("the Android app", () => {
  const TILE_CLASS = "app.bascule.tile.NearestBridgeTileService";
  const TILE_PATH = `${ANDROID_MAIN}/java/${TILE_CLASS.replaceAll(".", "/")}.kt`;

  test("requests only the permissions that it uses", () => {
    const permissions = manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(permissions?.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
      "androidx.car.app.MAP_TEMPLATES",
    ]);
  });

  test("is left out of backups", () => {
    expect(manifest.application?.[0].$["android:allowBackup"]).toBe("false");
  });

  test("can detect the navigation apps", () => {
    const intents = manifest.queries.flatMap(({ intent }) => intent ?? []);
    const schemes = intents.map(({ data }) => data?.[0].$["android:scheme"]);
    expect(schemes).toEqual(
      expect.arrayContaining(["geo", "google.navigation", "waze"]),
    );
  });

  test("handles its own scheme", () => {
    expect(JSON.stringify(manifest.application?.[0].activity)).toContain(
      '"android:scheme":"bascule"',
    );
  });

  test("contains the configured Firebase file", () => {
    expect(hasFile("android/app/google-services.json")).toBe(true);
  });

  test("declares a tile that only the system can bind", () => {
    expect(
      manifest.application?.[0].service?.find(
        ({ $ }) => $["android:name"] === TILE_CLASS,
      ),
    ).toMatchObject({
      $: {
        "android:exported": "true",
        "android:permission": "android.permission.BIND_QUICK_SETTINGS_TILE",
      },
      "intent-filter": [
        {
          action: [
            {
              $: {
                "android:name": "android.service.quicksettings.action.QS_TILE",
              },
            },
          ],
        },
      ],
    });
  });

  test("compiles a tile that opens the nearest-bridge link", () => {
    expect(prebuild.readText(TILE_PATH)).toContain(`"${NEAREST_DEEP_LINK}"`);
  });

  test.each([
    ["values", "Nearest bridge"],
    ["values-fr", "Pont le plus proche"],
    ["values-es", "Puente más cercano"],
  ])("labels the tile in %s", (directoryName, label) => {
    expect(
      prebuild.readText(
        `${ANDROID_MAIN}/res/${directoryName}/nearest_bridge_tile.xml`,
      ),
    ).toContain(label);
  });

  test.each([
    "drawable/nearest_bridge_tile.xml",
    "drawable-xhdpi/notification_icon.png",
    "drawable-xhdpi/splashscreen_logo.png",
    "mipmap-xhdpi/ic_launcher_monochrome.webp",
  ])("has the image %s", (resourcePath) => {
    expect(hasFile(`${ANDROID_MAIN}/res/${resourcePath}`)).toBe(true);
  });
});

test("no generated or edited Swift or Kotlin file has a syntax error", () => {
  const errors = ["ios", "android"]
    .flatMap((name) => listNativeSources(path.join(prebuild.directory, name)))
    .flatMap((sourcePath) =>
      findSyntaxErrors(sourcePath, fs.readFileSync(sourcePath, "utf8")),
    );
  expect(errors).toEqual([]);
});
