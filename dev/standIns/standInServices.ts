import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { version } from "@/package.json";
import type { AppServices } from "@/services/appServices";
import { createServerFeedSource } from "@/services/feed/serverFeedSource";
import { observeForegroundState } from "@/services/lifecycle/foregroundState";
import type { MapCanvas } from "@/services/map/mapCanvas";
import { observeStore } from "@/services/observable";
import { createInstallApi } from "@/services/push/installApi";

import type { SimulatedDevice } from "./simulatedDevice";
import {
  createSimulatedHttpClient,
  restrictToOnline,
} from "./simulatedNetwork";
import { createStandInLocation } from "./standInLocation";
import { createStandInNavigationApps } from "./standInNavigationApps";
import { createStandInNearestRequests } from "./standInNearestRequests";
import { createStandInPushGateway } from "./standInPushGateway";
import { StandInTimePicker } from "./StandInTimePicker";
import { createStandInWidgetService } from "./standInWidgetService";

export type StandInOptions = {
  device: SimulatedDevice;
  apiUrl: string;
  MapCanvas: MapCanvas;
};

/** Real HTTP, WebSocket and storage, on the operating system of `device`. */
export function createStandInServices({
  device,
  apiUrl,
  MapCanvas,
}: StandInOptions): AppServices {
  const httpClient = createSimulatedHttpClient(device, apiUrl);
  return {
    appVersion: version,
    clock: () => Date.now(),
    generateId: randomUUID,
    storage: AsyncStorage,
    isOnline: observeStore(device, (state) => state.isOnline),
    isForeground: observeForegroundState(),
    displaySettings: {
      languageCodes: observeStore(device, (state) => state.languageCodes),
      uses24HourClock: observeStore(device, (state) => state.uses24HourClock),
      fontScale: observeStore(device, (state) => state.fontScale),
    },
    feedSource: restrictToOnline(device, createServerFeedSource(httpClient)),
    location: createStandInLocation(device),
    playHaptic: () =>
      device.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    openSystemSettings: () =>
      device.setState(({ openedUrls }) => ({
        openedUrls: [...openedUrls, "app-settings:"],
      })),
    hideSplashScreen: () => {},
    pushGateway: createStandInPushGateway(
      device,
      createInstallApi(httpClient, device.getState().platform),
    ),
    nearestRequests: createStandInNearestRequests(device),
    navigationApps: createStandInNavigationApps(device),
    MapCanvas,
    TimePicker: StandInTimePicker,
    widgets: createStandInWidgetService(device, apiUrl),
  };
}
