import {
  alertListSchema,
  type BridgeAlert,
} from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import type {
  ActivityRegistration,
  DevicePlatform,
  InstallRegistration,
  SubscriptionOptions,
} from "@bascule/domain/schemas/install";
import type { AxiosInstance } from "axios";

import { API_PATHS, getRequestErrorCode } from "@/config/httpClient";

/** The server's `/install` routes. Each call is idempotent and rejects on failure. */
export type InstallApi = {
  /** Creates or updates the install. The calls without an id then apply to it. */
  register(
    installId: string,
    token: string | null,
    locale: Locale,
  ): Promise<void>;
  subscribe(bridgeId: string, options: SubscriptionOptions): Promise<void>;
  unsubscribe(bridgeId: string): Promise<void>;
  registerActivity(
    activityId: string,
    registration: ActivityRegistration,
  ): Promise<void>;
  unregisterActivity(activityId: string): Promise<void>;
  /** Deletes everything that the server holds about `installId`. */
  unregisterAll(installId: string): Promise<void>;
  /** The alerts of the last 7 days, or null if the server lacks `installId`. */
  fetchAlerts(installId: string): Promise<BridgeAlert[] | null>;
};

function buildCredentials(installId: string) {
  return { headers: { Authorization: `Bearer ${installId}` } };
}

export function createInstallApi(
  httpClient: AxiosInstance,
  platform: DevicePlatform,
): InstallApi {
  let registeredId: string | null = null;

  function getCredentials() {
    if (registeredId === null) {
      throw new Error("An /install route was called before register()");
    }
    return buildCredentials(registeredId);
  }

  async function putResource(path: string, body: object): Promise<void> {
    await httpClient.put(path, body, getCredentials());
  }

  async function deleteResource(path: string): Promise<void> {
    await httpClient.delete(path, getCredentials());
  }

  return {
    register(installId, pushToken, locale) {
      registeredId = installId;
      const registration: InstallRegistration = { pushToken, platform, locale };
      return putResource(API_PATHS.install, registration);
    },
    subscribe: (bridgeId, options) =>
      putResource(API_PATHS.getSubscriptionPath(bridgeId), options),
    unsubscribe: (bridgeId) =>
      deleteResource(API_PATHS.getSubscriptionPath(bridgeId)),
    registerActivity: (activityId, registration) =>
      putResource(API_PATHS.getActivityPath(activityId), registration),
    unregisterActivity: (activityId) =>
      deleteResource(API_PATHS.getActivityPath(activityId)),

    async unregisterAll(installId) {
      await httpClient.delete(API_PATHS.install, buildCredentials(installId));
    },

    async fetchAlerts(installId) {
      try {
        const response = await httpClient.get(
          API_PATHS.installAlerts,
          buildCredentials(installId),
        );
        return alertListSchema.parse(response.data).alerts;
      } catch (error) {
        if (getRequestErrorCode(error) === "install_not_found") return null;
        throw error;
      }
    },
  };
}
