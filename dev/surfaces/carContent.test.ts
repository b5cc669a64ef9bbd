import { buildDocument } from "../builders/displayBuilders";
import { buildClosedBridge, getTestTimeMs } from "../builders/domainBuilders";
import {
  buildCarDetail,
  buildCarList,
  buildCarMap,
  formatCarDistance,
} from "./carContent";
import {
  buildCarStateSource,
  EAST_PORT_COLBORNE,
  INSIDE_RADIUS,
  OUTSIDE_RADIUS,
  WEST_PORT_COLBORNE,
} from "./carStates";

type State = Parameters<typeof buildCarStateSource>[0];

const getList = (state: State = {}) => buildCarList(buildCarStateSource(state));
const getMap = (state: State = {}) => buildCarMap(buildCarStateSource(state));
const getDetail = (state: State = {}) =>
  buildCarDetail(buildCarStateSource(state), state.bridgeId ?? "clarence-st")!;

describe("the list", () => {
  test("is sorted by distance", () => {
    expect(
      getList()
        .rows.slice(0, 3)
        .map(({ id }) => id),
    ).toEqual(["clarence-st", "mellanby-ave", "main-st"]);
  });

  test("puts the status and the estimate before the distance", () => {
    expect(getList().rows[0].summary).toBe(
      "Closed · Reopens ~08:21 · 1.1\u00A0km",
    );
  });

  test("without a location, has the follows and then canal order", () => {
    const { rows } = getList({
      position: null,
      settings: { followedBridgeIds: ["main-st"] },
    });
    expect(rows.slice(0, 3).map(({ id }) => id)).toEqual([
      "main-st",
      "lakeshore-rd",
      "carlton-st",
    ]);
  });

  test.each([
    [getTestTimeMs(5), "closed"],
    [getTestTimeMs(5) + 1, "unknown"],
  ])("at %d, shows the same document as %s", (nowMs, status) => {
    expect(getList({ nowMs }).rows[0].status).toBe(status);
  });

  test.each<[State, string | null]>([
    [{}, null],
    [{ position: null }, "Your location is unavailable"],
    [{ position: null, isOffline: true }, "Offline – last update 08:14"],
    [{ hasData: false, isOffline: true }, "No status yet"],
  ])("with %j has the notice %p", (state, notice) => {
    expect(getList(state).notice).toBe(notice);
  });
});

describe("the map", () => {
  test("has a pin for a bridge within 25 km", () => {
    expect(
      getMap({ position: INSIDE_RADIUS }).rows.map(({ id }) => id),
    ).toEqual(["lakeshore-rd"]);
  });

  test("says so when every bridge is farther", () => {
    expect(getMap({ position: OUTSIDE_RADIUS })).toEqual({
      rows: [],
      notice: "No bridges within 25\u00A0km",
    });
  });

  test("has at most 12 pins", () => {
    expect(getMap({ position: null }).rows).toHaveLength(12);
  });
});

describe("the detail", () => {
  test("of a closed bridge names the other crossing with its status", () => {
    expect(getDetail().otherCrossing).toBe("Main St · Open · 2.4\u00A0km");
  });

  test("of a closed bridge offers the other crossing first", () => {
    expect(getDetail().actions.map(({ title }) => title)).toEqual([
      "Use other crossing",
      "Navigate",
    ]);
  });

  test("of an open bridge offers only Navigate", () => {
    expect(
      getDetail({ bridgeId: "main-st" }).actions.map(({ title }) => title),
    ).toEqual(["Navigate"]);
  });

  test("says when a closed bridge has no other crossing", () => {
    const source = {
      ...buildCarStateSource({}),
      document: buildDocument([buildClosedBridge({ id: "cp-railway-7a" })]),
    };
    expect(buildCarDetail(source, "cp-railway-7a")?.otherCrossing).toBe(
      "No other crossing nearby",
    );
  });

  test.each([
    ["google", ["comgooglemaps", "maps"]],
    ["waze", ["waze", "maps"]],
    ["apple", ["maps"]],
    ["ask", ["maps"]],
  ] as const)(
    "with the default app %s tries the schemes %j",
    (navApp, schemes) => {
      const { iosUrls } = getDetail({ settings: { navApp } }).actions[0];
      expect(iosUrls.map((url) => url.split(":")[0])).toEqual(schemes);
    },
  );

  test.each([
    [WEST_PORT_COLBORNE, "geo:42.88633,-79.25023"],
    [EAST_PORT_COLBORNE, "geo:42.88667,-79.24708"],
  ])("navigates to the bank of %j", (position, uri) => {
    expect(getDetail({ position }).actions[1].androidUri).toBe(uri);
  });
});

test.each([
  [0, "km", "en", "0.1\u00A0km"],
  [9940, "km", "fr", "9,9\u00A0km"],
  [9960, "km", "en", "10\u00A0km"],
  [29_000, "mi", "es", "18\u00A0mi"],
] as const)(
  "%d m in %s and %s is %s",
  (distanceMeters, units, locale, expected) => {
    expect(formatCarDistance(distanceMeters, units, locale)).toBe(expected);
  },
);
