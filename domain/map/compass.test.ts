import { getCompassPoint, getCompassPointBetween } from "./compass";

test.each([
  [22, "north"],
  [23, "northeast"],
  [180, "south"],
  [337, "northwest"],
  [338, "north"],
])("a bearing of %d° is %s", (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

test("a point with a lower latitude and longitude lies southwest", () => {
  expect(
    getCompassPointBetween({ lat: 43, lng: -79 }, { lat: 42.9, lng: -79.14 }),
  ).toBe("southwest");
});
