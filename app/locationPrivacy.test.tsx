import type { Coordinates } from "@bascule/domain/schemas/common";
import { screen } from "@testing-library/react-native";
import axios from "axios";

import { createHttpClient } from "@/config/httpClient";
import { buildClosedBridge } from "@/dev/builders/domainBuilders";
import { createSimulatedDevice } from "@/dev/standIns/simulatedDevice";
import { createStandInPushGateway } from "@/dev/standIns/standInPushGateway";
import {
  changeInBackground,
  openPath,
  pressFollowLive,
  pressNotify,
} from "@/dev/testing/alertActions";
import { pressControl, renderApp } from "@/dev/testing/renderApp";
import { createInstallApi } from "@/services/push/installApi";

const AT_CARLTON_ST = { lat: 43.18681, lng: -79.21553 };
const AT_LAROCQUE = { lat: 45.22347, lng: -74.11826 };

/** Install ids, activity ids and tokens, which differ between two runs. */
const RANDOM_VALUE_PATTERN = /[0-9a-f-]{32,}/g;

/** Records the requests of every axios client that is created afterwards. */
function recordRequests(): Set<string> {
  const requests = new Set<string>();
  axios.defaults.adapter = async (config) => {
    const { method, url, params, headers, data } = config;
    const request = JSON.stringify({ method, url, params, headers, data });
    requests.add(request.replace(RANDOM_VALUE_PATTERN, "random"));
    const response = { status: 200, statusText: "OK", headers: {}, config };
    return { ...response, data: { alerts: [] } };
  };
  return requests;
}

/** Uses each feature that reads the position or contacts the server. */
async function listRequestsFrom(position: Coordinates): Promise<string[]> {
  const requests = recordRequests();
  const pushGateway = createStandInPushGateway(
    createSimulatedDevice(),
    createInstallApi(createHttpClient("http://127.0.0.1"), "ios"),
  );
  const app = await renderApp({
    snapshot: { bridges: [buildClosedBridge({ id: "main-st" })] },
    device: { position, widgetSelections: ["nearest", "main-st"] },
    services: { pushGateway },
  });
  await pressControl("Nearest");
  await openPath(app, "map");
  await pressNotify(app, "main-st");
  await pressFollowLive(app, "main-st");
  await changeInBackground(app, {});
  expect(app.device.getState().locationPermission).toBe("granted");
  screen.unmount();
  return [...requests].sort();
}

test("no request contains a coordinate", async () => {
  const requestText = (await listRequestsFrom(AT_CARLTON_ST)).join();
  expect(requestText).toContain("/install/widgets");
  expect(requestText).not.toMatch(/43\.1|79\.2/);
});

test("the requests are the same wherever the phone is", async () => {
  const requests = await listRequestsFrom(AT_CARLTON_ST);
  expect(await listRequestsFrom(AT_LAROCQUE)).toEqual(requests);
});
