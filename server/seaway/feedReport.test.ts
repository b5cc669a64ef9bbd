import { getTestTimeMs, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  startStandInSeaway,
  type StandInSeaway,
} from "@/dev/seaway/standInSeaway";

import { buildFeedReport } from "./feedReport";

const clock = () => TEST_NOW_MS;
let seaway: StandInSeaway;

beforeEach(async () => {
  seaway = await startStandInSeaway({ clock });
});
afterEach(() => seaway.stop());

async function buildReport() {
  const connection = { baseUrl: seaway.url, timeoutMs: 30_000 };
  const { lines, problemCount } = await buildFeedReport(connection, clock);
  return { text: lines.join("\n"), problemCount };
}

test("valid pages give 15 bridges and no problem", async () => {
  const { text, problemCount } = await buildReport();
  expect(text.match(/ open$/gm)).toHaveLength(15);
  expect(problemCount).toBe(0);
});

test("the report shows what a status was understood as", async () => {
  seaway.setBridge("larocque", {
    statusText: "Unavailable (Lowering)",
    nextArrivalAtMs: getTestTimeMs(30),
  });
  expect((await buildReport()).text).toMatch(
    /larocque +closed, vessel, lowering, next arrival 2027-05-04T12:44:00Z/,
  );
});

test("the report quotes text that was not understood", async () => {
  seaway.setBridge("main-st", { statusText: "Disponible" });
  expect((await buildReport()).text).toContain(
    'PROBLEM main-st: unrecognised status "Disponible"',
  );
});

test("a failed region is one problem, and the others are still read", async () => {
  seaway.setFault("st-catharines", "error");
  const { text, problemCount } = await buildReport();
  expect(text.match(/ open$/gm)).toHaveLength(10);
  expect(problemCount).toBe(1);
});
