// Expo compiles only this file; the hook lets it import other TypeScript files.
import "tsx/cjs";

import { PALETTES } from "@bascule/domain/display/palette";
import { APP_SCHEME } from "@bascule/domain/navigation/deepLinks";
import { LOCALES } from "@bascule/domain/schemas/common";
import type { ConfigContext, ExpoConfig } from "expo/config";

import { parseBuildSettings } from "./plugins/buildSettings";
import { NATIVE_MESSAGES } from "./plugins/nativeMessages";
import { withBascule } from "./plugins/withBascule";

const settings = parseBuildSettings(process.env);

const ICON_BACKGROUND_COLOR = "#00897D";

/** Expo's template and its dependencies declare these; the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

const LIBRARY_PLUGINS: ExpoConfig["plugins"] = [
  [
    "expo-widgets",
    {
      bundleIdentifier: `${settings.bundleId}.widgets`,
      groupIdentifier: `group.${settings.bundleId}`,
      enablePushNotifications: true,
      frequentUpdates: true,
    },
  ],
  ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ["expo-localization", { supportedLocales: [...LOCALES] }],
  [
    "expo-location",
    {
      locationWhenInUsePermission: NATIVE_MESSAGES.locationUsage.en,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The library links Core Motion, so App Store Connect requires this text.
      motionUsagePermission: NATIVE_MESSAGES.motionUsage.en,
    },
  ],
  [
    "expo-notifications",
    {
      icon: "./assets/images/notificationIcon.png",
      color: PALETTES.light.accent,
      enableBackgroundRemoteNotifications: true,
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/images/splashIcon.png",
      imageWidth: 160,
      backgroundColor: PALETTES.light.background,
      dark: { backgroundColor: PALETTES.dark.background },
    },
  ],
];

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const appConfig: ExpoConfig = {
    ...config,
    name: "Bascule",
    slug: "bascule",
    scheme: APP_SCHEME,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    locales: Object.fromEntries(
      LOCALES.map((locale) => [
        locale,
        {
          ios: {
            NSLocationWhenInUseUsageDescription:
              NATIVE_MESSAGES.locationUsage[locale],
            NSMotionUsageDescription: NATIVE_MESSAGES.motionUsage[locale],
          },
        },
      ]),
    ),
    ios: {
      bundleIdentifier: settings.bundleId,
      appleTeamId: settings.appleTeamId,
      // Controls need iOS 18.
      deploymentTarget: "18.0",
      config: { usesNonExemptEncryption: false },
      entitlements: {
        "com.apple.developer.usernotifications.time-sensitive": true,
      },
    },
    android: {
      package: settings.bundleId,
      googleServicesFile: settings.googleServicesFile,
      // A restored backup would give two phones the same install id.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptiveIcon.png",
        monochromeImage: "./assets/images/monochromeIcon.png",
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    },
    plugins: LIBRARY_PLUGINS,
  };
  return withBascule(appConfig, settings);
}
