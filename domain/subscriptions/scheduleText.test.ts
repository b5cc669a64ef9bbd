import { getSeawayTimeFormat } from "../time/timeFormats";
import {
  formatMinuteOfDay,
  formatSubscriptionOptions,
  formatWeekdays,
} from "./scheduleText";
import { DEFAULT_SUBSCRIPTION_OPTIONS } from "./subscription";

const ENGLISH = { ...getSeawayTimeFormat("en"), uses24HourClock: true };

test.each([
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[0, 6], "Sat, Sun"],
  [[5, 6, 0], "Fri–Sun"],
  [[1, 3, 4, 5], "Mon, Wed–Fri"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
])("weekdays %j read as %s", (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays, ENGLISH)).toBe(expectedText);
});

test("weekdays are translated", () => {
  expect(formatWeekdays([1, 2, 3], getSeawayTimeFormat("fr"))).toBe(
    "lun.–mer.",
  );
});

test("a minute of the day follows the 12-hour setting", () => {
  const timeFormat = { ...ENGLISH, uses24HourClock: false };
  expect(formatMinuteOfDay(16 * 60 + 5, timeFormat)).toBe("4:05\u00A0PM");
});

test("the default options read as any time", () => {
  expect(formatSubscriptionOptions(DEFAULT_SUBSCRIPTION_OPTIONS, ENGLISH)).toBe(
    "Closes, reopens\u00A0· any time",
  );
});

test("the summary names the early warning and the schedule", () => {
  const schedule = {
    weekdays: [1, 2, 3, 4, 5],
    timeRanges: [{ startMinute: 420, endMinute: 540 }],
  };
  expect(
    formatSubscriptionOptions({ includesClosingSoon: true, schedule }, ENGLISH),
  ).toBe("With early warning\u00A0· Mon–Fri 07:00\u2060–\u206009:00");
});
