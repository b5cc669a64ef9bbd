import fc from "fast-check";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { renderCardPage, renderTablePage } from "@/dev/seaway/seawayPages";

import { parseRegionPage } from "./parseRegionPage";

const PARAMETERS = { seed: 20270504, numRuns: 600 };
const BRIDGE_NAMES = ["Main St.", "Mellanby Ave.", "Clarence St."];
const DETAIL_TEXTS = [
  "Next Arrival: 08:30",
  "2027-05-04 06:00 until 2027-05-04 15:00",
];
const NOTICE_TEXTS = [
  "Main St. (Bridge 19) Closure. MAY 4, 2027 07:00 - MAY 7, 2027 17:00 (24/7)",
  "Clarence St. Closure. SEP 23, 2027 - SEP 24, 2027, 09:00 - 16:00.",
];
const NON_OPEN_STATUS_TEXTS = [
  "Available (Raising Soon)",
  "Unavailable",
  "Unavailable (Fully Raised since 08:05)",
  "Unavailable (Work in Progress)",
  "Data unavailable",
];

const pageWithoutOpenBridge = fc
  .tuple(
    fc.array(fc.constantFrom(...NON_OPEN_STATUS_TEXTS), {
      minLength: BRIDGE_NAMES.length,
      maxLength: BRIDGE_NAMES.length,
    }),
    fc.boolean(),
  )
  .map(([statusTexts, isCardLayout]) => {
    const blocks = BRIDGE_NAMES.map((name, index) => ({
      name,
      statusText: statusTexts[index]!,
      detailTexts: DETAIL_TEXTS,
    }));
    return isCardLayout
      ? renderCardPage(blocks)
      : renderTablePage(blocks, NOTICE_TEXTS);
  });

const insertedText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 4 }),
  fc.constantFrom("</span>", "</h1>", "</table>", "</div>", "<br>", "<!--"),
  fc.constantFrom('<table id="grey_box">', '<span id="status">', "&", "99"),
);

const mutation = fc.record({
  offset: fc.noBias(fc.nat(2000)),
  deletedLength: fc.nat(12),
  insertedText,
});

/** No deletion is long enough to remove the whole of " (Raising Soon)". */
const mutatedPage = fc
  .tuple(pageWithoutOpenBridge, fc.array(mutation, { maxLength: 4 }))
  .map(([page, mutations]) =>
    mutations.reduce((html, { offset, deletedLength, insertedText }) => {
      const index = offset % html.length;
      return (
        html.slice(0, index) + insertedText + html.slice(index + deletedLength)
      );
    }, page),
  );

/** Returns no reading for a page that the parser rejects as a whole. */
function listReadings(html: string) {
  try {
    const page = parseRegionPage(html, "port-colborne", TEST_NOW_MS);
    return [...page.readingsByBridgeId.values()];
  } catch (error) {
    expect((error as Error).message).toMatch(/truncated|names no bridge/);
    return [];
  }
}

test("a mutated page gives valid times or is rejected", () => {
  fc.assert(
    fc.property(mutatedPage, (html) => {
      for (const reading of listReadings(html)) {
        expect(reading.nextLiftAtMs ?? 0).not.toBeNaN();
        expect(reading.raisedSinceMs ?? 0).toBeLessThanOrEqual(TEST_NOW_MS);
        for (const { startsAt, endsAt } of reading.maintenanceWindows) {
          expect(Date.parse(endsAt)).toBeGreaterThan(Date.parse(startsAt));
        }
      }
    }),
    PARAMETERS,
  );
});

test("a mutated page is open only where an element says exactly 'Available'", () => {
  fc.assert(
    fc.property(mutatedPage, (html) => {
      if (listReadings(html).some(({ status }) => status === "open")) {
        expect(html).toMatch(/>\s*available\s*</i);
      }
    }),
    PARAMETERS,
  );
});

test("a truncated page without an open bridge is never open", () => {
  fc.assert(
    fc.property(pageWithoutOpenBridge, fc.noBias(fc.nat()), (html, length) => {
      const readings = listReadings(html.slice(0, length % html.length));
      expect(readings.map(({ status }) => status)).not.toContain("open");
    }),
    PARAMETERS,
  );
});

test("arbitrary text gives no reading", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(listReadings(`<html><body>${text}</body></html>`)).toEqual([]);
    }),
    PARAMETERS,
  );
});
