import type { AlertSchedule } from "../schemas/install";
import { getSeawayLocalTime, isScheduleActive } from "./alertSchedule";

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function parseMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Each range is written "07:00-09:00". */
function buildSchedule(weekday: number, ...ranges: string[]): AlertSchedule {
  return {
    weekdays: [weekday],
    timeRanges: ranges.map((range) => ({
      startMinute: parseMinuteOfDay(range.slice(0, 5)),
      endMinute: parseMinuteOfDay(range.slice(6)),
    })),
  };
}

function isActiveAt(schedule: AlertSchedule | null, instant: string): boolean {
  return isScheduleActive(schedule, getSeawayLocalTime(Date.parse(instant)));
}

test("no schedule is active at any time", () => {
  expect(isActiveAt(null, "2027-05-03T03:00-04:00")).toBe(true);
});

test.each([
  ["2027-05-03T06:59:59-04:00", false],
  ["2027-05-03T07:00:00-04:00", true],
  ["2027-05-03T08:59:59-04:00", true],
  ["2027-05-03T09:00:00-04:00", false],
  ["2027-05-03T16:30:00-04:00", true],
  ["2027-05-04T08:00:00-04:00", false],
])("Monday 07:00-09:00 and 16:00-18:00 at %s: %s", (instant, expected) => {
  const schedule = buildSchedule(MONDAY, "07:00-09:00", "16:00-18:00");
  expect(isActiveAt(schedule, instant)).toBe(expected);
});

test.each([
  ["2027-05-01T01:00-04:00", false],
  ["2027-05-01T21:59-04:00", false],
  ["2027-05-01T22:00-04:00", true],
  ["2027-05-02T01:59-04:00", true],
  ["2027-05-02T02:00-04:00", false],
  ["2027-05-02T23:00-04:00", false],
])("Saturday 22:00-02:00 at %s: %s", (instant, expected) => {
  const schedule = buildSchedule(SATURDAY, "22:00-02:00");
  expect(isActiveAt(schedule, instant)).toBe(expected);
});

test.each([
  ["2027-05-03T00:00-04:00", true],
  ["2027-05-03T23:59-04:00", true],
  ["2027-05-04T00:00-04:00", false],
])(
  "a range that ends at its start lasts a day; at %s: %s",
  (instant, expected) => {
    const schedule = buildSchedule(MONDAY, "00:00-00:00");
    expect(isActiveAt(schedule, instant)).toBe(expected);
  },
);

describe("when daylight saving starts", () => {
  test.each([
    ["2027-03-14T10:59Z", false],
    ["2027-03-14T11:00Z", true],
    ["2027-03-14T13:00Z", false],
  ])("07:00-09:00 follows the new clock; at %s: %s", (instant, expected) => {
    const schedule = buildSchedule(SUNDAY, "07:00-09:00");
    expect(isActiveAt(schedule, instant)).toBe(expected);
  });

  test.each([
    ["2027-03-14T01:59-05:00", false],
    ["2027-03-14T03:00-04:00", true],
  ])(
    "a start in the skipped hour applies from 03:00; at %s: %s",
    (instant, expected) => {
      const schedule = buildSchedule(SUNDAY, "02:30-04:00");
      expect(isActiveAt(schedule, instant)).toBe(expected);
    },
  );
});

describe("when daylight saving ends", () => {
  test.each([
    ["2027-11-07T11:59Z", false],
    ["2027-11-07T12:00Z", true],
    ["2027-11-07T14:00Z", false],
  ])("07:00-09:00 follows the new clock; at %s: %s", (instant, expected) => {
    const schedule = buildSchedule(SUNDAY, "07:00-09:00");
    expect(isActiveAt(schedule, instant)).toBe(expected);
  });

  test.each([
    ["2027-11-07T01:30-04:00", true],
    ["2027-11-07T01:30-05:00", true],
    ["2027-11-07T02:00-05:00", false],
  ])(
    "a night range covers the repeated hour; at %s: %s",
    (instant, expected) => {
      const schedule = buildSchedule(SATURDAY, "22:00-02:00");
      expect(isActiveAt(schedule, instant)).toBe(expected);
    },
  );
});
