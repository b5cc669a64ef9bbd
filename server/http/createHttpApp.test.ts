import { pino } from "pino";

import { createRedactingLogger } from "../logging";
import {
  createHttpApp,
  MAX_BODY_BYTES,
  type HttpOptions,
} from "./createHttpApp";

const PRIVATE_VALUE = "0b0e7d0c-private";

async function createApp(options: Partial<HttpOptions> = {}, error?: Error) {
  const logLines: string[] = [];
  const logger = createRedactingLogger(
    pino({ level: "trace" }, { write: (line) => logLines.push(line) }),
  );
  const app = await createHttpApp({
    logger,
    rateLimitPerMinute: 100,
    ...options,
  });
  app.all("/items/:id", async () => {
    if (error) throw error;
    return {};
  });
  return { app, logLines };
}

async function putJson(body: string) {
  const { app } = await createApp();
  const headers = { "content-type": "application/json" };
  return app.inject({ method: "PUT", url: "/items/1", headers, body });
}

/** The status of each request, with a limit of one request per client. */
async function listStatuses(
  clientAddresses: string[],
  trustedProxies: string[],
) {
  const { app } = await createApp({ rateLimitPerMinute: 1, trustedProxies });
  const statuses = [];
  for (const address of clientAddresses) {
    const headers = { "x-forwarded-for": address };
    statuses.push((await app.inject({ url: "/items/1", headers })).statusCode);
  }
  return statuses;
}

test.each([
  ["/missing", 404, "not_found"],
  ["/items/%zz", 400, "invalid_request"],
])("GET %s answers %i %s", async (url, statusCode, code) => {
  const response = await (await createApp()).app.inject(url);
  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

test("malformed JSON is an invalid request", async () => {
  expect((await putJson("{")).json().code).toBe("invalid_request");
});

test("a body at the limit is accepted", async () => {
  expect((await putJson("{}".padEnd(MAX_BODY_BYTES))).statusCode).toBe(200);
});

test("a body over the limit is refused", async () => {
  const response = await putJson("{}".padEnd(MAX_BODY_BYTES + 1));
  expect(response.json().code).toBe("payload_too_large");
});

test.each(["/items/1", "/missing"])(
  "a request to %s over the rate limit is told when to retry",
  async (url) => {
    const { app } = await createApp({ rateLimitPerMinute: 1 });
    await app.inject(url);
    const response = await app.inject(url);
    expect(response.json().code).toBe("rate_limited");
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  },
);

test("clients behind a trusted proxy have separate rate limits", async () => {
  const statuses = await listStatuses(
    ["192.0.2.1", "192.0.2.2"],
    ["127.0.0.1"],
  );
  expect(statuses).toEqual([200, 200]);
});

test("X-Forwarded-For is ignored without a trusted proxy", async () => {
  const statuses = await listStatuses(["192.0.2.1", "192.0.2.2"], []);
  expect(statuses).toEqual([200, 429]);
});

test("an unexpected error is not disclosed to the client", async () => {
  const { app } = await createApp({}, new Error("column x does not exist"));
  expect((await app.inject("/items/1")).json()).toEqual({
    code: "internal_error",
    message: "Unexpected server error",
  });
});

test("a failed request is logged without its URL, headers, body or row values", async () => {
  const error = Object.assign(new Error("duplicate key"), {
    detail: `Key (push_token)=(${PRIVATE_VALUE}) already exists`,
  });
  const { app, logLines } = await createApp({}, error);
  await app.inject({
    method: "PUT",
    url: `/items/${PRIVATE_VALUE}`,
    headers: { authorization: `Bearer ${PRIVATE_VALUE}` },
    body: { pushToken: PRIVATE_VALUE },
  });
  expect(logLines.join()).toContain("duplicate key");
  expect(logLines.join()).not.toContain(PRIVATE_VALUE);
});
