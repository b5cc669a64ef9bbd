import { displayStatusSchema } from "@bascule/domain/displayStatus/displayStatusSchema";
import { LOCALES } from "@bascule/domain/schemas/common";

import { startTestServer, type TestServer } from "@/dev/testing/testServer";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function sendRequest(path: string, headers: Record<string, string> = {}) {
  return fetch(server.url + path, { headers });
}

async function closeBridge(bridgeId: string) {
  server.seaway.setBridge(bridgeId, { statusText: "Unavailable" });
  await server.waitForBridge(bridgeId, { status: "closed" });
}

describe.each([
  ["/snapshot", "main-st"],
  ["/display-status?locale=fr", "larocque"],
])("GET %s", (path, bridgeId) => {
  async function getEtag(): Promise<string> {
    return (await sendRequest(path)).headers.get("etag")!;
  }

  test.each([
    ["gzip, deflate, br", "gzip"],
    ["gzip;q=0.5", "gzip"],
    ["gzip;q=0", null],
    ["identity", null],
  ])("with Accept-Encoding %s has the encoding %s", async (value, expected) => {
    const response = await sendRequest(path, { "accept-encoding": value });
    expect(response.headers.get("content-encoding")).toBe(expected);
    expect(await response.json()).toHaveProperty("bridges.length", 15);
  });

  test("is stored by no cache", async () => {
    expect((await sendRequest(path)).headers.get("cache-control")).toBe(
      "no-store",
    );
  });

  test("answers 304 to the current ETag", async () => {
    const response = await sendRequest(path, {
      "if-none-match": await getEtag(),
    });
    expect(response.status).toBe(304);
  });

  test("answers 200 to the ETag from before a change", async () => {
    const etag = await getEtag();
    await closeBridge(bridgeId);
    expect((await sendRequest(path, { "if-none-match": etag })).status).toBe(
      200,
    );
  });
});

test.each(LOCALES)("the display status is served in %s", async (locale) => {
  const response = await sendRequest(`/display-status?locale=${locale}`);
  expect(displayStatusSchema.parse(await response.json()).locale).toBe(locale);
});

test("the display status is in English without a locale", async () => {
  const response = await sendRequest("/display-status");
  expect(await response.json()).toMatchObject({ locale: "en" });
});

test("an unsupported locale is an invalid request", async () => {
  const response = await sendRequest("/display-status?locale=de");
  expect(await response.json()).toMatchObject({ code: "invalid_request" });
});
