import { getDistanceMeters } from "../geography/distance";
import type { Coordinates } from "../schemas/common";
import {
  findChannelPosition,
  getChannelPoint,
  getCourseDirection,
} from "./channelGeometry";

// The Welland Canal runs due south here and at both of its ends.
const MID_CANAL = getChannelPoint("welland", 24_000, "upbound");
const NORTH_END = { lat: 43.2448, lng: -79.2167 };
const SOUTH_END = { lat: 42.8763, lng: -79.2488 };

function movePoint(point: Coordinates, { northMeters = 0, eastMeters = 0 }) {
  return {
    lat: point.lat + northMeters / 111_195,
    lng: point.lng + eastMeters / 81_270,
  };
}

describe("findChannelPosition", () => {
  test("a point 490 m from the centre line is in the channel", () => {
    const point = movePoint(MID_CANAL, { eastMeters: 490 });
    expect(findChannelPosition(point)?.channelId).toBe("welland");
  });

  test("a point 510 m from the centre line is in no channel", () => {
    const point = movePoint(MID_CANAL, { eastMeters: 510 });
    expect(findChannelPosition(point)).toBeNull();
  });

  test("the channel extends 3 km before its first waypoint", () => {
    const point = movePoint(NORTH_END, { northMeters: 2990 });
    expect(findChannelPosition(point)?.offsetMeters).toBeCloseTo(-2990, -1);
  });

  test("the channel extends 3 km after its last waypoint", () => {
    const point = movePoint(SOUTH_END, { northMeters: -2990 });
    expect(findChannelPosition(point)?.offsetMeters).toBeGreaterThan(44_700);
  });

  test("a point over 500 m beyond the extension is in no channel", () => {
    const point = movePoint(NORTH_END, { northMeters: 3510 });
    expect(findChannelPosition(point)).toBeNull();
  });

  test("distance around a bend follows the channel", () => {
    const from = getChannelPoint("south-shore", 4000, "upbound");
    const to = getChannelPoint("south-shore", 20_000, "upbound");
    expect(findChannelPosition(to)?.offsetMeters).toBeCloseTo(20_000, 0);
    expect(getDistanceMeters(from, to)).toBeLessThan(13_000);
  });
});

test.each([
  [350, "upbound"],
  [50, "upbound"],
  [51, null],
  [109, null],
  [110, "downbound"],
  [230, "downbound"],
])("on a bearing of 350°, course %d° is %s", (courseDeg, expected) => {
  const position = { channelId: "", offsetMeters: 0, upboundBearingDeg: 350 };
  expect(getCourseDirection(position, courseDeg)).toBe(expected);
});
