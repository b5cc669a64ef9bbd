import { AxiosError, type AxiosInstance } from "axios";

import { createHttpClient } from "@/config/httpClient";
import type { FeedSource } from "@/services/feed/feedSource";

import type { SimulatedDevice } from "./simulatedDevice";

/** The production client, failing each request while `device` is offline. */
export function createSimulatedHttpClient(
  device: SimulatedDevice,
  apiUrl: string,
): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  httpClient.interceptors.request.use((request) => {
    if (device.getState().isOnline) return request;
    throw new AxiosError("The device is offline", AxiosError.ERR_NETWORK);
  });
  return httpClient;
}

/** `feedSource`, failing each request and connection while `device` is offline. */
export function restrictToOnline(
  device: SimulatedDevice,
  feedSource: FeedSource,
): FeedSource {
  return {
    async fetchSnapshot() {
      if (!device.getState().isOnline) throw new Error("The device is offline");
      return feedSource.fetchSnapshot();
    },
    connect(installId, listener) {
      if (device.getState().isOnline) {
        return feedSource.connect(installId, listener);
      }
      const timer = setTimeout(listener.onClose);
      return () => clearTimeout(timer);
    },
  };
}
