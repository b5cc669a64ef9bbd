import { buildDocument } from "@/dev/builders/displayBuilders";
import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { CATALOG_BRIDGES } from "../catalog/bridges";
import { LOCALES } from "../schemas/common";
import { buildDisplayStatus } from "./displayStatus";
import { displayStatusSchema } from "./displayStatusSchema";

test.each(LOCALES)("the %s document survives JSON and its schema", (locale) => {
  const document = buildDocument([buildClosedBridge()], locale);
  expect(
    displayStatusSchema.parse(JSON.parse(JSON.stringify(document))),
  ).toEqual(document);
});

test("bridges are in canal order, whatever the order of the input", () => {
  const bridges = CATALOG_BRIDGES.map(({ id }) =>
    buildBridge({ id }),
  ).reverse();
  const document = buildDisplayStatus({
    bridges,
    locale: "en",
    nowMs: TEST_NOW_MS,
  });
  expect(document.bridges.map(({ id }) => id)).toEqual(
    CATALOG_BRIDGES.map(({ id }) => id),
  );
});

test("names are in the requested language", () => {
  expect(buildDocument([], "fr").bridges[1].name).toBe("Rue Carlton");
});

test("a bridge becomes stale 5 minutes after its last read", () => {
  const document = buildDocument([
    buildBridge({ updatedAt: getTestInstant(-2) }),
  ]);
  expect(document.bridges[1].staleAtMs).toBe(getTestTimeMs(3));
});

test("the document is dated by its newest read", () => {
  const document = buildDocument([
    buildBridge({ updatedAt: getTestInstant(-2) }),
  ]);
  expect(document.updatedAtMs).toBe(TEST_NOW_MS);
});

test("only the railway bridges are labelled as rail only", () => {
  const labelled = buildDocument().bridges.filter(
    ({ note }) => note === "Rail only",
  );
  expect(labelled.map(({ id }) => id)).toEqual([
    "cp-railway-7a",
    "cp-railway-7b",
  ]);
});
