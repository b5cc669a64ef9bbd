import { getPercentile } from "./percentile";

test("a percentile between two values is linearly interpolated", () => {
  expect(getPercentile([10, 20, 30, 40], 0.25)).toBe(17.5);
});

test("the order of the values does not matter", () => {
  expect(getPercentile([100, 9, 20], 0.5)).toBe(20);
});

test("an empty list has no percentile", () => {
  expect(() => getPercentile([], 0.5)).toThrow(RangeError);
});
