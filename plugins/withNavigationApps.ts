import {
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

const IOS_SCHEMES = ["maps", "comgooglemaps", "waze"];
const ANDROID_SCHEMES = ["geo", "google.navigation", "waze"];

/** Both systems hide an installed app from `canOpenURL` unless its scheme is declared. */
export const withNavigationApps: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.LSApplicationQueriesSchemes = IOS_SCHEMES;
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest.queries.push({
      intent: ANDROID_SCHEMES.map((scheme) => ({
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: [{ $: { "android:scheme": scheme } }],
      })),
    });
    return modConfig;
  });
};
