import type { AxiosInstance } from "axios";
import { Platform } from "react-native";

import { createDeviceLiveActivityHost } from "@/services/liveActivity/deviceLiveActivityHost";

import { createDeviceNotificationHost } from "./deviceNotificationHost";
import { createInstallApi } from "./installApi";
import { createPushGateway, type PushGateway } from "./pushGateway";

export function createDevicePushGateway(
  httpClient: AxiosInstance,
): PushGateway {
  return createPushGateway(
    createDeviceNotificationHost(),
    createDeviceLiveActivityHost(),
    createInstallApi(httpClient, Platform.OS === "ios" ? "ios" : "android"),
  );
}
