import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";

import {
  createInstallClient,
  type InstallClient,
} from "@/dev/push/installClient";
import { startTestServer, type TestServer } from "@/dev/testing/testServer";

import { MAX_INSTALL_REQUESTS_PER_MINUTE } from "./installAuthentication";

const REGISTRATION = { pushToken: "token", platform: "ios", locale: "en" };
const OPTIONS = { includesClosingSoon: false, schedule: null };
const ACTIVITY = { bridgeId: "main-st", pushToken: "activity-token" };
const WIDGETS = { pushToken: null, bridgeIds: ["main-st"] };
const RANGE = { startMinute: 420, endMinute: 540 };

const CHILD_ROUTES: [string, string, object?][] = [
  ["PUT", "/subscriptions/main-st", OPTIONS],
  ["PUT", "/activities/activity-1", ACTIVITY],
  ["PUT", "/widgets", WIDGETS],
  ["GET", "/alerts", undefined],
];
const DELETE_PATHS = [
  "",
  "/subscriptions/main-st",
  "/activities/activity-main-st",
  "/widgets",
];

let server: TestServer;
let install: InstallClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  install = await createRegisteredInstall();
});

async function createRegisteredInstall(): Promise<InstallClient> {
  const client = createInstallClient(server.url);
  await client.register();
  return client;
}

async function getError(responsePromise: Promise<Response>): Promise<string> {
  const response = await responsePromise;
  const { code } = (await response.json()) as { code: string };
  return `${response.status} ${code}`;
}

async function loadRows({ installId }: InstallClient) {
  const { database } = server;
  const select = (
    table: "subscriptions" | "liveActivities" | "widgetSubscriptions",
  ) =>
    database
      .selectFrom(table)
      .selectAll()
      .where("installId", "=", installId)
      .orderBy("bridgeId")
      .execute();
  return {
    install: await database
      .selectFrom("installs")
      .selectAll()
      .where("id", "=", installId)
      .executeTakeFirst(),
    subscriptions: await select("subscriptions"),
    activities: await select("liveActivities"),
    widgets: await select("widgetSubscriptions"),
  };
}

function repeatConcurrently(action: (index: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: 8 }, (_, index) => action(index)));
}

describe("authorization", () => {
  test.each([
    ["PUT", ""],
    ...CHILD_ROUTES.map(([method, path]) => [method, path]),
    ...DELETE_PATHS.map((path) => ["DELETE", path]),
  ])("%s /install%s needs a credential", async (method, path) => {
    const response = fetch(`${server.url}/install${path}`, { method });
    expect(await getError(response)).toBe("401 unauthorized");
  });

  test.each([
    "Bearer",
    "Bearer not-a-uuid",
    "Bearer 00000000-0000-0000-0000-000000000000",
    "Basic 6f1c2a54-8f0e-4b57-9a53-0d6f6c1e7a01",
  ])("%s is refused", async (authorization) => {
    const headers = { authorization };
    const response = fetch(`${server.url}/install/alerts`, { headers });
    expect(await getError(response)).toBe("401 unauthorized");
  });

  test.each(CHILD_ROUTES)(
    "%s /install%s reports an unknown install",
    async (method, path, body) => {
      const response = createInstallClient(server.url).sendRequest(
        method,
        path,
        body,
      );
      expect(await getError(response)).toBe("404 install_not_found");
    },
  );

  test("another install's requests change nothing", async () => {
    await install.subscribe("main-st");
    await install.startActivity("main-st");
    await install.registerWidgets(["main-st"], "own-widget-token");
    const rows = await loadRows(install);

    const other = await createRegisteredInstall();
    await other.subscribe("main-st", { includesClosingSoon: true });
    await other.startActivity("main-st");
    await other.registerWidgets(["larocque"]);
    for (const path of DELETE_PATHS.toReversed()) {
      await other.sendRequest("DELETE", path);
    }

    expect(await loadRows(install)).toEqual(rows);
  });
});

describe("validation", () => {
  const buildOptions = (weekdays: number[], timeRanges: object[]) => ({
    ...OPTIONS,
    schedule: { weekdays, timeRanges },
  });

  test.each([
    ["", { ...REGISTRATION, locale: "de" }],
    ["", { ...REGISTRATION, platform: "web" }],
    ["", { ...REGISTRATION, pushToken: "" }],
    ["", { ...REGISTRATION, pushToken: "a/b" }],
    ["", { ...REGISTRATION, pushToken: "a\u0000b" }],
    ["", null],
    ["/subscriptions/main-st", {}],
    ["/subscriptions/main-st", buildOptions([7], [RANGE])],
    ["/subscriptions/main-st", buildOptions([], [RANGE])],
    ["/subscriptions/main-st", buildOptions([1], [RANGE, RANGE, RANGE])],
    ["/subscriptions/main%00", OPTIONS],
    ["/activities/activity-1", { ...ACTIVITY, pushToken: null }],
    ["/activities/a%20b", ACTIVITY],
    ["/widgets", { ...WIDGETS, bridgeIds: "main-st" }],
  ])("PUT /install%s refuses %j", async (path, body) => {
    const response = install.sendRequest("PUT", path, body);
    expect(await getError(response)).toBe("400 invalid_request");
  });

  test.each([
    [1024, 204],
    [1025, 400],
  ])("a token of %d characters gets status %d", async (length, status) => {
    const body = { ...REGISTRATION, pushToken: "a".repeat(length) };
    expect((await install.sendRequest("PUT", "", body)).status).toBe(status);
  });

  test.each([
    ["/subscriptions/unknown-bridge", OPTIONS],
    ["/activities/activity-1", { ...ACTIVITY, bridgeId: "unknown-bridge" }],
  ])("PUT /install%s reports an unknown bridge", async (path, body) => {
    const response = install.sendRequest("PUT", path, body);
    expect(await getError(response)).toBe("404 bridge_not_found");
  });

  test("widgets keep each known bridge once", async () => {
    await install.registerWidgets(["main-st", "nearest", "main-st"]);
    expect((await loadRows(install)).widgets).toMatchObject([
      { bridgeId: "main-st" },
    ]);
  });

  test("an unexpected field is not stored", async () => {
    await install.sendRequest("PUT", "/subscriptions/main-st", {
      ...OPTIONS,
      schedule: { weekdays: [1], timeRanges: [RANGE], lat: 43.19 },
    });
    const [subscription] = (await loadRows(install)).subscriptions;
    expect(subscription?.schedule).toEqual({
      weekdays: [1],
      timeRanges: [RANGE],
    });
  });
});

describe("idempotence", () => {
  test.each(DELETE_PATHS)(
    "DELETE /install%s succeeds for an unknown install",
    async (path) => {
      const unknownInstall = createInstallClient(server.url);
      expect((await unknownInstall.sendRequest("DELETE", path)).status).toBe(
        204,
      );
    },
  );

  test("concurrent identical writes leave one row each", async () => {
    const client = createInstallClient(server.url);
    await repeatConcurrently(async () => {
      await client.register();
      await client.subscribe("main-st");
      await client.startActivity("main-st", { token: "same-token" });
      await client.registerWidgets(["main-st"]);
    });

    expect(await loadRows(client)).toMatchObject({
      subscriptions: [{}],
      activities: [{}],
      widgets: [{}],
    });
  });

  test("a second PUT replaces the options of a subscription", async () => {
    await install.subscribe("main-st");
    await install.subscribe("main-st", { includesClosingSoon: true });

    expect((await loadRows(install)).subscriptions).toMatchObject([
      { includesClosingSoon: true },
    ]);
  });
});

describe("token ownership", () => {
  test("a device token moves to its latest install", async () => {
    const reinstall = createInstallClient(server.url);
    await reinstall.register({ pushToken: install.pushToken });

    expect((await loadRows(install)).install?.pushToken).toBeNull();
  });

  test("a widget token moves to its latest install", async () => {
    const reinstall = await createRegisteredInstall();
    await install.registerWidgets([], "moving-token");
    await reinstall.registerWidgets([], "moving-token");

    expect((await loadRows(install)).install?.widgetPushToken).toBeNull();
  });

  test("concurrent claims of one token all succeed", async () => {
    const claims = repeatConcurrently(() =>
      createInstallClient(server.url).register({ pushToken: "claimed-token" }),
    );
    await expect(claims).resolves.toHaveLength(8);
  });
});

describe("limits", () => {
  async function startThreeActivities() {
    for (const bridgeId of ["carlton-st", "clarence-st", "larocque"]) {
      await install.startActivity(bridgeId);
    }
  }

  test("a fourth activity is refused", async () => {
    await startThreeActivities();
    const response = install.sendRequest("PUT", "/activities/fourth", ACTIVITY);
    expect(await getError(response)).toBe("409 activity_limit_reached");
  });

  test("concurrent registrations cannot exceed 3 activities", async () => {
    await repeatConcurrently((index) =>
      install.sendRequest("PUT", `/activities/activity-${index}`, {
        ...ACTIVITY,
        bridgeId: CATALOG_BRIDGES[index]!.id,
      }),
    );
    expect((await loadRows(install)).activities).toHaveLength(3);
  });

  test("a new activity replaces its bridge's earlier one, even at the limit", async () => {
    await startThreeActivities();
    await install.startActivity("carlton-st", { activityId: "replacement" });

    expect((await loadRows(install)).activities).toMatchObject([
      { activityId: "replacement" },
      { bridgeId: "clarence-st" },
      { bridgeId: "larocque" },
    ]);
  });

  test("an activity cannot move to another bridge", async () => {
    await install.startActivity("larocque", { activityId: "moving" });
    const response = install.sendRequest("PUT", "/activities/moving", ACTIVITY);
    expect(await getError(response)).toBe("400 invalid_request");
  });

  test("the rate limit of one install leaves others unaffected", async () => {
    for (let count = 1; count < MAX_INSTALL_REQUESTS_PER_MINUTE; count++) {
      await install.getAlerts();
    }

    const response = install.sendRequest("GET", "/alerts");
    expect(await getError(response)).toBe("429 rate_limited");
    await expect(createRegisteredInstall()).resolves.toBeDefined();
  });

  test("the rate limit per address covers new install ids", async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: "2" };
    const { url } = await server.startInstance({ environment });
    await createInstallClient(url).register();
    await createInstallClient(url).register();

    const response = createInstallClient(url).sendRequest(
      "PUT",
      "",
      REGISTRATION,
    );
    expect(await getError(response)).toBe("429 rate_limited");
  });
});
