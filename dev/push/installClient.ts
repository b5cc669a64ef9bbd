import { randomBytes, randomUUID } from "node:crypto";

import { alertListSchema } from "@bascule/domain/schemas/alert";
import type {
  InstallRegistration,
  SubscriptionOptions,
} from "@bascule/domain/schemas/install";

export function createPushToken(): string {
  return randomBytes(32).toString("hex");
}

/** One phone's side of the /install routes. A method throws on an error status. */
export function createInstallClient(serverUrl: string) {
  const installId = randomUUID();
  const pushToken = createPushToken();

  /** `path` follows "/install". */
  function sendRequest(method: string, path: string, body?: unknown) {
    return fetch(`${serverUrl}/install${path}`, {
      method,
      headers: {
        authorization: `Bearer ${installId}`,
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
  }

  async function sendRequestOrThrow(
    method: string,
    path: string,
    body?: unknown,
  ) {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (response.ok) return text;
    throw new Error(`${method} /install${path}: ${response.status} ${text}`);
  }

  return {
    installId,
    pushToken,
    sendRequest,
    register: (registration: Partial<InstallRegistration> = {}) =>
      sendRequestOrThrow("PUT", "", {
        pushToken,
        platform: "ios",
        locale: "en",
        ...registration,
      }),
    subscribe: (bridgeId: string, options: Partial<SubscriptionOptions> = {}) =>
      sendRequestOrThrow("PUT", `/subscriptions/${bridgeId}`, {
        includesClosingSoon: false,
        schedule: null,
        ...options,
      }),
    /** Returns the activity's token. */
    async startActivity(
      bridgeId: string,
      { activityId = `activity-${bridgeId}`, token = createPushToken() } = {},
    ) {
      const body = { bridgeId, pushToken: token };
      await sendRequestOrThrow("PUT", `/activities/${activityId}`, body);
      return token;
    },
    registerWidgets: (bridgeIds: string[], widgetToken: string | null = null) =>
      sendRequestOrThrow("PUT", "/widgets", {
        pushToken: widgetToken,
        bridgeIds,
      }),
    async getAlerts() {
      const text = await sendRequestOrThrow("GET", "/alerts");
      return alertListSchema.parse(JSON.parse(text)).alerts;
    },
  };
}

export type InstallClient = ReturnType<typeof createInstallClient>;
