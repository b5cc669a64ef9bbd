import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from "node:http";
import type { AddressInfo } from "node:net";

import { CATALOG_REGIONS } from "@bascule/domain/catalog/regions";
import { pino } from "pino";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { renderTablePage } from "@/dev/seaway/seawayPages";
import { waitUntil } from "@/dev/testing/waitUntil";

import { createRedactingLogger } from "../logging";
import type { RegionPage } from "./parseRegionPage";
import { pollRegion } from "./pollRegion";

const REGION = CATALOG_REGIONS.find(({ id }) => id === "montreal-south-shore")!;
const PAGE = renderTablePage([
  { name: "Sainte-Catherine/RécréoParc Bridge", statusText: "Unavailable" },
]);

let stopPolling: () => Promise<void>;

afterEach(() => stopPolling());

/** Polls a loopback server that answers with `listener`. */
async function startPolling(
  listener: RequestListener,
  timeoutMs = 30_000,
  clock = () => TEST_NOW_MS,
) {
  const requests: IncomingMessage[] = [];
  const pages: RegionPage[] = [];
  const warnings: { err?: { message: string }; delayMs?: number }[] = [];
  const server = createServer(listener).on("request", (request) =>
    requests.push(request),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const controller = new AbortController();
  const polling = pollRegion(REGION, {
    seaway: {
      baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/status/`,
      timeoutMs,
      idlePollIntervalMs: 10,
      activePollIntervalMs: 10,
    },
    clock,
    logger: createRedactingLogger(
      pino(
        { level: "warn" },
        { write: (line) => warnings.push(JSON.parse(line)) },
      ),
    ),
    signal: controller.signal,
    onPageRead: async (page) => {
      pages.push(page);
      return [];
    },
  });
  stopPolling = async () => {
    controller.abort();
    await polling;
    server.close();
    server.closeAllConnections();
  };
  return { requests, pages, warnings };
}

test("the region's page is requested in English", async () => {
  const { requests } = await startPolling((_, response) => response.end(PAGE));
  const request = await waitUntil(() => requests[0]);
  expect(request.url).toBe("/status/detailsmai?key=BridgeM");
  expect(request.headers["accept-language"]).toBe("en-CA");
});

test.each([
  ["header", "text/html; charset=iso-8859-1", PAGE],
  ["markup", "text/html", PAGE.replace("utf-8", "iso-8859-1")],
])(
  "a page is decoded with the charset in its %s",
  async (_source, contentType, html) => {
    const { pages } = await startPolling((_, response) =>
      response
        .setHeader("content-type", contentType)
        .end(Buffer.from(html, "latin1")),
    );
    const { readingsByBridgeId } = await waitUntil(() => pages[0]);
    expect(readingsByBridgeId.get("sainte-catherine")?.status).toBe("closed");
  },
);

test("a request that hangs times out before the next one starts", async () => {
  const { requests, warnings } = await startPolling(() => {}, 100);
  await waitUntil(() => warnings.length >= 3);
  expect(warnings[0]?.err?.message).toContain("timeoutMs=100");
  expect(requests.length).toBeLessThanOrEqual(warnings.length + 1);
});

test("a body that never ends times out", async () => {
  const { warnings } = await startPolling((_, response) => {
    const timer = setInterval(() => response.write(" "), 10);
    response.on("close", () => clearInterval(timer));
  }, 100);
  const warning = await waitUntil(() => warnings[0]);
  expect(warning.err?.message).toContain("timeoutMs=100");
});

test("a page over 1 MiB is refused", async () => {
  const { pages, warnings } = await startPolling((_, response) =>
    response.end(PAGE.padEnd(1024 * 1024 + 1)),
  );
  await waitUntil(() => warnings[0]?.err);
  expect(pages).toEqual([]);
});

test("a valid body with an error status is not read", async () => {
  const { pages, warnings } = await startPolling((_, response) =>
    response.writeHead(500).end(PAGE),
  );
  await waitUntil(() => warnings[0]?.err);
  expect(pages).toEqual([]);
});

test("Retry-After sets the delay of the next poll", async () => {
  const { warnings } = await startPolling((_, response) =>
    response.writeHead(429, { "Retry-After": "120" }).end(),
  );
  const warning = await waitUntil(() => warnings[0]);
  expect(warning.delayMs).toBe(120_000);
});

test("a problem that stays on the page is logged once", async () => {
  const { pages, warnings } = await startPolling((_, response) =>
    response.end(PAGE),
  );
  await waitUntil(() => pages.length >= 3);
  expect(warnings).toHaveLength(1);
});

test("a response from before a suspension of the host is not taken as current", async () => {
  const openPage = renderTablePage([
    { name: "Sainte-Catherine/RécréoParc Bridge", statusText: "Available" },
  ]);
  let nowMs = TEST_NOW_MS;
  const { pages } = await startPolling(
    (_, response) => {
      response.end(nowMs === TEST_NOW_MS ? openPage : PAGE);
      nowMs = TEST_NOW_MS + 30_001;
    },
    30_000,
    () => nowMs,
  );
  const page = await waitUntil(() => pages[0]);
  expect(page.readingsByBridgeId.get("sainte-catherine")?.status).toBe(
    "closed",
  );
});
