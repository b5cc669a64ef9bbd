import { MINUTE_MS } from "../time/durations";
import {
  formatClosureDuration,
  formatElapsedTime,
  formatMinuteRange,
} from "./durationText";

test.each([
  [59, "59 min"],
  [60, "1 h"],
  [1439, "23 h"],
  [1440, "1 day"],
  [4320, "3 days"],
])("an age of %d minutes reads %s", (minutes, expected) => {
  expect(formatElapsedTime(minutes * MINUTE_MS, "en")).toBe(expected);
});

test.each([
  [0.2, "1 min"],
  [13.6, "14 min"],
  [60, "1 h"],
  [65, "1 h 5 min"],
])("a closure of %d minutes reads %s", (minutes, expected) => {
  expect(formatClosureDuration(minutes * MINUTE_MS, "en")).toBe(expected);
});

test("a range with equal ends is one number", () => {
  expect(formatMinuteRange([13, 13], "en")).toBe("13 min");
});
