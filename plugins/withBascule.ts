import type { ConfigPlugin } from "expo/config-plugins";

import type { BuildSettings } from "./buildSettings";
import { withNearestButton } from "./nearestButton/withNearestButton";
import { withNavigationApps } from "./withNavigationApps";
import { withPrivacyManifests } from "./withPrivacyManifests";

/**
 * Every local config plugin. Mods run in reverse order, so this must be applied
 * before expo-widgets' plugin, whose extension target it edits.
 */
export const withBascule: ConfigPlugin<BuildSettings> = (config) => {
  config = withNavigationApps(config);
  config = withPrivacyManifests(config);
  return withNearestButton(config);
};
