import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as SplashScreen from "expo-splash-screen";

import { createHttpClient } from "@/config/httpClient";

import type { AppServices } from "./appServices";
import { observeDeviceConnectivity } from "./connectivity/deviceConnectivity";
import { createDeviceDisplaySettings } from "./displaySettings/deviceDisplaySettings";
import { createServerFeedSource } from "./feed/serverFeedSource";
import { observeForegroundState } from "./lifecycle/foregroundState";
import { createDeviceLocation } from "./location/deviceLocation";
import { DeviceMapCanvas } from "./map/deviceMapCanvas";
import { createDeviceNavigationApps } from "./navigationApps/deviceNavigationApps";
import { createDeviceNearestRequests } from "./nearestRequests/deviceNearestRequests";
import { createDevicePushGateway } from "./push/devicePushGateway";
import { DeviceTimePicker } from "./timePicker/deviceTimePicker";
import { createDeviceWidgetService } from "./widgets/deviceWidgetService";

export function createDeviceServices(apiUrl: string): AppServices {
  const httpClient = createHttpClient(apiUrl);
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    clock: Date.now,
    generateId: randomUUID,
    storage: AsyncStorage,
    isOnline: observeDeviceConnectivity(),
    isForeground: observeForegroundState(),
    displaySettings: createDeviceDisplaySettings(),
    feedSource: createServerFeedSource(httpClient),
    location: createDeviceLocation(),
    playHaptic: () =>
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    openSystemSettings: () => void Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    pushGateway: createDevicePushGateway(httpClient),
    nearestRequests: createDeviceNearestRequests(),
    navigationApps: createDeviceNavigationApps(),
    MapCanvas: DeviceMapCanvas,
    TimePicker: DeviceTimePicker,
    widgets: createDeviceWidgetService(apiUrl),
  };
}
