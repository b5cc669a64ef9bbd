import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";

import {
  withAndroidResources,
  withAndroidService,
  withAndroidStrings,
  withGradleDependencies,
  withKotlinFiles,
} from "../support/androidApp";
import { NOT_SET_UP_MESSAGE } from "./carMessages";
import {
  ANDROID_AUTO_DIRECTORY,
  listAndroidAutoCoreSources,
  listKotlinSources,
} from "./carSources";

/** The last two are at the versions of expo-notifications and expo-location. */
const DEPENDENCIES = [
  "androidx.car.app:app:1.7.0",
  "androidx.car.app:app-projected:1.7.0",
  "androidx.lifecycle:lifecycle-runtime:2.9.3",
  "com.google.android.gms:play-services-location:21.0.1",
];

/** `ListTemplate.Builder.setHeader` needs this level. */
const MIN_CAR_API_LEVEL = "7";

const withCarDeclarations: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(
      application,
      "com.google.android.gms.car.application",
      "@xml/automotive_app_desc",
      "resource",
    );
    addMetaDataItemToMainApplication(
      application,
      "androidx.car.app.minCarApiLevel",
      MIN_CAR_API_LEVEL,
    );
    AndroidConfig.Permissions.ensurePermission(
      modConfig.modResults,
      "androidx.car.app.MAP_TEMPLATES",
    );
    return modConfig;
  });

export const withAndroidAuto: ConfigPlugin = (config) => {
  config = withCarDeclarations(config);
  config = withGradleDependencies(config, DEPENDENCIES);
  config = withKotlinFiles(config, [
    ...listAndroidAutoCoreSources(),
    ...listKotlinSources(ANDROID_AUTO_DIRECTORY),
  ]);
  config = withAndroidResources(
    config,
    path.join(ANDROID_AUTO_DIRECTORY, "res"),
  );
  config = withAndroidStrings(config, {
    fileName: "car.xml",
    strings: { car_not_set_up: NOT_SET_UP_MESSAGE },
  });
  return withAndroidService(config, {
    className: "app.bascule.car.BasculeCarService",
    action: "androidx.car.app.CarAppService",
    category: "androidx.car.app.category.POI",
  });
};
