import { DEFAULT_SUBSCRIPTION_OPTIONS } from "@bascule/domain/subscriptions/subscription";
import { AxiosError, type AxiosResponse } from "axios";

import { createHttpClient } from "@/config/httpClient";
import { buildAlert } from "@/dev/builders/domainBuilders";

import { createInstallApi, type InstallApi } from "./installApi";

const INSTALL_ID = "0b6f3a1e-5c1d-4a7b-9d55-3f0e8f2a6c10";
const ACTIVITY = { bridgeId: "main-st", pushToken: "activity-token" };

function createApi(status = 204, data: unknown = "") {
  const requests: object[] = [];
  const httpClient = createHttpClient("http://127.0.0.1");
  httpClient.defaults.adapter = async (config) => {
    requests.push({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      authorization: config.headers.Authorization,
      body: config.data && JSON.parse(config.data),
    });
    const response = { status, data, config } as AxiosResponse;
    if (status < 400) return response;
    throw new AxiosError("Failed", undefined, config, undefined, response);
  };
  return { api: createInstallApi(httpClient, "ios"), requests };
}

test.each<[string, object | undefined, (api: InstallApi) => Promise<void>]>([
  [
    "PUT /install",
    { pushToken: "token", platform: "ios", locale: "fr" },
    (api) => api.register(INSTALL_ID, "token", "fr"),
  ],
  [
    "PUT /install/subscriptions/main-st",
    DEFAULT_SUBSCRIPTION_OPTIONS,
    (api) => api.subscribe("main-st", DEFAULT_SUBSCRIPTION_OPTIONS),
  ],
  [
    "DELETE /install/subscriptions/main-st",
    undefined,
    (api) => api.unsubscribe("main-st"),
  ],
  [
    "PUT /install/activities/a1",
    ACTIVITY,
    (api) => api.registerActivity("a1", ACTIVITY),
  ],
  [
    "DELETE /install/activities/a1",
    undefined,
    (api) => api.unregisterActivity("a1"),
  ],
])(
  "%s carries the install id in its header only",
  async (route, body, call) => {
    const { api, requests } = createApi();
    await api.register(INSTALL_ID, null, "en");
    await call(api);
    expect(requests.at(-1)).toEqual({
      route,
      authorization: `Bearer ${INSTALL_ID}`,
      body,
    });
  },
);

test("unregisterAll deletes the given install, not the registered one", async () => {
  const { api, requests } = createApi();
  await api.register(INSTALL_ID, null, "en");
  await api.unregisterAll("previous-id");
  expect(requests.at(-1)).toEqual({
    route: "DELETE /install",
    authorization: "Bearer previous-id",
  });
});

test("fetchAlerts returns the server's alerts", async () => {
  const { api } = createApi(200, { alerts: [buildAlert()] });
  expect(await api.fetchAlerts(INSTALL_ID)).toEqual([buildAlert()]);
});

test("fetchAlerts returns null when the server lacks the install", async () => {
  const { api } = createApi(404, { code: "install_not_found", message: "" });
  expect(await api.fetchAlerts(INSTALL_ID)).toBeNull();
});

test("a 404 from a proxy is a failure, not a lost install", async () => {
  const { api } = createApi(404, "<html>Not found</html>");
  await expect(api.fetchAlerts(INSTALL_ID)).rejects.toThrow();
});
