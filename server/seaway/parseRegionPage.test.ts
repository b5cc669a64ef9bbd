import {
  MAINTENANCE_PAGE,
  renderCardPage,
  renderTablePage,
  type PageBlock,
} from "@/dev/seaway/seawayPages";

import { parseRegionPage } from "./parseRegionPage";

const NOW_MS = Date.parse("2027-05-04T05:40:00-04:00");

/** The text of one real page. The markup around it is constructed. */
const SOUTH_SHORE_BLOCKS: PageBlock[] = [
  {
    name: "Victoria Bridge Downstream",
    statusText: "Unavailable (Fully Raised since 05:30)",
    detailTexts: ["Next Arrival: ----"],
  },
  {
    name: "Victoria Bridge Upstream (Cycling Path)",
    statusText: "Available (Raising Soon)",
    detailTexts: ["Next Arrival: 05:58"],
  },
  {
    name: "Sainte-Catherine/RécréoParc Bridge",
    statusText: "Unavailable (Fully Raised since 05:22)",
    detailTexts: ["Next Arrival: ----"],
  },
];

const MAIN_ST = { name: "Main St. (Bridge 19)", statusText: "Available" };
const MELLANBY_AVE = { name: "Mellanby Ave.", statusText: "Available" };
const CLARENCE_ST = { name: "Clarence St.", statusText: "Unavailable" };
const PORT_COLBORNE_BLOCKS = [MAIN_ST, MELLANBY_AVE, CLARENCE_ST];

function getTorontoTimeMs(clockTime: string): number {
  return Date.parse(`2027-05-04T${clockTime}:00-04:00`);
}

function readBridges(html: string, regionId: string) {
  return Object.fromEntries(
    parseRegionPage(html, regionId, NOW_MS).readingsByBridgeId,
  );
}

function parsePortColborne(blocks: PageBlock[], noticeTexts?: string[]) {
  const html = renderTablePage(blocks, noticeTexts);
  const page = parseRegionPage(html, "port-colborne", NOW_MS);
  return { ...page, readings: Object.fromEntries(page.readingsByBridgeId) };
}

function readLarocque(block: Omit<PageBlock, "name">) {
  const name = "Larocque Bridge (Salaberry-de-Valleyfield)";
  return readBridges(renderCardPage([{ name, ...block }]), "beauharnois")
    .larocque;
}

/** Applies `replace` to the text between the tags of `html`. */
function replaceText(html: string, replace: (text: string) => string): string {
  return html.replace(/(?<=>)[^<]+/g, replace);
}

describe.each([
  ["table", renderTablePage(SOUTH_SHORE_BLOCKS)],
  ["card", renderCardPage(SOUTH_SHORE_BLOCKS)],
])("the real South Shore text in the %s layout", (layout, html) => {
  const regionId = "montreal-south-shore";

  test("gives two closed bridges and one that closes soon", () => {
    expect(readBridges(html, regionId)).toMatchObject({
      "victoria-downstream": {
        status: "closed",
        raisedSinceMs: getTorontoTimeMs("05:30"),
        nextLiftAtMs: null,
      },
      "victoria-upstream": {
        status: "closing_soon",
        nextLiftAtMs: getTorontoTimeMs("05:58"),
      },
      "sainte-catherine": {
        status: "closed",
        raisedSinceMs: getTorontoTimeMs("05:22"),
      },
    });
  });

  test("is understood completely", () => {
    expect(parseRegionPage(html, regionId, NOW_MS)).toMatchObject({
      layout,
      problems: [],
      ignoredTexts: [],
    });
  });

  test.each([
    ["upper case", html.toUpperCase()],
    ["lower case", html.toLowerCase()],
    ["CRLF line ends", html.replaceAll("\n", "\r\n")],
    ["no line ends", html.replaceAll("\n", "")],
    [
      "extra spacing",
      replaceText(html, (text) => text.replace(/ |^|$/g, " \n\t")),
    ],
    ["&nbsp;", replaceText(html, (text) => text.replaceAll(" ", "&nbsp;"))],
    ["line breaks", html.replaceAll("Fully Raised ", "Fully<br>Raised<br/>")],
    ["named entities", html.replaceAll("é", "&eacute;")],
    [
      "numeric entities",
      html.replaceAll("é", "&#233;").replaceAll("(", "&#x28;"),
    ],
    ["decomposed accents", html.normalize("NFD")],
    ["no accents", html.replaceAll("é", "e")],
    ["dashed qualifiers", html.replace("(Raising Soon)", "(--Raising Soon--)")],
  ])("gives the same result with %s", (_variation, variedHtml) => {
    expect(readBridges(variedHtml, regionId)).toEqual(
      readBridges(html, regionId),
    );
  });

  test("is rejected when it is cut anywhere before the end of its body", () => {
    for (let length = 0; length < html.indexOf("</body>"); length += 1) {
      expect(() => readBridges(html.slice(0, length), regionId)).toThrow(
        "truncated",
      );
    }
  });
});

describe("the table layout", () => {
  test("bridges are matched by name, not by position", () => {
    const { readings } = parsePortColborne(PORT_COLBORNE_BLOCKS.toReversed());
    expect(readings).toMatchObject({
      "main-st": { status: "open" },
      "clarence-st": { status: "closed" },
    });
  });

  test("a missing bridge is unknown and reported", () => {
    const { readings, problems } = parsePortColborne([MAIN_ST, CLARENCE_ST]);
    expect(readings["mellanby-ave"]?.status).toBe("unknown");
    expect(problems).toEqual(["mellanby-ave: missing from the page"]);
  });

  test("unrecognised status text is unknown and reported", () => {
    const { readings, problems } = parsePortColborne([
      { ...MAIN_ST, statusText: "Disponible" },
    ]);
    expect(readings["main-st"]?.status).toBe("unknown");
    expect(problems).toContain('main-st: unrecognised status "Disponible"');
  });

  test("a block without a status does not take its neighbour's", () => {
    const html = renderTablePage(PORT_COLBORNE_BLOCKS).replace(
      '<span id="status">Available</span>',
      "",
    );
    expect(readBridges(html, "port-colborne")).toMatchObject({
      "main-st": { status: "unknown" },
      "mellanby-ave": { status: "open" },
    });
  });

  test("a block that contains another block does not take its status", () => {
    const html = renderTablePage([MELLANBY_AVE])
      .replace(
        "<table",
        '<table id="grey_box"><td><span class="lgtextblack">Main St.</span><table',
      )
      .replace("</table>", "</table></table>");
    expect(readBridges(html, "port-colborne")["main-st"]?.status).toBe(
      "unknown",
    );
  });

  test("a bridge that is listed with two statuses is unknown", () => {
    const { readings } = parsePortColborne([
      MAIN_ST,
      { ...MAIN_ST, statusText: "Unavailable" },
    ]);
    expect(readings["main-st"]?.status).toBe("unknown");
  });

  test("'Raising Soon' outside the status element prevents open", () => {
    const { readings } = parsePortColborne([
      { ...MAIN_ST, detailTexts: ["(Raising Soon)"] },
    ]);
    expect(readings["main-st"]?.status).toBe("unknown");
  });

  test("the arrival is found among other detail lines", () => {
    const { readings, ignoredTexts } = parsePortColborne([
      { ...MAIN_ST, detailTexts: ["Updated 05:39", "Next Arrival: 06:10"] },
    ]);
    expect(readings["main-st"]?.nextLiftAtMs).toBe(getTorontoTimeMs("06:10"));
    expect(ignoredTexts).toEqual(["Updated 05:39"]);
  });

  test("each notice in one element applies to the bridge that it names", () => {
    const { readings } = parsePortColborne(PORT_COLBORNE_BLOCKS, [
      "Main St. (Bridge 19) Closure. MAY 4, 2027 07:00 - MAY 7, 2027 17:00 (24/7)<br>" +
        "Clarence St. (Bridge 21) Closure. SEP 23, 2027 - SEP 24, 2027, 09:00 - 16:00.",
    ]);
    const windowCounts = Object.values(readings).map(
      ({ maintenanceWindows }) => maintenanceWindows.length,
    );
    expect(windowCounts).toEqual([1, 0, 2]);
  });

  test("an unrecognised notice is reported", () => {
    const { problems } = parsePortColborne(PORT_COLBORNE_BLOCKS, [
      "Main St. Closure. Until further notice",
    ]);
    expect(problems).toEqual([
      'unrecognised notice "Main St. Closure. Until further notice"',
    ]);
  });
});

describe("the card layout", () => {
  test("the earliest of several lifts is the next one", () => {
    const reading = readLarocque({
      statusText: "Available",
      detailTexts: ["Pleasure Craft: 06:30", "Commercial Vessel: 06:00*"],
    });
    expect(reading?.nextLiftAtMs).toBe(getTorontoTimeMs("06:00"));
  });

  test("an expired lift does not hide a later one", () => {
    const reading = readLarocque({
      statusText: "Available",
      detailTexts: ["Commercial Vessel: 05:10", "Commercial Vessel: 05:55"],
    });
    expect(reading?.nextLiftAtMs).toBe(getTorontoTimeMs("05:55"));
  });

  test("a lift whose time has passed does not hide one that is about to close the road", () => {
    const reading = readLarocque({
      statusText: "Available",
      detailTexts: ["Commercial Vessel: 05:35", "Commercial Vessel: 05:50"],
    });
    expect(reading?.nextLiftAtMs).toBe(getTorontoTimeMs("05:50"));
  });

  test("a maintenance row is a window and not a lift", () => {
    const reading = readLarocque({
      statusText: "Available",
      detailTexts: [
        "No anticipated bridge lifts",
        "2027-05-04 06:00 until 2027-05-04 15:00",
      ],
    });
    expect(reading).toMatchObject({
      nextLiftAtMs: null,
      maintenanceWindows: [
        { startsAt: "2027-05-04T10:00:00Z", endsAt: "2027-05-04T19:00:00Z" },
      ],
    });
  });

  test("a card without a known name is ignored", () => {
    const html = renderCardPage([
      { name: "Legend", statusText: "Available" },
      { name: "St-Louis-de-Gonzague Bridge", statusText: "Unavailable" },
    ]);
    expect(parseRegionPage(html, "beauharnois", NOW_MS).ignoredTexts).toEqual([
      "Legend Available",
    ]);
  });
});

test.each([
  ["a maintenance page", MAINTENANCE_PAGE],
  ["another region's page", renderTablePage(SOUTH_SHORE_BLOCKS)],
])("%s is rejected", (_description, html) => {
  expect(() => readBridges(html, "port-colborne")).toThrow("names no bridge");
});
