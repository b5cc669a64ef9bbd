import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

import type { BuildSettings } from "./buildSettings";
import { withAndroidAuto } from "./car/withAndroidAuto";
import { withCarPlay } from "./car/withCarPlay";
import { withNearestButton } from "./nearestButton/withNearestButton";
import { withExtensionDisplayName } from "./support/iosTargets";
import { withWidgets } from "./widgets/withWidgets";
import { withNavigationApps } from "./withNavigationApps";
import { withPrivacyManifests } from "./withPrivacyManifests";

/** expo-task-manager always adds this mode, but only pushes wake the iOS app. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return modConfig;
  });

/**
 * Every local config plugin. Mods run in reverse order, so this must be applied
 * before expo-widgets' plugin, whose extension target it edits.
 */
export const withBascule: ConfigPlugin<BuildSettings> = (config, settings) => {
  config = withoutBackgroundFetch(config);
  config = withExtensionDisplayName(config);
  config = withNavigationApps(config);
  config = withPrivacyManifests(config);
  config = withWidgets(config, settings);
  config = withAndroidAuto(config);
  if (settings.isCarPlayEnabled) config = withCarPlay(config);
  return withNearestButton(config);
};
