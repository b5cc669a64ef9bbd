import { formatDistance, formatSpeed } from "./distanceText";

test.each([
  [234, "km", "en", "230 m"],
  [994, "km", "en", "990 m"],
  [995, "km", "en", "1 km"],
  [2940, "km", "fr", "2,9 km"],
  [18_400, "km", "en", "18 km"],
  [230, "mi", "en", "750 ft"],
  [2940, "mi", "en", "1.8 mi"],
] as const)("%d m in %s and %s is %s", (meters, units, locale, expected) => {
  expect(formatDistance(meters, units, locale)).toBe(expected);
});

test.each([
  ["km", "9.6 km/h"],
  ["mi", "6 mph"],
] as const)("5.2 kn in %s is %s", (units, expected) => {
  expect(formatSpeed(5.2, units, "en")).toBe(expected);
});
