import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { createNavigationApps, type NavigationApps } from "./navigationApps";

export function createDeviceNavigationApps(): NavigationApps {
  return createNavigationApps(Platform.OS === "ios" ? "ios" : "android", {
    canOpenUrl: canOpenURL,
    openUrl: openURL,
  });
}
