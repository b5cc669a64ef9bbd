import fs from "node:fs";
import path from "node:path";

import {
  PREBUILD_TIMEOUT_MS,
  runPrebuild,
  type Prebuild,
} from "@/dev/native/prebuild";

import { listSwiftSources } from "../widgets/displayCoreSources";
import { NOT_SET_UP_MESSAGE } from "./carMessages";
import {
  listAndroidAutoCoreSources,
  listCarPlayCoreSources,
} from "./carSources";

const ANDROID_MAIN = "android/app/src/main";
const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/app/bascule/car`;

let prebuild: Prebuild;
let manifest: Awaited<ReturnType<Prebuild["readAndroidManifest"]>>;

function listImports(sourcePaths: string[]): string[] {
  return sourcePaths.flatMap(
    (sourcePath) =>
      fs.readFileSync(sourcePath, "utf8").match(/(?<=^\s*import )\S+/gm) ?? [],
  );
}

// withBascule.test.ts has the prebuild without CarPlay.
beforeAll(async () => {
  prebuild = await runPrebuild({ environment: { ENABLE_CARPLAY: "1" } });
  manifest = await prebuild.readAndroidManifest();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => prebuild?.remove());

describe("with ENABLE_CARPLAY, the iOS app", () => {
  test("has the driving-task entitlement", () => {
    expect(
      prebuild.getIosTarget("app").entitlements[
        "com.apple.developer.carplay-driving-task"
      ],
    ).toBe(true);
  });

  test("has a car scene beside the phone's", () => {
    expect(
      prebuild.getIosTarget("app").infoPlist.UIApplicationSceneManifest,
    ).toMatchObject({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
        ],
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneClassName: "CPTemplateApplicationScene",
            UISceneDelegateClassName: "CarPlaySceneDelegate",
          },
        ],
      },
    });
  });

  test("defines the delegate under the name that the scene uses", () => {
    expect(
      prebuild.readText("ios/Bascule/CarPlaySceneDelegate.swift"),
    ).toContain("@objc(CarPlaySceneDelegate)");
  });

  test("compiles each car source once", () => {
    const expectedPaths = [
      ...listCarPlayCoreSources(),
      ...listSwiftSources("carPlay"),
    ].map((sourcePath) => `ios/Bascule/${path.basename(sourcePath)}`);
    const { sourcePaths } = prebuild.getIosTarget("app");
    expect(
      sourcePaths
        .filter((sourcePath) => expectedPaths.includes(sourcePath))
        .sort(),
    ).toEqual(expectedPaths.sort());
  });

  test("leaves the shared sources in the widget extension too", () => {
    expect(prebuild.getIosTarget("extension").sourcePaths).toContain(
      "ios/ExpoWidgetsTarget/DisplayStatus.swift",
    );
  });

  test("names the App Group that holds the document", () => {
    expect(
      prebuild.getIosTarget("app").infoPlist.ExpoWidgetsAppGroupIdentifier,
    ).toBe("group.com.example.bascule");
  });

  test("translates the text that it shows without a document", () => {
    const key = /String\(localized: "(.+)"\)/.exec(
      prebuild.readText("ios/Bascule/CarPlaySession.swift"),
    )![1];
    const { strings } = JSON.parse(
      prebuild.readText("ios/Bascule/Localizable.xcstrings"),
    );
    expect(strings[key].localizations.fr.stringUnit.value).toBe(
      NOT_SET_UP_MESSAGE.fr,
    );
  });
});

describe("the Android app", () => {
  test("exports a point-of-interest car service", () => {
    expect(manifest.application?.[0].service).toContainEqual({
      $: {
        "android:name": "app.bascule.car.BasculeCarService",
        "android:exported": "true",
      },
      "intent-filter": [
        {
          action: [{ $: { "android:name": "androidx.car.app.CarAppService" } }],
          category: [
            { $: { "android:name": "androidx.car.app.category.POI" } },
          ],
        },
      ],
    });
  });

  test("compiles that service", () => {
    expect(
      prebuild.readText(`${KOTLIN_DIRECTORY}/BasculeCarService.kt`),
    ).toContain("class BasculeCarService");
  });

  test.each([
    {
      "android:name": "com.google.android.gms.car.application",
      "android:resource": "@xml/automotive_app_desc",
    },
    { "android:name": "androidx.car.app.minCarApiLevel", "android:value": "7" },
  ])("declares $android:name", (attributes) => {
    expect(manifest.application?.[0]["meta-data"]).toContainEqual({
      $: attributes,
    });
  });

  test("describes itself as a template app", () => {
    expect(
      prebuild.readText(`${ANDROID_MAIN}/res/xml/automotive_app_desc.xml`),
    ).toContain('<uses name="template" />');
  });

  test("depends on the Car App Library", () => {
    expect(prebuild.readText("android/app/build.gradle")).toContain(
      'implementation("androidx.car.app:app-projected:1.7.0")',
    );
  });

  test.each(["BridgeListScreen.kt", "BridgeRowsScreen.kt"])(
    "%s imports R from the configured package",
    (fileName) => {
      expect(prebuild.readText(`${KOTLIN_DIRECTORY}/${fileName}`)).toContain(
        "import com.example.bascule.R\n",
      );
    },
  );

  test("translates the text that it shows without a document", () => {
    expect(
      prebuild.readText(`${ANDROID_MAIN}/res/values-es/car.xml`),
    ).toContain(NOT_SET_UP_MESSAGE.es);
  });
});

test("the Swift that decides the content imports only Foundation", () => {
  expect(
    listImports(listCarPlayCoreSources()).filter(
      (name) => !name.startsWith("Foundation"),
    ),
  ).toEqual([]);
});

test("the Kotlin that decides the content imports only the standard libraries", () => {
  expect(
    listImports(listAndroidAutoCoreSources()).filter(
      (name) => !/^(java|kotlin)\./.test(name),
    ),
  ).toEqual([]);
});
